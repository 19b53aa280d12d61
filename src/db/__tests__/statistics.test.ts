import { updateProfile } from '../../services/profile';
import { createTestDependencies } from '../../test-utils/createTestDependencies';
import { seedSteps } from '../../test-utils/seedSteps';
import { seedWorkouts } from '../../test-utils/seedWorkouts';
import { findBestStreak, findFirstDates } from '../statistics';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('findBestStreak', () => {
  async function findStreakIn(stepCountByDate) {
    await seedSteps(dependencies, stepCountByDate);
    return findBestStreak(dependencies.database);
  }

  it('finds the longest run of goal days, across a year end', async () => {
    const streak = await findStreakIn({
      '2026-12-31': 8000,
      '2027-01-01': 9000,
      '2027-01-02': 7999,
      '2027-01-03': 9000,
    });

    expect(streak).toEqual({ startDate: '2026-12-31', endDate: '2027-01-01', dayCount: 2 });
  });

  it('ends a streak at an unknown day', async () => {
    const streak = await findStreakIn({
      '2027-01-01': 9000,
      '2027-01-02': 9000,
      '2027-01-04': 9000,
    });

    expect(streak.dayCount).toBe(2);
  });

  it('prefers the latest of equal streaks', async () => {
    const streak = await findStreakIn({ '2027-01-01': 9000, '2027-01-05': 9000 });

    expect(streak.startDate).toBe('2027-01-05');
  });

  it('continues across the start of daylight saving', async () => {
    const streak = await findStreakIn({
      '2027-03-27': 9000,
      '2027-03-28': 9000,
      '2027-03-29': 9000,
    });

    expect(streak.dayCount).toBe(3);
  });

  it('does not count past days against a lowered goal', async () => {
    await seedSteps(dependencies, { '2027-01-06': 4000, '2027-01-07': 4000 });

    await updateProfile(dependencies, { stepGoal: 3000 });

    expect(await findBestStreak(dependencies.database)).toBeNull();
  });
});

describe('findFirstDates', () => {
  it('starts burned kcal at the earlier of the first steps and the first workout', async () => {
    await seedSteps(dependencies, { '2027-01-06': 4000 });
    await seedWorkouts(dependencies, { '2026-11-02T09:00': {} });

    expect(await findFirstDates(dependencies.database)).toEqual({
      steps: '2027-01-06',
      eaten: null,
      burned: '2026-11-02',
    });
  });
});
