import {
  countRows,
  createBackup,
  createBackupZip,
  createZip,
  importZip,
  selectZip,
} from '../../../test-utils/backups';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { updateProfile } from '../../profile';
import { pickBackup } from '../pickBackup';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  selectZip(dependencies);
});

it('counts the records of a backup', async () => {
  expect(await pickBackup(dependencies)).toEqual({
    fileName: 'stepmint.zip',
    exportDate: '2027-01-06',
    recordCounts: {
      stepDays: 1,
      meals: 1,
      workouts: 1,
      weightEntries: 1,
      badges: 1,
      coachMessages: 1,
    },
    photoCount: 1,
    hasCustomSettings: false,
    content: { ...createBackup(), directory: 'import/content', missingPhotoCount: 0 },
  });
});

it('stores nothing', async () => {
  await pickBackup(dependencies);

  expect(await countRows(dependencies)).toBe(0);
});

it('returns null when the user cancels', async () => {
  dependencies.documentPicker.selectedDocument = null;

  expect(await pickBackup(dependencies)).toBeNull();
});

it('counts the photos that the archive lacks', async () => {
  selectZip(dependencies, createZip({ 'backup.json': JSON.stringify(createBackup()) }));

  expect(await pickBackup(dependencies)).toMatchObject({
    photoCount: 0,
    content: { missingPhotoCount: 1 },
  });
});

it('reports a setting that was changed on this phone', async () => {
  await updateProfile(dependencies, { kcalTarget: 1800 });

  expect(await pickBackup(dependencies)).toMatchObject({ hasCustomSettings: true });
});

it.each([
  ['a truncated ZIP', createBackupZip().slice(0, 300), 'unreadableZip'],
  ['an empty file', new Uint8Array(), 'unreadableZip'],
  ["another app's ZIP", createZip({ 'export.xml': '<HealthData/>' }), 'foreignFile'],
])('refuses %s', async (_, zip, code) => {
  selectZip(dependencies, zip);

  await expect(pickBackup(dependencies)).rejects.toMatchObject({ code });
});

it('leaves no file of a refused archive', async () => {
  selectZip(dependencies, createZip({ 'backup.json': '{' }));

  await expect(pickBackup(dependencies)).rejects.toThrow('not valid JSON');

  expect(dependencies.files.getTree('import')).toEqual({});
});

it('deletes the photos that a failed import has copied', async () => {
  await blockWrites(dependencies.database);
  await expect(importZip(dependencies)).rejects.toThrow('readonly');

  await pickBackup(dependencies);

  expect(dependencies.files.getTree('photos')).toEqual({});
});

it('refuses a file over 8 GB', async () => {
  dependencies.documentPicker.pickDocument = async () => ({ sizeBytes: 8_000_000_001 });

  await expect(pickBackup(dependencies)).rejects.toMatchObject({ code: 'archiveTooLarge' });
});

it('refuses contents over 8 GB without extracting them', async () => {
  dependencies.archiver.getUncompressedSizeBytes = async () => 8_000_000_001;
  const extractZip = jest.spyOn(dependencies.archiver, 'extractZip');

  await expect(pickBackup(dependencies)).rejects.toMatchObject({ code: 'archiveTooLarge' });

  expect(extractZip).not.toHaveBeenCalled();
});

it('refuses a backup.json over 50 MB', async () => {
  dependencies.files.listFiles = async () => [{ name: 'backup.json', sizeBytes: 50_000_001 }];

  await expect(pickBackup(dependencies)).rejects.toMatchObject({ code: 'recordsTooLarge' });
});
