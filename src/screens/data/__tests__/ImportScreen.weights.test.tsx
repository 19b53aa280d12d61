import { screen } from '@testing-library/react-native';
import { upsertWeightEntries } from '../../../db/weightEntries';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, pressElement, startApp } from '../../../test-utils/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await upsertWeightEntries(dependencies.database, [{ id: '1', date: '2027-01-05', kg: 80 }]);
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Import');
});

function pickCsv(text) {
  dependencies.documentPicker.selectTextFile('weights.csv', text);
  return pressButton('Weights from another app');
}

async function getKgByDate() {
  const rows = await dependencies.database.execute('SELECT date, kg FROM weight_entries');
  return Object.fromEntries(rows.map(({ date, kg }) => [date, kg]));
}

it('saves the previewed weights', async () => {
  await pickCsv('Date,Weight (kg)\n2027-01-01,82\n2027-01-02,81.5');

  await pressButton('Import 2 weigh-ins');

  expect(await getKgByDate()).toEqual({ '2027-01-01': 82, '2027-01-02': 81.5, '2027-01-05': 80 });
});

it('asks for a unit that the file does not state', async () => {
  await pickCsv('Date,Weight\n2027-01-01,180');

  await pressButton('Pounds');

  expect(await screen.findByText(/^81\.6\skg$/)).toBeOnTheScreen();
});

it('asks for the order of an ambiguous date', async () => {
  await pickCsv('Date,Weight (kg)\n03/04/2026,82');

  await pressButton('Month first');

  expect(await screen.findByText('Mar 4, 2026')).toBeOnTheScreen();
});

it('shows the answers in the preview', async () => {
  await pickCsv('Date,Weight\n03/04/2026,180');

  await pressButton('Pounds');
  await pressButton('Month first');

  expect(await screen.findByText('Pounds, Month first · Change')).toBeOnTheScreen();
});

it('asks again after Change', async () => {
  await pickCsv('Date,Weight\n2027-01-01,180');
  await pressButton('Kilograms');

  await pressButton('Kilograms · Change');

  expect(await screen.findByText('Kilograms or pounds?')).toBeOnTheScreen();
});

it('gives the reason for a skipped row', async () => {
  await pickCsv('Date,Weight (kg)\n2027-01-01,82\n2027-01-09,81');

  await pressElement('radio', 'Skipped (1)');

  expect(await screen.findByText('The date is in the future')).toBeOnTheScreen();
});

it.each([
  ['Replace mine', { '2027-01-04': 82, '2027-01-05': 81 }],
  ['Keep mine, add the rest', { '2027-01-04': 82, '2027-01-05': 80 }],
  ['Cancel', { '2027-01-05': 80 }],
])('applies "%s" to a date that has another weight', async (buttonName, expectedKgByDate) => {
  await pickCsv('Date,Weight (kg)\n2027-01-04,82\n2027-01-05,81');
  await pressButton('Import 2 weigh-ins');

  await pressButton(buttonName);

  expect(await getKgByDate()).toEqual(expectedKgByDate);
});

it('says so when the file adds nothing', async () => {
  await pickCsv('Date,Weight (kg)\n2027-01-05,80');

  expect(await screen.findByText(/is already on your phone/)).toBeOnTheScreen();
});

it('names a missing column', async () => {
  await pickCsv('Date,Steps\n2027-01-05,8000');

  expect(await screen.findByText(/^No column is named “Weight”/)).toBeOnTheScreen();
});

it('states the limits for a file that is too large', async () => {
  await pickCsv('x'.repeat(5_000_001));

  expect(await screen.findByText(/^It has more than 5 MB or 25,000 lines/)).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  await pickCsv('Date,Weight (kg)\n2027-01-01,82');
  await blockWrites(dependencies.database);

  await pressButton('Import 1 weigh-in');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
});
