import { upsertMeals } from '../../../db/meals';
import { upsertWeightEntries } from '../../../db/weightEntries';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { getCoachSummary } from '../getCoachSummary';

const TODAY = '2027-01-08';

it('starts 13 days ago, with null for each value that has no record', async () => {
  const { days } = await getCoachSummary(await createTestDependencies(), TODAY);

  expect(days[0]).toEqual({
    date: '2026-12-26',
    stepCount: null,
    eatenKcal: null,
    trendWeightKg: null,
  });
});

it("holds a date's steps, intake and trend weight", async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { [TODAY]: 6412 });
  await upsertMeals(dependencies.database, [
    {
      id: 'lunch',
      date: TODAY,
      eatenAtMs: 0,
      source: 'manual',
      status: 'complete',
      items: [{ name: 'Soup', kcal: 420 }],
    },
  ]);
  await upsertWeightEntries(dependencies.database, [
    { id: 'first', date: '2027-01-07', kg: 80 },
    { id: 'second', date: TODAY, kg: 85 },
  ]);

  const { days } = await getCoachSummary(dependencies, TODAY);

  expect(days[13]).toEqual({ date: TODAY, stepCount: 6412, eatenKcal: 420, trendWeightKg: 80.5 });
});

it.each([
  [2012, true],
  [2009, true],
  [2008, false],
  [null, false],
])('maps the birth year %s to isMinor %s', async (birthYear, expected) => {
  const dependencies = await createTestDependencies({ profile: { birthYear } });

  expect((await getCoachSummary(dependencies, TODAY)).isMinor).toBe(expected);
});
