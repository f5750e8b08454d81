import { createElement, useId, type ComponentType, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { ViewBox } from '@/constants/outfits/canvas';
import type { Shape } from '@/constants/outfits/types';
import { getHairColor } from '@/lib/outfits/appearance';
import { buildSvgNodes, formatViewBox, type SvgNode } from '@/lib/outfits/svgNodes';

const COMPONENTS_BY_TAG: Record<SvgNode['tag'], ComponentType> = {
  g: G,
  defs: Defs,
  clipPath: ClipPath,
  path: Path,
};

function renderNode({ tag, attributes, children }: SvgNode, index: number): ReactElement {
  return createElement(
    COMPONENTS_BY_TAG[tag],
    { key: index, ...attributes },
    children?.map(renderNode),
  );
}

interface ShapeCanvasProps {
  shapes: Shape[];
  viewBox: ViewBox;
  width: number;
  height: number;
  hairColor?: number;
}

export function ShapeCanvas({ shapes, viewBox, width, height, hairColor = 0 }: ShapeCanvasProps) {
  const nodes = buildSvgNodes(shapes, getHairColor(hairColor), useId());
  return (
    <Svg aria-hidden width={width} height={height} viewBox={formatViewBox(viewBox)}>
      {nodes.map(renderNode)}
    </Svg>
  );
}
