import { fireEvent, screen } from '@testing-library/react-native';
import { saveMeal } from '../../../services/meals/mealRecords';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { createTestMeal, listStoredItems } from '../../../test-utils/meals';
import { preloadFoodIndex } from '../../../test-utils/preloadFoodIndex';
import {
  enterText,
  openTab,
  pressButton,
  runAndSettle,
  startApp,
} from '../../../test-utils/renderApp';
import { setTimeZone } from '../../../test-utils/timeZone';

let dependencies;

beforeAll(preloadFoodIndex);

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await saveMeal(dependencies, createTestMeal('2027-01-02T08:00', { name: 'Latte', kcal: 135 }));
});

async function openAddMeal(text = '') {
  await startApp(dependencies);
  await pressButton('Add meal');
  await enterText('Search foods', text);
}

it('logs a search result with the typed amount', async () => {
  await openAddMeal('200 g banana');

  await pressButton('Add Banana');

  expect(await listStoredItems(dependencies)).toMatchObject([{ grams: 200, kcal: 178 }]);
});

it('lists a logged food with its last portion among the results', async () => {
  await openAddMeal('latte');

  expect(await screen.findByText('200 g · 135 kcal · logged before')).toBeOnTheScreen();
});

it('removes a recent food that was added by mistake', async () => {
  await openAddMeal();
  await pressButton('Add Latte');

  await pressButton('Remove Latte');

  expect(await listStoredItems(dependencies)).toEqual([]);
});

it('keeps a logged food when the next one goes through Review', async () => {
  await openAddMeal();
  await pressButton('Add Latte');
  await enterText('Search foods', 'banana');

  await pressButton('Banana');
  await pressButton('Save meal');

  expect(await listStoredItems(dependencies)).toMatchObject([
    { name: 'Latte' },
    { name: 'Banana' },
  ]);
});

it('leaves the unmatched part of a list to complete in Review', async () => {
  await openAddMeal('2 eggs, 1 zzqx');

  await pressButton('Review');

  expect(await screen.findByLabelText('Calories of Zzqx')).toHaveDisplayValue('');
});

it('opens Review when the return key is pressed on a list', async () => {
  await openAddMeal('2 eggs, 150 g rice');

  await runAndSettle(() => fireEvent(screen.getByLabelText('Search foods'), 'submitEditing'));

  expect(await screen.findByLabelText('Calories of Egg')).toHaveDisplayValue('143');
});

it('says when the results only resemble the query', async () => {
  await openAddMeal('eel pie');

  expect(await screen.findByText('No match for “eel pie”')).toBeOnTheScreen();
});

it('hides Done while typed text is not logged', async () => {
  await openAddMeal();
  await pressButton('Add Latte');
  await screen.findByRole('button', { name: 'Done' });

  await enterText('Search foods', '450');

  expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
});

it('asks to check a number above the kcal limit', async () => {
  await openAddMeal('5001');

  expect(await screen.findByText('Check amount')).toBeOnTheScreen();
});

it('carries an unknown food into manual entry', async () => {
  await openAddMeal('zzqx');

  await pressButton('Enter manually');

  expect(await screen.findByLabelText('Name of item 1')).toHaveDisplayValue('Zzqx');
});

it('logs once when Log is tapped twice', async () => {
  await openAddMeal('450');
  const button = await screen.findByRole('button', { name: 'Log 450 kcal' });

  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await listStoredItems(dependencies)).toMatchObject([{ kcal: 450 }]);
});

it('keeps the text when the write fails', async () => {
  await openAddMeal('450');
  await blockWrites(dependencies.database);

  await pressButton('Log 450 kcal');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('450');
});

it('logs to the date that the Food tab shows', async () => {
  await startApp(dependencies);
  await openTab('Food');
  await pressButton('Previous');
  await pressButton('Add meal');

  await pressButton('Add Latte');

  expect(await listStoredItems(dependencies, '2027-01-07')).toMatchObject([{ name: 'Latte' }]);
});

it('lists a meal at 07:00 on 5 January in UTC+8 on 5 January', async () => {
  setTimeZone('Asia/Singapore');
  dependencies.clock.setNow('2027-01-05T07:00+08:00');
  await openAddMeal();

  await pressButton('Add Latte');

  expect(await listStoredItems(dependencies, '2027-01-05')).toMatchObject([{ name: 'Latte' }]);
});

it('marks only the recipe in a typed list as an estimate', async () => {
  await openAddMeal('200 g chicken curry, 150 g rice');

  expect(await screen.findByText(/estimate/)).toHaveTextContent('200 g · estimate');
});
