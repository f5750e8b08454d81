/** Turns a tier's grid cells into coordinates, and routes each line around the other skills. */

import { COLUMN_COUNT, type SkillEdge, type SkillNode } from '@/lib/planner/treeLayout';

export interface GridMetrics {
  cellWidth: number;
  /** The height of a tile with its label. */
  cellHeight: number;
  rowGap: number;
}

export interface Point {
  x: number;
  y: number;
}

const CORNER_RADIUS = 7;

export function getCellOrigin({ row, column }: SkillNode, metrics: GridMetrics): Point {
  return { x: column * metrics.cellWidth, y: row * (metrics.cellHeight + metrics.rowGap) };
}

/** Returns the corners of an orthogonal line from the center of `from` to the top of `to`. */
export function routeEdge(
  { from, to }: SkillEdge,
  nodes: SkillNode[],
  metrics: GridMetrics,
): Point[] {
  const { cellWidth, cellHeight, rowGap } = metrics;
  const getCenterX = (column: number) => (column + 0.5) * cellWidth;
  // Each source column has its own lane in a row gap, so that unrelated lines do not merge.
  const getLaneY = (rowAbove: number) =>
    rowAbove * (cellHeight + rowGap) +
    cellHeight +
    (rowGap * (from.column + 1)) / (COLUMN_COUNT + 2);
  const isColumnFree = (column: number) =>
    !nodes.some((node) => node.column === column && node.row > from.row && node.row < to.row);

  const freeColumn = [from.column, to.column].find(isColumnFree);
  const isGutterOnLeft = to.column < from.column || from.column === COLUMN_COUNT - 1;
  const gutterX = (from.column + (isGutterOnLeft ? 0 : 1)) * cellWidth;
  const descentX = freeColumn === undefined ? gutterX : getCenterX(freeColumn);
  return [
    { x: getCenterX(from.column), y: getCellOrigin(from, metrics).y + cellHeight / 2 },
    { x: getCenterX(from.column), y: getLaneY(from.row) },
    { x: descentX, y: getLaneY(from.row) },
    { x: descentX, y: getLaneY(to.row - 1) },
    { x: getCenterX(to.column), y: getLaneY(to.row - 1) },
    { x: getCenterX(to.column), y: getCellOrigin(to, metrics).y + CORNER_RADIUS },
  ].filter((point, index, points) => {
    const previous = points[index - 1];
    return point.x !== previous?.x || point.y !== previous.y;
  });
}

function formatStepToward(corner: Point, target: Point): string {
  const x = corner.x + Math.sign(target.x - corner.x) * CORNER_RADIUS;
  const y = corner.y + Math.sign(target.y - corner.y) * CORNER_RADIUS;
  return `${x} ${y}`;
}

/** Returns SVG path data through `points`, with rounded corners. */
export function formatRoundedPath(points: Point[]): string {
  const commands = points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    const position = `${point.x} ${point.y}`;
    if (!previous) return `M${position}`;
    if (!next) return `L${position}`;
    return `L${formatStepToward(point, previous)}Q${position} ${formatStepToward(point, next)}`;
  });
  return commands.join('');
}
