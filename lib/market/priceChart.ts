/** The geometry of price charts, free of any drawing library. */

import dayjs from 'dayjs';

import type { Schemas } from '@/lib/api/client';

export type PricePoint = Schemas['PriceHistoryPoint'];

export interface ChartDay {
  date: string;
  /** Undefined on a day without data. */
  point?: PricePoint;
}

export interface Position {
  x: number;
  y: number;
}

const TARGET_TICK_INTERVALS = 3;
const TICK_STEP_FACTORS = [1, 2, 5, 10];

export function listChartDays(points: PricePoint[], today: string, dayCount: number): ChartDay[] {
  const pointsByDate = new Map(points.map((point) => [point.date, point]));
  return Array.from({ length: dayCount }, (_, index) => {
    const date = dayjs(today)
      .subtract(dayCount - 1 - index, 'day')
      .format('YYYY-MM-DD');
    return { date, point: pointsByDate.get(date) };
  });
}

/** Returns at least two round, ascending prices that enclose `min` and `max`. */
export function getPriceTicks(min: number, max: number): number[] {
  // A step under 2% of the price would give equal labels at three significant digits.
  const smallestStep = Math.max((max - min) / TARGET_TICK_INTERVALS, max / 50, 1);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step =
    magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= smallestStep) ?? 10);
  const first = Math.floor(min / step);
  const last = Math.max(Math.ceil(max / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** Splits positions into unbroken runs, so that a day without data is a gap. */
function splitAtGaps(positions: (Position | null)[]): Position[][] {
  const runs: Position[][] = [[]];
  for (const position of positions) {
    if (position) runs.at(-1)?.push(position);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

function joinPositions(run: Position[]): string {
  return run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L');
}

/** An SVG path. A lone position gets a zero-length segment, which a round cap draws as a dot. */
export function createLinePath(positions: (Position | null)[]): string {
  return splitAtGaps(positions)
    .map((run) => `M${joinPositions(run)}${run.length === 1 ? 'h0.1' : ''}`)
    .join('');
}

export function createAreaPath(positions: (Position | null)[], baselineY: number): string {
  return splitAtGaps(positions)
    .map((run) => `M${joinPositions(run)}V${baselineY}H${run[0]?.x.toFixed(1)}Z`)
    .join('');
}

/** Places `price` on a scale from 0 (`min`) through 0.5 (`median`) to 1 (`max`). */
export function getScaleFraction(
  price: number,
  { min, median, max }: Schemas['PriceRange'],
): number {
  if (price === median) return 0.5;
  if (price <= min) return 0;
  if (price >= max) return 1;
  const halfRange = price < median ? median - min : max - median;
  return 0.5 + (price - median) / halfRange / 2;
}
