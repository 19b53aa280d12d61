import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../../../../dev/fakes/createSqlJsConnection';
import { createDatabase } from '../../../db/createDatabase';
import { MINUTE_MS } from '../../../domain/dates';
import { countRows, dumpTables, exportZip, seedRecords } from '../../../test-utils/backups';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { refreshDerivedState } from '../../refreshDerivedState';
import { runBackgroundSync } from '../../runBackgroundSync';
import { syncSteps } from '../../steps/syncSteps';
import { deleteAllData } from '../deleteAllData';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await seedRecords(dependencies);
});

function walkSteps(stepCount) {
  dependencies.stepSource.addSteps(stepCount, dependencies.clock.getNowMs());
  dependencies.clock.advanceBy(MINUTE_MS);
}

it('empties the tables', async () => {
  await deleteAllData(dependencies);

  expect(await countRows(dependencies)).toBe(0);
});

it("keeps this month's analysis count", async () => {
  await dependencies.database.execute("INSERT INTO analysis_usage VALUES ('2027-01', 2)");

  await deleteAllData(dependencies);

  expect((await dumpTables(dependencies)).analysis_usage).toEqual([
    { month: '2027-01', analysis_count: 2 },
  ]);
});

it('keeps only the entitlement and the step cutoff in key-value storage', async () => {
  await dependencies.storage.setItem('entitlement', '{}');
  await dependencies.storage.setItem('recordOfLaterVersion', '{}');

  await deleteAllData(dependencies);

  expect(await dependencies.storage.getAllKeys()).toEqual(['entitlement', 'stepSync']);
});

it('deletes photos and export files', async () => {
  await exportZip(dependencies);

  await deleteAllData(dependencies);

  expect([...dependencies.files.bytesByPath.keys()]).toEqual([]);
});

it('cancels the reminders', async () => {
  await runBackgroundSync(dependencies);
  expect(await dependencies.notifier.getScheduledIds()).not.toEqual([]);

  await deleteAllData(dependencies);

  expect(await dependencies.notifier.getScheduledIds()).toEqual([]);
});

it('clears the snapshot that a concurrent refresh writes', async () => {
  await Promise.all([refreshDerivedState(dependencies), deleteAllData(dependencies)]);

  expect(dependencies.widgetWriter.snapshot).toBeNull();
});

it('deletes the steps that a concurrent sync stores', async () => {
  walkSteps(500);

  await Promise.all([syncSteps(dependencies, 'full'), deleteAllData(dependencies)]);

  expect(await countRows(dependencies)).toBe(0);
});

it('counts only later steps, also when the source keeps its history', async () => {
  dependencies.stepSource.pruneHistory = async () => {};
  walkSteps(500);
  await deleteAllData(dependencies);
  walkSteps(40);

  await syncSteps(dependencies, 'full');

  expect((await dumpTables(dependencies)).step_days).toMatchObject([{ step_count: 40 }]);
});

it('leaves no text of an earlier deleted row in the database file', async () => {
  const sqlJsDatabase = new (await initSqlJs()).Database();
  const database = createDatabase(async () => createSqlJsConnection(sqlJsDatabase));
  dependencies = await createTestDependencies({ database });
  await database.execute("INSERT INTO coach_messages VALUES ('1', 'user', ?, 0)", [
    'private '.repeat(5000),
  ]);
  await database.execute("DELETE FROM coach_messages WHERE id = '1'");

  await deleteAllData(dependencies);

  expect(Buffer.from(sqlJsDatabase.export()).includes('private')).toBe(false);
});

it('stays signed in when the database refuses the deletion', async () => {
  await dependencies.tokenStorage.setToken('token');
  await blockWrites(dependencies.database);

  await expect(deleteAllData(dependencies)).rejects.toThrow('readonly');

  expect(await dependencies.tokenStorage.getToken()).toBe('token');
});
