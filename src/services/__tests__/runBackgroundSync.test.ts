import { createDatabase } from '../../db/createDatabase';
import {
  createTestDependencies,
  openMemoryConnection,
} from '../../test-utils/createTestDependencies';
import { listDeliveryTimes, listScheduledTimes, syncAt } from '../../test-utils/notifications';
import { refreshDerivedState } from '../refreshDerivedState';
import { runBackgroundSync } from '../runBackgroundSync';
import { syncSteps } from '../steps/syncSteps';

async function runForegroundSync(dependencies) {
  await syncSteps(dependencies, 'incremental');
  await refreshDerivedState(dependencies);
}

/** Holds back the source's next answer until the returned function is called. */
function delayNextStepCounts(stepSource) {
  let releaseAnswer;
  const released = new Promise(resolve => (releaseAnswer = resolve));
  jest.spyOn(stepSource, 'getStepCounts').mockImplementationOnce(async ranges => {
    await released;
    return ranges.map(() => 0);
  });
  return releaseAnswer;
}

it('opens the database, syncs steps and writes them to the snapshot', async () => {
  const dependencies = await createTestDependencies();
  dependencies.stepSource.addSteps(4200, '2027-01-08T11:40');

  await runBackgroundSync({ ...dependencies, database: createDatabase(openMemoryConnection) });

  expect(dependencies.widgetWriter.snapshot.stepCount).toBe(4200);
});

it('plans the nudge from the steps that it synced', async () => {
  const dependencies = await createTestDependencies();
  await runBackgroundSync(dependencies);
  dependencies.stepSource.addSteps(600, '2027-01-08T12:20');

  await syncAt(dependencies, '2027-01-08T12:40');

  expect(listScheduledTimes(dependencies)).toEqual(['2027-01-08T13:30']);
});

it('writes no snapshot and no reminder before onboarding', async () => {
  const dependencies = await createTestDependencies({ profile: { isOnboarded: false } });

  await runBackgroundSync(dependencies);

  expect([dependencies.widgetWriter.snapshot, dependencies.notifier.calls]).toEqual([null, []]);
});

it("does not read the step source during the UI's sync", async () => {
  const dependencies = await createTestDependencies();
  const releaseAnswer = delayNextStepCounts(dependencies.stepSource);

  const syncs = Promise.all([runForegroundSync(dependencies), runBackgroundSync(dependencies)]);
  await new Promise(setImmediate);

  expect(dependencies.stepSource.getStepCounts).toHaveBeenCalledTimes(1);
  releaseAnswer();
  await syncs;
});

it("shows a due nudge once when it runs together with the UI's sync", async () => {
  const dependencies = await createTestDependencies();
  await runBackgroundSync(dependencies);
  dependencies.clock.setNow('2027-01-08T16:00');

  await Promise.all([runForegroundSync(dependencies), runBackgroundSync(dependencies)]);

  expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-08T13:00', '2027-01-08T16:00']);
});
