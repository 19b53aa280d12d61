import { upsertMeals } from '../../../db/meals';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { seedWorkouts } from '../../../test-utils/seedWorkouts';
import { updateProfile } from '../../profile';
import { syncSteps } from '../../steps/syncSteps';
import { getPeriodHistory } from '../getPeriodHistory';

const TODAY = '2027-01-08';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function getHistory(metric, period, date = TODAY) {
  return getPeriodHistory(dependencies, { metric, period, date, today: TODAY });
}

async function getValueByHour(metric, date = TODAY) {
  const { hourlyValues } = await getHistory(metric, 'day', date);
  return Object.fromEntries([...hourlyValues.entries()].filter(([, value]) => value > 0));
}

describe('a day', () => {
  it('puts steps in the hour in which they were walked', async () => {
    await seedSteps(dependencies, { [TODAY]: 1200 });

    expect(await getValueByHour('steps')).toEqual({ 9: 1200 });
  });

  it('puts a meal in the hour in which it was eaten', async () => {
    await upsertMeals(dependencies.database, [
      {
        id: 'breakfast',
        date: TODAY,
        eatenAtMs: new Date(`${TODAY}T07:45`).getTime(),
        source: 'manual',
        status: 'complete',
        items: [
          { name: 'Porridge', kcal: 300 },
          { name: 'Banana', kcal: 105 },
        ],
      },
    ]);

    expect(await getValueByHour('eaten')).toEqual({ 7: 405 });
  });

  it('spreads a workout over the hours that it covers', async () => {
    await seedWorkouts(dependencies, { [`${TODAY}T09:40`]: { durationMin: 60, kcal: 100 } });

    expect(await getValueByHour('burned')).toEqual({ 9: 33, 10: 67 });
  });

  it('keeps all the kcal of a workout that runs past midnight', async () => {
    await seedWorkouts(dependencies, { '2027-01-07T23:30': { durationMin: 90, kcal: 600 } });

    expect(await getValueByHour('burned', '2027-01-07')).toEqual({ 23: 600 });
  });

  it('rounds hourly kcal so that they add up to the total of 4.41', async () => {
    for (const hour of ['08', '09', '10']) {
      dependencies.stepSource.addSteps(60, `${TODAY}T${hour}:10`);
    }
    await syncSteps(dependencies, 'full');

    expect(await getValueByHour('burned')).toEqual({ 8: 1, 9: 2, 10: 1 });
  });

  it('adds up both occurrences of the hour that daylight saving repeats', async () => {
    await seedWorkouts(dependencies, { '2026-10-25T01:00': { durationMin: 240, kcal: 400 } });

    expect(await getValueByHour('burned', '2026-10-25')).toEqual({ 1: 100, 2: 200, 3: 100 });
  });
});

describe('a week', () => {
  it('leaves out the days on which nothing was burned', async () => {
    await seedWorkouts(dependencies, { '2027-01-05T18:00': { kcal: 400 } });

    const { days } = await getHistory('burned', 'week');

    expect(days).toEqual([{ date: '2027-01-05', value: 400, isEstimated: true }]);
  });

  it("starts on the profile's first weekday", async () => {
    await updateProfile(dependencies, { weekStartDay: 0 });

    const { range } = await getHistory('steps', 'week');

    expect(range).toEqual({ startDate: '2027-01-03', endDate: '2027-01-09' });
  });

  it('has the step goal that applied at the time', async () => {
    await seedSteps(dependencies, { '2026-12-30': 5000 });
    await updateProfile(dependencies, { stepGoal: 12_000 });

    expect((await getHistory('steps', 'week', '2026-12-30')).dailyGoal).toBe(8000);
  });
});

describe('the change from the previous period', () => {
  async function getStepChange(period, stepCountByDate, date = TODAY) {
    await seedSteps(dependencies, stepCountByDate);
    return (await getHistory('steps', period, date)).changeFraction;
  }

  it('leaves out the weekdays that this week has not reached', async () => {
    const stepCountByDate = { '2026-12-28': 4000, '2027-01-02': 20_000, '2027-01-04': 5000 };

    expect(await getStepChange('week', stepCountByDate)).toBe(0.25);
  });

  it('leaves out a day whose counterpart is unknown', async () => {
    const stepCountByDate = { '2026-12-29': 4000, '2027-01-04': 9000, '2027-01-05': 3000 };

    expect(await getStepChange('week', stepCountByDate)).toBe(-0.25);
  });

  it('pairs the days of two months by their number', async () => {
    const stepCountByDate = { '2026-11-30': 4000, '2026-12-30': 6000, '2026-12-31': 9000 };

    expect(await getStepChange('month', stepCountByDate, '2026-12-31')).toBe(0.5);
  });

  it('compares today with yesterday up to the same time', async () => {
    await seedWorkouts(dependencies, {
      '2027-01-07T08:00': { kcal: 200 },
      '2027-01-07T18:00': { kcal: 900 },
      '2027-01-08T08:00': { kcal: 300 },
    });

    expect((await getHistory('burned', 'day')).changeFraction).toBe(0.5);
  });

  it('is null when the previous period has no records', async () => {
    expect(await getStepChange('week', { '2027-01-04': 5000 })).toBeNull();
  });
});

it.each([
  ['2027-01-01', 2000],
  [TODAY, 1600],
])('gives the week of %s the calorie target that applied then', async (date, expectedKcal) => {
  await updateProfile(dependencies, { kcalTarget: 1600 });

  expect((await getHistory('eaten', 'week', date)).dailyGoal).toBe(expectedKcal);
});
