import { upsertWeightEntries } from '../../db/weightEntries';
import { upsertWorkouts } from '../../db/workouts';
import { getDayRange, MINUTE_MS, toLocalDate } from '../../domain/dates';
import { createTestDependencies } from '../../test-utils/createTestDependencies';
import { listDailyActiveKcal } from '../listDailyActiveKcal';
import { syncSteps } from '../steps/syncSteps';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ profile: { customStrideCm: 75 } });
});

async function walkOneHour(startTime) {
  for (let minute = 0; minute < 60; minute += 1) {
    dependencies.stepSource.addSteps(100, new Date(startTime).getTime() + minute * MINUTE_MS);
  }
  await syncSteps(dependencies, 'full');
}

function addWorkout(type, startTime, durationMin, kcal) {
  const startedAtMs = new Date(startTime).getTime();
  const date = toLocalDate(startedAtMs);
  return upsertWorkouts(dependencies.database, [
    { id: type, date, startedAtMs, type, durationMin, distanceKm: null, kcal, source: 'manual' },
  ]);
}

async function getActiveKcal() {
  const [day] = await listDailyActiveKcal(dependencies, getDayRange('2027-01-08'));
  return day.kcal;
}

it('is 158 for 6,000 steps at 70 kg and a 75 cm stride', async () => {
  await walkOneHour('2027-01-08T10:07');

  expect(await getActiveKcal()).toBe(158);
});

it('is 245 when all the steps are inside a logged 60-minute walk', async () => {
  await walkOneHour('2027-01-08T10:07');
  await addWorkout('walk', '2027-01-08T10:07', 60, 245);

  expect(await getActiveKcal()).toBe(245);
});

it('adds the steps during a workout that is not a walk or run', async () => {
  await walkOneHour('2027-01-08T10:07');
  await addWorkout('strength', '2027-01-08T10:07', 60, 350);

  expect(await getActiveKcal()).toBe(508);
});

it('leaves out the steps of a walk that started before midnight', async () => {
  await walkOneHour('2027-01-08T00:00');
  await addWorkout('walk', '2027-01-07T23:00', 120, 490);

  expect(await getActiveKcal()).toBe(0);
});

it('uses the latest weight before the date', async () => {
  await walkOneHour('2027-01-08T10:07');
  await upsertWeightEntries(dependencies.database, [
    { id: 'older', date: '2026-05-01', kg: 90 },
    { id: 'latest', date: '2026-06-01', kg: 80 },
  ]);

  expect(await getActiveKcal()).toBe(180);
});
