import { fireEvent, screen } from '@testing-library/react-native';
import { saveMeal } from '../../../services/meals/mealRecords';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { createTestMeal, listStoredItems, seedPendingMeal } from '../../../test-utils/meals';
import { preloadFoodIndex } from '../../../test-utils/preloadFoodIndex';
import {
  enterText,
  openTab,
  pressButton,
  runAndSettle,
  startApp,
} from '../../../test-utils/renderApp';

let dependencies;

beforeAll(preloadFoodIndex);

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('a stored meal', () => {
  beforeEach(async () => {
    await saveMeal(
      dependencies,
      createTestMeal('2027-01-08T08:00', { name: 'Rice', grams: 200, kcal: 300 }),
    );
    await startApp(dependencies);
    await openTab('Food');
    await pressButton('08:00 · 200 g');
  });

  it('is saved with kcal that follow its grams', async () => {
    await enterText('Grams of Rice', '100');

    await pressButton('Save meal');

    expect(await screen.findByText('150 / 2,000 kcal')).toBeOnTheScreen();
  });

  it("counts once in the day's total while it is edited", async () => {
    await enterText('Grams of Rice', '100');

    expect(await screen.findByText('1,850 kcal left')).toBeOnTheScreen();
  });

  it('shows no macros while they are unknown', () => {
    expect(screen.queryByText('Protein')).not.toBeOnTheScreen();
  });

  it('is saved with a corrected macro', async () => {
    await pressButton('Edit macros');
    await enterText('Protein in Rice', '6');

    await pressButton('Save meal');

    expect(await listStoredItems(dependencies)).toMatchObject([{ proteinG: 6 }]);
  });

  it('takes another item from the search', async () => {
    await pressButton('Add item');
    await enterText('Search foods', 'banana');

    await pressButton('Add Banana');

    expect(await screen.findByText('405 kcal')).toBeOnTheScreen();
  });

  it('cannot be saved without an item', async () => {
    await pressButton('Remove Rice');

    await pressButton('Save meal');

    expect(screen.getByText('Add at least one item to save this meal.')).toBeOnTheScreen();
  });

  it('cannot be saved with 5001 kcal', async () => {
    await enterText('Calories of Rice', '5001');

    await pressButton('Save meal');

    expect(screen.getByText('Enter a whole number from 0 to 5000 kcal.')).toBeOnTheScreen();
  });

  it('can be backdated', async () => {
    await pressButton('Today, 08:00');
    await enterText('Picked date', '2027-01-06');
    await pressButton('Done');
    await pressButton('Done');

    await pressButton('Save meal');

    expect(await listStoredItems(dependencies, '2027-01-06')).toMatchObject([{ name: 'Rice' }]);
  });

  it('can be deleted', async () => {
    await pressButton('Delete meal');

    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });
});

describe('a manual entry', () => {
  beforeEach(async () => {
    await startApp(dependencies);
    await pressButton('Add meal');
    await pressButton('Manual entry');
    await enterText('Name of item 1', 'Soup');
    await enterText('Calories of Soup', '200');
  });

  it('is stored with its typed macros', async () => {
    await enterText('Carbs in Soup', '24,5');

    await pressButton('Save meal');

    expect(await listStoredItems(dependencies)).toMatchObject([{ proteinG: null, carbsG: 24.5 }]);
  });

  it('states the range of a macro that is not a number', async () => {
    await enterText('Fat in Soup', '1..2');

    expect(screen.getByText('Enter a number from 0 to 5000 g.')).toBeOnTheScreen();
  });

  it('is stored once when Save is tapped twice', async () => {
    const button = screen.getByRole('button', { name: 'Save meal' });

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await listStoredItems(dependencies)).toMatchObject([{ name: 'Soup', kcal: 200 }]);
  });

  it('stays in the form when the write fails', async () => {
    await blockWrites(dependencies.database);

    await pressButton('Save meal');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories of Soup')).toHaveDisplayValue('200');
  });

  it('is not discarded without a question', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('saves what was typed for a photo whose analysis arrives meanwhile', async () => {
  dependencies.networkStatus.setOnline(false);
  await seedPendingMeal(dependencies);
  await startApp(dependencies);
  await openTab('Food');
  await pressButton('pending analysis');
  await pressButton('Enter manually');
  await enterText('Calories of item 1', '400');

  await runAndSettle(() => dependencies.networkStatus.setOnline(true));
  await pressButton('Save meal');

  expect(await listStoredItems(dependencies)).toMatchObject([{ kcal: 400 }]);
});
