/** Constructors for the art data: `trace*` returns path data and `draw*` returns shapes. */
import { COLORS } from '@/constants/outfits/palette';
import type { Drawing, Layer, Paint, Shape } from '@/constants/outfits/types';

export const OUTLINE_WIDTH = 2.4;
const DETAIL_OUTLINE_WIDTH = 1.5;

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y} ${arc} ${x + radiusX} ${y} ${arc} ${x - radiusX} ${y}Z`;
}

export function traceBox(x: number, y: number, width: number, height: number, radius = 2): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y} h${innerWidth} ${arc} ${radius} ${radius} v${innerHeight} ${arc} ${-radius} ${radius} ` +
    `h${-innerWidth} ${arc} ${-radius} ${-radius} v${-innerHeight} ${arc} ${radius} ${-radius}Z`
  );
}

function formatPoint(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  turns: number,
): string {
  const angle = turns * 2 * Math.PI;
  return `${(x + radiusX * Math.sin(angle)).toFixed(1)} ${(y - radiusY * Math.cos(angle)).toFixed(1)}`;
}

/** An ellipse with `lobeCount` scallops, for fur, smoke and flowers. */
export function traceScallops(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  lobeCount: number,
): string {
  const bulge = Math.min(radiusX, radiusY, 9) * 0.7;
  const lobes = Array.from({ length: lobeCount }, (_, index) => {
    const control = formatPoint(x, y, radiusX + bulge, radiusY + bulge, (index + 0.5) / lobeCount);
    return `Q${control} ${formatPoint(x, y, radiusX, radiusY, (index + 1) / lobeCount)}`;
  });
  return `M${x} ${y - radiusY} ${lobes.join(' ')}Z`;
}

export function traceStar(x: number, y: number, radius: number, pointCount = 5): string {
  const vertices = Array.from({ length: pointCount * 2 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.45;
    return formatPoint(x, y, distance, distance, index / (pointCount * 2));
  });
  return `M${vertices.join(' L')}Z`;
}

/** An outlined, shaded form. `details` are clipped to it. */
export function drawSolid(path: string, fill: Paint, details?: Shape[]): Shape {
  return {
    path,
    fill,
    stroke: COLORS.outline,
    strokeWidth: OUTLINE_WIDTH,
    isShaded: true,
    details,
  };
}

/** A small part with a thin outline and no shadow. */
export function drawTrim(path: string, fill: Paint, details?: Shape[]): Shape {
  return { path, fill, stroke: COLORS.outline, strokeWidth: DETAIL_OUTLINE_WIDTH, details };
}

export function drawFill(path: string, fill: Paint, opacity?: number): Shape {
  return { path, fill, opacity };
}

export function drawLine(
  path: string,
  stroke: Paint = COLORS.outline,
  strokeWidth = DETAIL_OUTLINE_WIDTH,
): Shape {
  return { path, stroke, strokeWidth };
}

export function drawHighlight(path: string, strokeWidth = 3): Shape {
  return { path, stroke: COLORS.white, strokeWidth, opacity: 0.6 };
}

export function drawCrease(path: string): Shape {
  return { path, stroke: COLORS.shadow, strokeWidth: 1.8, opacity: 0.3 };
}

/** An outlined stroke, for straps, frames and stems. */
export function drawCord(path: string, color: Paint, width: number): Shape[] {
  return [
    drawLine(path, COLORS.outline, width + 2 * DETAIL_OUTLINE_WIDTH + 0.4),
    drawLine(path, color, width),
  ];
}

/** A horizontal band for use in `details`. Its center is `sag` units lower than its ends. */
export function drawBand(y: number, height: number, fill: Paint, sag = 0): Shape {
  const top = y - sag;
  return drawTrim(
    `M-64 ${top} Q0 ${y + sag} 64 ${top} v${height} Q0 ${y + sag + height} -64 ${top + height}Z`,
    fill,
  );
}

export function drawGem(x: number, y: number, radius: number, fill: Paint): Shape[] {
  const glint = traceEllipse(x - radius * 0.3, y - radius * 0.3, radius * 0.3);
  return [drawTrim(traceEllipse(x, y, radius), fill), drawFill(glint, COLORS.white, 0.85)];
}

export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

export function mirrorShapes(shapes: Shape[]): Shape[] {
  return transformShapes('scale(-1 1)', shapes);
}

/** The shapes together with their mirror image. */
export function drawPair(shapes: Shape[]): Shape[] {
  return [...mirrorShapes(shapes), ...shapes];
}

/** A drawing that occupies the same layer in every view. */
export function drawOnLayer(layer: Layer, views: Record<keyof Drawing, Shape[]>): Drawing {
  return {
    front: { [layer]: views.front },
    side: { [layer]: views.side },
    back: { [layer]: views.back },
  };
}
