import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedWorkouts } from '../../../test-utils/seedWorkouts';
import { FIRST_PAGE_MAX_DATE, getWorkoutPage } from '../getWorkoutPage';

const YEARLY_DATES = ['2027-01-05', '2026-01-05', '2025-01-05', '2024-01-05', '2017-01-05'];

async function loadPage(dates, { maxDate = FIRST_PAGE_MAX_DATE, profile = {} } = {}) {
  const dependencies = await createTestDependencies({ profile });
  await seedWorkouts(dependencies, Object.fromEntries(dates.map(date => [`${date}T09:00`, {}])));
  const { weeks, nextMaxDate } = await getWorkoutPage(dependencies, maxDate);
  return { weekDates: weeks.map(week => week.workouts.map(workout => workout.date)), nextMaxDate };
}

it('groups workouts by week, newest first', async () => {
  const { weekDates } = await loadPage(['2027-01-03', '2027-01-04', '2027-01-07']);

  expect(weekDates).toEqual([['2027-01-07', '2027-01-04'], ['2027-01-03']]);
});

it('follows a Sunday week start', async () => {
  const { weekDates } = await loadPage(['2027-01-03', '2027-01-04'], {
    profile: { weekStartDay: 0 },
  });

  expect(weekDates).toEqual([['2027-01-04', '2027-01-03']]);
});

it('ends after four weeks with workouts, however far apart they are', async () => {
  const { nextMaxDate } = await loadPage(YEARLY_DATES);

  expect(nextMaxDate).toBe('2017-01-05');
});

it('has no next page after the oldest workout', async () => {
  const page = await loadPage(YEARLY_DATES, { maxDate: '2017-01-05' });

  expect(page).toEqual({ weekDates: [['2017-01-05']], nextMaxDate: null });
});
