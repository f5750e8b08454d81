import type { ViewBox } from '@/constants/outfits/canvas';
import { COLORS } from '@/constants/outfits/palette';
import type { HairColor, Paint, Shape } from '@/constants/outfits/types';

/** An SVG element that is independent of the renderer, so the app and the contact sheets draw alike. */
export interface SvgNode {
  tag: 'g' | 'defs' | 'clipPath' | 'path';
  attributes: Record<string, string | number | undefined>;
  children?: SvgNode[];
}

const SHADOW_OFFSET = 'translate(-3.5 -3)';
const SHADOW_OPACITY = 0.2;
const BOUNDING_PATH = 'M-200 -100H200V300H-200Z';

export function formatViewBox({ x, y, width, height }: ViewBox): string {
  return `${x} ${y} ${width} ${height}`;
}

function resolvePaint(paint: Paint | undefined, hairColor: HairColor): string {
  if (paint === undefined) return 'none';
  return paint in hairColor.paints ? hairColor.paints[paint as keyof HairColor['paints']] : paint;
}

/** Everything outside an offset copy of `path`. Clipped to `path`, it leaves a crescent. */
function buildShadowNode(path: string): SvgNode {
  return {
    tag: 'path',
    attributes: {
      d: `${BOUNDING_PATH} ${path}`,
      fillRule: 'evenodd',
      fill: COLORS.shadow,
      fillOpacity: SHADOW_OPACITY,
      transform: SHADOW_OFFSET,
    },
  };
}

function buildShapeNode(shape: Shape, hairColor: HairColor, id: string): SvgNode {
  const { path: d, transform, opacity, strokeWidth, isShaded, details = [] } = shape;
  const fill = resolvePaint(shape.fill, hairColor);
  const stroke = resolvePaint(shape.stroke, hairColor);
  const outline = { d, stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' };
  const clippedNodes = [
    ...buildSvgNodes(details, hairColor, id),
    ...(isShaded ? [buildShadowNode(d)] : []),
  ];
  if (clippedNodes.length === 0)
    return { tag: 'path', attributes: { ...outline, fill, opacity, transform } };

  const clip: SvgNode = {
    tag: 'clipPath',
    attributes: { id },
    children: [{ tag: 'path', attributes: { d } }],
  };
  return {
    tag: 'g',
    attributes: { opacity, transform },
    children: [
      { tag: 'defs', attributes: {}, children: [clip] },
      { tag: 'path', attributes: { d, fill } },
      { tag: 'g', attributes: { clipPath: `url(#${id})` }, children: clippedNodes },
      { tag: 'path', attributes: { ...outline, fill: 'none' } },
    ],
  };
}

/** Expands shapes into SVG elements. `idPrefix` must be unique in the document. */
export function buildSvgNodes(shapes: Shape[], hairColor: HairColor, idPrefix: string): SvgNode[] {
  return shapes.map((shape, index) => buildShapeNode(shape, hairColor, `${idPrefix}-${index}`));
}
