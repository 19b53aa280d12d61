import { screen } from '@testing-library/react-native';
import { upsertMeals } from '../../../db/meals';
import { updateProfile } from '../../../services/profile';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { createTestMeal, seedAnalysisCount, seedPendingMeal } from '../../../test-utils/meals';
import { openTab, pressButton, runAndSettle, startApp } from '../../../test-utils/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await upsertMeals(dependencies.database, [
    createTestMeal('2027-01-07T19:00', { name: 'Pizza', kcal: 2100 }),
    createTestMeal('2027-01-08T08:00', { name: 'Toast', kcal: 300 }),
  ]);
});

async function openFood() {
  await startApp(dependencies);
  await openTab('Food');
}

async function deleteBreakfast() {
  await pressButton('08:00 · 200 g');
  await pressButton('Delete meal');
}

it("pages to the previous date's intake", async () => {
  await openFood();

  await pressButton('Previous');

  expect(await screen.findByText('2,100 / 2,000 kcal')).toBeOnTheScreen();
});

it('keeps a past date on its target after the target changes', async () => {
  await updateProfile(dependencies, { kcalTarget: 1600 });
  await openFood();

  await pressButton('Previous');

  expect(await screen.findByText('2,100 / 2,000 kcal')).toBeOnTheScreen();
});

it('moves to the new date at midnight', async () => {
  await openFood();

  await runAndSettle(() => dependencies.clock.setNow('2027-01-09T00:00'));

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

it('returns to today after a visit to another tab', async () => {
  await openFood();
  await pressButton('Previous');

  await openTab('Today');
  await openTab('Food');

  expect(await screen.findByText('300 / 2,000 kcal')).toBeOnTheScreen();
});

it('logs a food again with one tap', async () => {
  await openFood();

  await pressButton('Log Toast, 300 kcal');

  expect(await screen.findByText('600 / 2,000 kcal')).toBeOnTheScreen();
});

it('undoes logging a food again', async () => {
  await openFood();
  await pressButton('Log Toast, 300 kcal');

  await pressButton('Undo');

  expect(await screen.findByText('300 / 2,000 kcal')).toBeOnTheScreen();
});

it('undoes a deletion', async () => {
  await openFood();
  await deleteBreakfast();

  await pressButton('Undo');

  expect(await screen.findByText('300 / 2,000 kcal')).toBeOnTheScreen();
});

it('says when a deletion fails', async () => {
  await openFood();
  await blockWrites(dependencies.database);

  await deleteBreakfast();

  expect(await screen.findByText(/Couldn't delete this meal/)).toBeOnTheScreen();
});

it('says on its row that a pending photo had no food', async () => {
  await seedPendingMeal(dependencies);
  dependencies.api.analysis.outcome = 'noFood';

  await openFood();

  expect(await screen.findByText("Couldn't read this photo")).toBeOnTheScreen();
});

it.each(['Enter manually', 'Analyse with Premium'])(
  'offers "%s" for a photo beyond the allowance',
  async name => {
    await seedPendingMeal(dependencies);
    await seedAnalysisCount(dependencies, 3);
    await openFood();

    await pressButton('No free scans left');

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  },
);
