import {
  createLinePath,
  getPriceTicks,
  getScaleFraction,
  listChartDays,
} from '@/lib/market/priceChart';
import { judgeTodayPrice } from '@/lib/market/priceTrend';

const TODAY = '2027-01-10';

function buildPoint(date: string, median: number) {
  return { date, min: median, median, max: median, count: 1 };
}

/** One point a day, ending today. */
function buildPoints(medians: number[]) {
  return listChartDays([], TODAY, medians.length).map(({ date }, index) =>
    buildPoint(date, medians[index]),
  );
}

it('leaves a day without data empty, never zero', () => {
  const points = [buildPoint('2027-01-08', 500_000), buildPoint(TODAY, 520_000)];

  const medians = listChartDays(points, TODAY, 3).map(({ point }) => point?.median);

  expect(medians).toEqual([500_000, undefined, 520_000]);
});

it('draws no line across a gap', () => {
  const path = createLinePath([{ x: 0, y: 1 }, { x: 1, y: 2 }, null, { x: 3, y: 4 }]);

  expect(path).toBe('M0.0 1.0L1.0 2.0M3.0 4.0h0.1');
});

it.each([
  [275_000, 720_000, [200_000, 400_000, 600_000, 800_000]],
  [5, 5, [5, 6]],
])('encloses %d to %d in round ticks', (min, max, ticks) => {
  expect(getPriceTicks(min, max)).toEqual(ticks);
});

it.each([
  [50, 0],
  [150, 0.25],
  [200, 0.5],
  [5000, 1],
])('places %d on the price scale at %d', (price, fraction) => {
  expect(getScaleFraction(price, { min: 100, median: 200, max: 1000 })).toBe(fraction);
});

it.each([
  [[120, 130, 125, 90, 100], { kind: 'cheaper', dayCount: 3, earlierDayCount: 4 }],
  [[80, 85, 90, 100], { kind: 'moreExpensive', dayCount: 3, earlierDayCount: 3 }],
  [[101, 101, 101, 100], { kind: 'typical' }],
])('judges the last of %j', (medians, verdict) => {
  expect(judgeTodayPrice(buildPoints(medians), TODAY)).toMatchObject(verdict);
});

it("gives no verdict without today's point", () => {
  expect(judgeTodayPrice(buildPoints([1, 2, 3, 4, 5]).slice(0, -1), TODAY)).toBeNull();
});
