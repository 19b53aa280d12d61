import { seedScenario } from '../../../../dev/scenarios/seedScenario';
import { readAllRecords } from '../../../db/allRecords';
import { listBadges } from '../../../db/badges';
import {
  countRows,
  createBackup,
  createBackupZip,
  createZip,
  dumpTables,
  exportZip,
  importZip,
  ITEM,
  PHOTO_MEAL,
  seedRecords,
  STEP_DAY,
  WEIGHT_ENTRY,
  WORKOUT,
} from '../../../test-utils/backups';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { deleteAllData } from '../../deletion/deleteAllData';
import { readSettings } from '../backupSettings';

const WITHOUT_SETTINGS = { shouldRestoreSettings: false };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

it('restores ten years record for record after an export and a deletion', async () => {
  await seedScenario(dependencies, 'ten-years');
  const expectedTables = await dumpTables(dependencies);
  const zip = await exportZip(dependencies);
  await deleteAllData(dependencies);
  expect(await countRows(dependencies)).toBe(0);

  await importZip(dependencies, zip);

  expect(await dumpTables(dependencies)).toEqual(expectedTables);
}, 300_000);

it('restores a photo', async () => {
  await importZip(dependencies);

  expect(await dependencies.files.readFile('photos/meal-1.jpg', 'utf8')).toBe('photo');
});

it('restores the profile, the reminders and the widget choice', async () => {
  await importZip(dependencies);

  expect(await readSettings(dependencies)).toEqual(createBackup().settings);
});

it("keeps this phone's settings when asked to", async () => {
  const expectedSettings = await readSettings(dependencies);

  await importZip(dependencies, createBackupZip(), WITHOUT_SETTINGS);

  expect(await readSettings(dependencies)).toEqual(expectedSettings);
});

it("gives today this phone's goal when the settings are kept", async () => {
  dependencies.clock.setNow('2027-01-05T20:00');

  await importZip(dependencies, createBackupZip(), WITHOUT_SETTINGS);

  expect((await dumpTables(dependencies)).step_days).toMatchObject([{ step_goal: 8000 }]);
});

it('changes nothing the second time', async () => {
  await importZip(dependencies);
  const expectedTables = await dumpTables(dependencies);

  await importZip(dependencies);

  expect(await dumpTables(dependencies)).toEqual(expectedTables);
});

it('keeps the greater count of each interval', async () => {
  await seedRecords(dependencies, { stepDays: [{ ...STEP_DAY, stepCounts: [4500, 300, 100] }] });

  await importZip(dependencies);

  expect((await dumpTables(dependencies)).step_days).toMatchObject([{ step_count: 6800 }]);
});

it("keeps a stored date's step goal", async () => {
  await seedSteps(dependencies, { '2027-01-05': 100 });

  await importZip(dependencies);

  expect((await dumpTables(dependencies)).step_days).toMatchObject([{ step_goal: 8000 }]);
});

it.each([
  ['an edited meal', { meals: [{ ...PHOTO_MEAL, items: [{ ...ITEM, kcal: 170 }] }] }],
  ['an edited workout', { workouts: [{ ...WORKOUT, durationMin: 45 }] }],
  [
    'a weight that replaced another',
    { weightEntries: [{ ...WEIGHT_ENTRY, id: 'weight-2', kg: 79 }] },
  ],
  ['a weight moved to another date', { weightEntries: [{ ...WEIGHT_ENTRY, date: '2027-01-04' }] }],
])('keeps %s', async (_, editedRecords) => {
  await seedRecords(dependencies, editedRecords);

  await importZip(dependencies);

  expect(await readAllRecords(dependencies.database)).toMatchObject(editedRecords);
});

it('does not celebrate a restored badge again', async () => {
  await importZip(dependencies);

  expect(await listBadges(dependencies.database)).toMatchObject([{ isCelebrated: true }]);
});

it('marks a pending meal as failed when the archive lacks its photo', async () => {
  const backup = createBackup({ meals: [{ ...PHOTO_MEAL, status: 'pending', items: [] }] });

  await importZip(dependencies, createZip({ 'backup.json': JSON.stringify(backup) }));

  expect((await dumpTables(dependencies)).meals).toMatchObject([
    { status: 'failed', photo_path: null },
  ]);
});

it('stores no record when the last write fails', async () => {
  await dependencies.database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON coach_messages BEGIN SELECT raise(FAIL, 'disk full'); END",
  );

  await expect(importZip(dependencies)).rejects.toThrow('disk full');

  expect(await countRows(dependencies)).toBe(0);
});

it.each(['', 'stepmint-2027-01-06 2/'])(
  'imports the photo of an export that macOS zipped again under "%s"',
  async prefix => {
    const zip = createZip({
      [`__MACOSX/${prefix}._backup.json`]: 'attributes',
      [`__MACOSX/${prefix}photos/._meal-1.jpg`]: 'attributes',
      [`${prefix}.DS_Store`]: '',
      [`${prefix}backup.json`]: JSON.stringify(createBackup()),
      [`${prefix}photos/meal-1.jpg`]: 'photo',
    });

    await importZip(dependencies, zip);

    expect(await dependencies.files.readFile('photos/meal-1.jpg', 'utf8')).toBe('photo');
  },
);
