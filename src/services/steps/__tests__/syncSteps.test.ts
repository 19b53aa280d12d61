import { listStepDays } from '../../../db/stepDays';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { setTimeZone } from '../../../test-utils/timeZone';
import { updateProfile } from '../../profile';
import { getLiveCountStartMs } from '../getLiveCountStartMs';
import { syncSteps } from '../syncSteps';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function syncAt(now, scope = 'full') {
  dependencies.clock.setNow(now);
  await syncSteps(dependencies, scope);
}

async function getStepCountByDate() {
  const days = await listStepDays(dependencies.database, JANUARY);
  return Object.fromEntries(days.map(day => [day.date, day.stepCount]));
}

it("never stores steps from before the first sync's midnight", async () => {
  dependencies.stepSource.addSteps(900, '2027-01-07T23:50');
  dependencies.stepSource.addSteps(300, '2027-01-08T00:05');

  await syncAt('2027-01-08T12:00');
  await syncAt('2027-01-08T13:00');

  expect(await getStepCountByDate()).toEqual({ '2027-01-08': 300 });
});

it('counts steps once when syncs run concurrently', async () => {
  dependencies.stepSource.addSteps(300, '2027-01-08T11:50');

  await Promise.all([syncSteps(dependencies, 'full'), syncSteps(dependencies, 'incremental')]);

  expect(await getStepCountByDate()).toEqual({ '2027-01-08': 300 });
});

it('keeps the stored count when the source reports a lower one', async () => {
  dependencies.stepSource.addSteps(300, '2027-01-08T11:50');
  await syncAt('2027-01-08T12:00');
  dependencies.stepSource.state.events[0].stepCount = 100;

  await syncAt('2027-01-08T12:05');

  expect(await getStepCountByDate()).toEqual({ '2027-01-08': 300 });
});

it('counts 700 steps at 23:30, delivered at 00:10, on the previous date', async () => {
  await syncAt('2027-01-08T23:00');
  await syncAt('2027-01-09T00:00');
  dependencies.stepSource.addSteps(700, '2027-01-08T23:30');

  await syncAt('2027-01-09T00:10', 'incremental');

  expect(await getStepCountByDate()).toEqual({ '2027-01-08': 700 });
});

it("finds steps that reached yesterday's history late", async () => {
  await syncAt('2027-01-08T12:00');
  await syncAt('2027-01-09T12:00');
  dependencies.stepSource.addSteps(400, '2027-01-08T09:00');

  await syncAt('2027-01-09T18:00');

  expect(await getStepCountByDate()).toEqual({ '2027-01-08': 400 });
});

it('fills three days on which the app was not opened', async () => {
  await syncAt('2027-01-08T12:00');
  dependencies.stepSource.addSteps(1000, '2027-01-09T10:00');
  dependencies.stepSource.addSteps(2000, '2027-01-10T10:00');
  dependencies.stepSource.addSteps(3000, '2027-01-11T10:00');

  await syncAt('2027-01-12T08:00');

  expect(await getStepCountByDate()).toEqual({
    '2027-01-09': 1000,
    '2027-01-10': 2000,
    '2027-01-11': 3000,
  });
});

it('keeps 5,000 steps on their date when the time zone changes twice', async () => {
  dependencies.stepSource.addSteps(5000, '2027-01-08T10:30Z');
  await syncAt('2027-01-08T11:00Z');

  setTimeZone('Pacific/Kiritimati');
  await syncAt('2027-01-08T11:10Z');
  setTimeZone('Pacific/Pago_Pago');
  await syncAt('2027-01-08T11:20Z');

  expect(await getStepCountByDate()).toEqual({ '2027-01-08': 5000 });
});

it('stores the steps of a failed sync at the next one', async () => {
  await syncAt('2027-01-08T12:00');
  dependencies.stepSource.addSteps(1000, '2027-01-09T10:00');
  const allowWrites = await blockWrites(dependencies.database);
  await expect(syncAt('2027-01-14T12:00')).rejects.toThrow('readonly');
  await allowWrites();

  await syncAt('2027-01-14T12:01', 'incremental');

  expect(await getStepCountByDate()).toEqual({ '2027-01-09': 1000 });
});

it('counts again after a clock that was ahead at the first sync is corrected', async () => {
  await syncAt('2027-01-20T12:00');
  await syncAt('2027-01-08T12:00');
  dependencies.stepSource.addSteps(500, '2027-01-08T12:30');

  await syncAt('2027-01-08T13:00');

  expect(await getStepCountByDate()).toEqual({ '2027-01-08': 500 });
});

it('applies a new goal to today and not to past dates', async () => {
  dependencies.stepSource.addSteps(100, '2027-01-08T10:00');
  dependencies.stepSource.addSteps(100, '2027-01-09T10:00');
  await syncAt('2027-01-08T12:00');
  await syncAt('2027-01-09T12:00');

  await updateProfile(dependencies, { stepGoal: 3000 });

  expect(await listStepDays(dependencies.database, JANUARY)).toMatchObject([
    { stepGoal: 8000 },
    { stepGoal: 3000 },
  ]);
});

it('starts the live count after the steps that another time zone stored under yesterday', async () => {
  dependencies.stepSource.addSteps(5000, '2027-01-08T16:05Z');
  await syncAt('2027-01-08T17:00Z');

  setTimeZone('Asia/Tokyo');
  const startMs = await getLiveCountStartMs(dependencies, '2027-01-09');

  expect(new Date(startMs).toISOString()).toBe('2027-01-08T16:15:00.000Z');
});
