import {
  createBackup,
  ITEM,
  PHOTO_MEAL,
  STEP_DAY,
  WEIGHT_ENTRY,
  WORKOUT,
} from '../../../test-utils/backups';
import { parseBackup } from '../parseBackup';

it('returns a valid backup unchanged', async () => {
  expect(await parseBackup(JSON.stringify(createBackup()))).toEqual(createBackup());
});

it('accepts a file that an editor saved with a byte order mark', async () => {
  expect(await parseBackup(`\ufeff${JSON.stringify(createBackup())}`)).toEqual(createBackup());
});

it.each([
  ['truncated JSON', '{"format":"stepmint-backup","ver', 'damagedRecords'],
  ["another app's JSON", '{"version":1,"sessions":[]}', 'foreignFile'],
  ['JSON that is not an object', 'null', 'foreignFile'],
  ['a newer version', '{"format":"stepmint-backup","version":2}', 'newerVersion'],
  ['a header without records', '{"format":"stepmint-backup","version":1}', 'damagedRecords'],
])('refuses %s', async (_, text, code) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ code });
});

it.each([
  [
    'a photo outside its directory',
    { meals: [{ ...PHOTO_MEAL, photoPath: 'photos/../../a.jpg' }] },
  ],
  ["another meal's photo", { meals: [{ ...PHOTO_MEAL, photoPath: 'photos/meal-2.jpg' }] }],
  ['a path in an id', { meals: [{ ...PHOTO_MEAL, id: '../a', photoPath: 'photos/../a.jpg' }] }],
  ['a repeated meal id', { meals: [PHOTO_MEAL, PHOTO_MEAL] }],
  ['5,001 kcal in an item', { meals: [{ ...PHOTO_MEAL, items: [{ ...ITEM, kcal: 5001 }] }] }],
  ['30 February', { weightEntries: [{ ...WEIGHT_ENTRY, date: '2026-02-30' }] }],
  ['the year 1', { weightEntries: [{ ...WEIGHT_ENTRY, date: '0001-01-01' }] }],
  ['a weight of 401 kg', { weightEntries: [{ ...WEIGHT_ENTRY, kg: 401 }] }],
  ['a workout of 0 minutes', { workouts: [{ ...WORKOUT, durationMin: 0 }] }],
  ['negative steps', { stepDays: [{ ...STEP_DAY, stepCounts: [-5] }] }],
  ['an unaligned interval', { stepDays: [{ ...STEP_DAY, startMs: STEP_DAY.startMs + 1 }] }],
])('refuses records with %s', async (_, records) => {
  const text = JSON.stringify(createBackup(records));

  await expect(parseBackup(text)).rejects.toMatchObject({ code: 'damagedRecords' });
});

it('refuses a million invalid records', async () => {
  const text = JSON.stringify(createBackup({ meals: Array(1_000_000).fill({}) }));

  await expect(parseBackup(text)).rejects.toMatchObject({ code: 'damagedRecords' });
});

it('names the invalid field', async () => {
  const text = JSON.stringify(createBackup({ weightEntries: [{ ...WEIGHT_ENTRY, kg: 5 }] }));

  await expect(parseBackup(text)).rejects.toThrow('records.weightEntries.0.kg');
});
