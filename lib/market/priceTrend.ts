import type { PricePoint } from '@/lib/market/priceChart';

const MIN_EARLIER_DAYS = 3;
const CLEAR_MAJORITY = 0.7;
// Days within this share of today's median count as the same price.
const TOLERANCE = 0.02;

export interface PriceVerdict {
  kind: 'cheaper' | 'typical' | 'moreExpensive';
  /** The earlier days that today undercuts ("cheaper") or exceeds ("moreExpensive"). */
  dayCount: number;
  earlierDayCount: number;
}

/** Compares today's median with the earlier days'. Null without today's point or enough days. */
export function judgeTodayPrice(points: PricePoint[], today: string): PriceVerdict | null {
  const todayMedian = points.find(({ date }) => date === today)?.median;
  const medians = points.filter(({ date }) => date !== today).map(({ median }) => median);
  const earlierDayCount = medians.length;
  if (todayMedian === undefined || earlierDayCount < MIN_EARLIER_DAYS) return null;

  const countDays = (test: (median: number) => boolean): number => medians.filter(test).length;
  const majority = earlierDayCount * CLEAR_MAJORITY;
  if (countDays((median) => median > todayMedian * (1 + TOLERANCE)) >= majority) {
    return {
      kind: 'cheaper',
      dayCount: countDays((median) => median > todayMedian),
      earlierDayCount,
    };
  }
  if (countDays((median) => median < todayMedian * (1 - TOLERANCE)) >= majority) {
    return {
      kind: 'moreExpensive',
      dayCount: countDays((median) => median < todayMedian),
      earlierDayCount,
    };
  }
  return { kind: 'typical', dayCount: 0, earlierDayCount };
}

/** The change from the first median to the last, in whole percent. */
export function getChangePercent(points: PricePoint[]): number | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  return Math.round((last.median / first.median - 1) * 100);
}
