import { getTrailingRange, listDates } from '../../../domain/dates';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { updateProfile } from '../../profile';
import { getCurrentStreak } from '../getCurrentStreak';

function createPastDays(dayCount, stepCount) {
  const dates = listDates(getTrailingRange('2027-01-07', dayCount));
  return Object.fromEntries(dates.map(date => [date, stepCount]));
}

it('is 6 after six goal days and 200 steps today', async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { ...createPastDays(6, 8000), '2027-01-08': 200 });

  expect(await getCurrentStreak(dependencies, '2027-01-08')).toBe(6);
});

it('continues across the start of daylight saving', async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-03-27': 8000, '2027-03-28': 8000, '2027-03-29': 8000 });

  expect(await getCurrentStreak(dependencies, '2027-03-29')).toBe(3);
});

it('ends at a date without data', async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-01-05': 8000, '2027-01-07': 8000 });

  expect(await getCurrentStreak(dependencies, '2027-01-08')).toBe(1);
});

it('is 0 after seven days of 4,000 when the goal is lowered to 3,000', async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, createPastDays(7, 4000));

  await updateProfile(dependencies, { stepGoal: 3000 });

  expect(await getCurrentStreak(dependencies, '2027-01-08')).toBe(0);
});
