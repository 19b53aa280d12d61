import { screen } from '@testing-library/react-native';
import { upsertWeightEntries } from '../../../db/weightEntries';
import { listWorkouts } from '../../../db/workouts';
import { getMonthRange } from '../../../domain/dates';
import { blockWrites } from '../../../test-utils/blockWrites';
import { enterText, pressButton, pressElement, renderApp } from '../../../test-utils/renderApp';

async function openForm(profile = {}) {
  const dependencies = await renderApp({ profile });
  await pressButton('Add workout');
  return dependencies;
}

async function pickStart(date, time) {
  await pressButton('Started');
  await enterText('Picked date', date);
  await pressButton('Done');
  await enterText('Picked time', time);
  await pressButton('Done');
}

async function saveAndListWorkouts({ database }) {
  await pressButton('Save workout');
  return listWorkouts(database, getMonthRange('2027-01-08'));
}

it('saves a workout that ends now', async () => {
  const dependencies = await openForm();

  await pressElement('radio', 'Run');
  await pressElement('radio', '45 min');
  await enterText('Distance', '7,5');

  expect(await saveAndListWorkouts(dependencies)).toMatchObject([
    {
      type: 'run',
      startedAtMs: new Date('2027-01-08T11:15').getTime(),
      durationMin: 45,
      distanceKm: 7.5,
      kcal: 515,
      source: 'manual',
    },
  ]);
});

it('stores a distance typed in miles as kilometres', async () => {
  const dependencies = await openForm({ distanceUnit: 'mi' });

  await enterText('Distance', '2');

  expect(await saveAndListWorkouts(dependencies)).toMatchObject([{ distanceKm: 3.218688 }]);
});

it('saves no distance for strength, whose form has no such field', async () => {
  const dependencies = await openForm();
  await enterText('Distance', '2');

  await pressElement('radio', 'Strength');

  expect(await saveAndListWorkouts(dependencies)).toMatchObject([{ distanceKm: null }]);
});

it('marks the kcal as estimated when the weight is unknown', async () => {
  await openForm();

  expect(await screen.findByText('From an estimated 70.0 kg')).toBeOnTheScreen();
});

it("uses the weight of a backdated workout's date", async () => {
  const { database } = await openForm();
  await upsertWeightEntries(database, [
    { id: 'earlier', date: '2027-01-01', kg: 80 },
    { id: 'later', date: '2027-01-07', kg: 76 },
  ]);

  await pickStart('2027-01-02', '07:30');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('140');
});

it('recalculates the kcal when the duration is stepped', async () => {
  await openForm();

  await pressButton('Longer');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('143');
});

it('keeps typed kcal when the duration changes', async () => {
  await openForm();
  await enterText('Calories', '500');

  await pressButton('Longer');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('500');
});

it("returns to the formula's kcal on request", async () => {
  await openForm();
  await enterText('Calories', '500');

  await pressButton('Reset to 123 kcal');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('123');
});

it.each(['0', '1441', '12.5', ''])('refuses the duration "%s"', async text => {
  await openForm();
  await enterText('Duration', text);

  await pressButton('Save workout');

  expect(screen.getByText('Enter a whole number from 1 to 1440 min.')).toBeOnTheScreen();
});

it('shows a picked start', async () => {
  await openForm();

  await pickStart('2027-01-07', '18:30');

  expect(screen.getByText('Yesterday, 18:30')).toBeOnTheScreen();
});

it('replaces a start in the future with now', async () => {
  await openForm();

  await pickStart('2027-01-08', '18:30');

  expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
});

it('keeps the form when the save fails', async () => {
  const { database } = await openForm();
  await enterText('Duration', '42');
  await blockWrites(database);

  await pressButton('Save workout');

  expect(screen.getByText(/Couldn't save\. Check/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('42');
});

it('asks before it discards a changed form', async () => {
  await openForm();
  await enterText('Duration', '42');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
