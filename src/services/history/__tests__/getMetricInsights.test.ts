import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { getMetricInsights } from '../getMetricInsights';

const SIX_DAYS = {
  '2026-12-28': 3000,
  '2027-01-03': 7000,
  '2027-01-04': 1000,
  '2027-01-05': 2500,
  '2027-01-06': 3000,
  '2027-01-07': 4000,
};

async function getStepInsights(stepCountByDate) {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, stepCountByDate);
  return getMetricInsights(dependencies, { metric: 'steps', today: '2027-01-08' });
}

it('leaves today out of the average', async () => {
  const { dailyAverage } = await getStepInsights({ '2027-01-07': 9000, '2027-01-08': 200 });

  expect(dailyAverage).toBe(9000);
});

it('leaves unknown days out of the average', async () => {
  const { dailyAverage } = await getStepInsights({ '2027-01-01': 5000, '2027-01-07': 9000 });

  expect(dailyAverage).toBe(7000);
});

it('averages the 30 days before today and no earlier day', async () => {
  const { dailyAverage } = await getStepInsights({ '2026-12-08': 1000, '2026-12-09': 5000 });

  expect(dailyAverage).toBe(5000);
});

it('has no average on the first day', async () => {
  const { dailyAverage } = await getStepInsights({ '2027-01-08': 200 });

  expect(dailyAverage).toBeNull();
});

it('averages each weekday, from Monday', async () => {
  const { weekdayAverages } = await getStepInsights({ ...SIX_DAYS, '2027-01-02': 6000 });

  expect(weekdayAverages.map(({ average }) => average)).toEqual([
    2000,
    2500,
    3000,
    4000,
    null,
    6000,
    7000,
  ]);
});

it('has no weekday pattern with six days of records', async () => {
  const { weekdayAverages } = await getStepInsights(SIX_DAYS);

  expect(weekdayAverages).toBeNull();
});
