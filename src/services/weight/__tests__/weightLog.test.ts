import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedWeights } from '../../../test-utils/seedWeights';
import { listRecentWeights, listWeightEntryPage, saveWeightEntry } from '../weightLog';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await seedWeights(dependencies, { '2026-12-01': 82, '2027-01-07': 81 });
});

async function listKg(pageParam = null) {
  const entries = await listWeightEntryPage(dependencies, { pageParam });
  return entries.map(({ kg }) => kg);
}

it('returns the entry that already has the date', async () => {
  const entry = { id: 'new', date: '2027-01-07', kg: 80 };

  expect(await saveWeightEntry(dependencies, { entry })).toMatchObject({ kg: 81 });
});

it('does not replace an entry without permission', async () => {
  await saveWeightEntry(dependencies, { entry: { id: 'new', date: '2027-01-07', kg: 80 } });

  expect(await listKg()).toEqual([81, 82]);
});

it('leaves one entry after another is moved onto its date', async () => {
  const entry = { id: '2026-12-01', date: '2027-01-07', kg: 82 };

  await saveWeightEntry(dependencies, { entry, canReplace: true });

  expect(await listKg()).toEqual([82]);
});

it('stores an entry once when it is saved twice', async () => {
  const entry = { id: 'new', date: '2027-01-08', kg: 80 };

  await saveWeightEntry(dependencies, { entry });
  await saveWeightEntry(dependencies, { entry });

  expect(await listKg()).toEqual([80, 81, 82]);
});

it.each([
  ['2027-01-09', 80, 'date must not be after 2027-01-08, got 2027-01-09'],
  ['2027-01-08', 19.9, 'kg must be between 20 and 400, got 19.9'],
  ['2027-01-08', 400.1, 'kg must be between 20 and 400, got 400.1'],
])('refuses %s with %p kg', async (date, kg, message) => {
  const result = saveWeightEntry(dependencies, { entry: { id: 'new', date, kg } });

  await expect(result).rejects.toThrow(message);
});

it('starts a page before the last date of the previous page', async () => {
  expect(await listKg('2027-01-07')).toEqual([82]);
});

it('lists the last two weights when the latest week has only one', async () => {
  expect(await listRecentWeights(dependencies)).toMatchObject([{ kg: 82 }, { kg: 81 }]);
});
