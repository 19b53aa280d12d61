import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedDailyWeights, seedWeights } from '../../../test-utils/seedWeights';
import { getWeightChart } from '../getWeightChart';

const today = '2027-01-08';

async function getChart(period, kgByDate, pageIndex = 0) {
  const dependencies = await createTestDependencies();
  await seedWeights(dependencies, kgByDate);
  return getWeightChart(dependencies, { period, pageIndex, today });
}

async function getTenYearChart(kgByDate = {}) {
  const dependencies = await createTestDependencies();
  await seedDailyWeights(dependencies, 3650);
  await seedWeights(dependencies, kgByDate);
  return getWeightChart(dependencies, { period: 'all', pageIndex: 0, today });
}

const listKg = weights => weights.map(({ kg }) => kg);

it("joins a day's entry to the previous entry", async () => {
  const chart = await getChart('day', { '2026-01-01': 82, '2026-03-01': 81, '2027-01-08': 80 });

  expect(listKg(chart.line)).toEqual([81, 80]);
});

it('opens Day on the latest entry when today has none', async () => {
  const chart = await getChart('day', { '2027-01-05': 80 });

  expect(chart.range.endDate).toBe('2027-01-05');
});

it.each([
  ['week', 0, '2027-01-02', '2027-01-08'],
  ['week', 1, '2026-12-26', '2027-01-01'],
  ['month', 0, '2026-12-10', '2027-01-08'],
  ['month', 1, '2026-11-10', '2026-12-09'],
])('spans %s page %p from %s to %s', async (period, pageIndex, startDate, endDate) => {
  const chart = await getChart(period, {}, pageIndex);

  expect(chart.range).toEqual({ startDate, endDate });
});

it('continues the line to the edge toward an earlier entry', async () => {
  const chart = await getChart('week', { '2026-12-31': 82, '2027-01-04': 80 });

  expect(listKg(chart.line)).toEqual([81, 80]);
});

it("measures a week's change from the day before it", async () => {
  const chart = await getChart('week', { '2026-12-31': 83, '2027-01-01': 82, '2027-01-08': 80 });

  expect(listKg(chart.changeWeights)).toEqual([82, 80]);
});

it('includes the entries before the period in its trend', async () => {
  const chart = await getChart('week', { '2027-01-01': 90, '2027-01-02': 80 });

  expect(listKg(chart.trend)).toEqual([89]);
});

it('pages back past the weeks without an entry', async () => {
  const chart = await getChart('week', { '2026-12-01': 82, '2027-01-08': 80 });

  expect(chart.previousPageIndex).toBe(5);
});

it('has no page before the first entry', async () => {
  const chart = await getChart('week', { '2027-01-02': 80 });

  expect(chart.previousPageIndex).toBeNull();
});

it('pages forward from the latest entry to the current week', async () => {
  const chart = await getChart('week', { '2026-12-01': 82 }, 5);

  expect(chart.nextPageIndex).toBe(0);
});

it('shows every entry of a short history in All', async () => {
  const chart = await getChart('all', { '2026-10-01': 83, '2026-10-02': 82, '2027-01-08': 80 });

  expect(listKg(chart.points)).toEqual([83, 82, 80]);
});

it('has no points in All without entries', async () => {
  expect((await getChart('all', {})).points).toEqual([]);
});

it('samples 3,650 entries down to at most 122 points', async () => {
  expect((await getTenYearChart()).points.length).toBeLessThanOrEqual(122);
});

it.each([75, 85])('keeps one day of %i kg among ten years of 80 kg', async kg => {
  const chart = await getTenYearChart({ '2021-06-15': kg });

  expect(chart.points).toContainEqual({ date: '2021-06-15', kg });
});

it('keeps the first and the last entry in the sample', async () => {
  expect((await getTenYearChart()).range).toEqual({ startDate: '2017-01-11', endDate: today });
});

it('calculates the trend of All from every entry', async () => {
  const chart = await getTenYearChart({ '2021-06-15': 85 });

  expect(chart.trend).toContainEqual({ date: '2021-06-15', kg: 80.5 });
});
