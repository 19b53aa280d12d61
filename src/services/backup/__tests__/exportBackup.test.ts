import { entitlementRecord } from '../../../db/records/entitlementRecord';
import { createBackup, exportZip, readZip, seedRecords } from '../../../test-utils/backups';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { exportBackup } from '../exportBackup';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await seedRecords(dependencies);
});

async function exportJson() {
  return JSON.parse(readZip(await exportZip(dependencies))['backup.json']);
}

it('shares one ZIP with the backup, the photos and four CSV files', async () => {
  const zip = await exportZip(dependencies);

  expect(Object.keys(readZip(zip)).sort()).toEqual([
    'backup.json',
    'meals.csv',
    'photos/meal-1.jpg',
    'steps.csv',
    'weight.csv',
    'workouts.csv',
  ]);
});

it('writes every kind of record', async () => {
  expect((await exportJson()).records).toEqual(createBackup().records);
});

it('leaves out the token and the entitlement', async () => {
  await dependencies.tokenStorage.setToken('secret-token');
  await entitlementRecord.write(dependencies.storage, { receipt: 'secret-receipt' });

  const zip = await exportZip(dependencies);

  expect(JSON.stringify(readZip(zip))).not.toContain('secret');
});

it('exports a meal whose photo file is missing', async () => {
  await dependencies.files.deletePath('photos');

  expect((await exportJson()).records.meals).toMatchObject([{ id: 'meal-1', photoPath: null }]);
});

it('reports progress from 0 to 1', async () => {
  const percentages = [];

  await exportBackup(dependencies, ({ fraction }) => percentages.push(Math.round(fraction * 100)));

  expect(percentages).toEqual([0, 0, 4, 8, 12, 16, 20, 50, 100]);
});

it('keeps only the latest ZIP', async () => {
  await exportZip(dependencies);
  dependencies.clock.setNow('2027-01-09T12:00');

  await exportZip(dependencies);

  expect(Object.keys(dependencies.files.getTree('export'))).toEqual(['stepmint-2027-01-09.zip']);
});

it('leaves no file when archiving fails', async () => {
  dependencies.archiver.createZip = () => Promise.reject(new Error('ENOSPC'));

  await expect(exportZip(dependencies)).rejects.toThrow('ENOSPC');

  expect(dependencies.files.getTree('export')).toEqual({});
});
