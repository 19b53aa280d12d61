import { screen } from '@testing-library/react-native';
import { upsertWeightEntries } from '../../../db/weightEntries';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import {
  openTab,
  pressButton,
  pressElement,
  runAndSettle,
  startApp,
} from '../../../test-utils/renderApp';
import { seedSteps } from '../../../test-utils/seedSteps';

const TWO_WEEKS = {
  '2026-12-28': 8000,
  '2026-12-29': 8000,
  '2027-01-04': 13_000,
  '2027-01-05': 7000,
};

async function openHistory(stepCountByDate = {}) {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, stepCountByDate);
  await startApp(dependencies);
  await openTab('History');
  return dependencies;
}

function grantPremium({ billing }) {
  return runAndSettle(() => billing.setActivePlan('monthly'));
}

it("gives screen readers a summary of the week's chart", async () => {
  await openHistory(TWO_WEEKS);

  const name = 'Steps, Jan 4 – 10: 20,000 steps in total. Highest: Mon, Jan 4, 13,000 steps.';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it("shows the week's distance and goal days", async () => {
  await openHistory(TWO_WEEKS);

  expect(await screen.findByText('14.0 km · goal met on 1 day')).toBeOnTheScreen();
});

it('compares the week with last week', async () => {
  await openHistory(TWO_WEEKS);

  expect(await screen.findByText('25% vs last week')).toBeOnTheScreen();
});

it('pages back no further than the first record', async () => {
  await openHistory(TWO_WEEKS);

  await pressButton('Previous');

  expect(await screen.findByText('Dec 28 – Jan 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

it('returns from a past week to the current one', async () => {
  await openHistory(TWO_WEEKS);
  await pressButton('Previous');

  await pressButton('Back to this week');

  expect(await screen.findByText('Jan 4 – 10')).toBeOnTheScreen();
});

it('moves to the new week at midnight', async () => {
  const { clock } = await openHistory(TWO_WEEKS);

  await runAndSettle(() => clock.setNow('2027-01-11T00:00'));

  expect(await screen.findByText('Jan 11 – 17')).toBeOnTheScreen();
});

it('replaces the empty state with a chart after the first steps', async () => {
  const { stepSource } = await openHistory();
  await screen.findByText('Your story starts today');

  await runAndSettle(() => stepSource.addSteps(120, '2027-01-08T12:00'));

  expect(await screen.findByText('120 steps')).toBeOnTheScreen();
});

it('has an empty state for a metric without records', async () => {
  await openHistory(TWO_WEEKS);

  await pressElement('radio', 'Eaten');

  expect(await screen.findByText('Log a meal, and your first bars appear here.')).toBeOnTheScreen();
});

it('charts a workout that is added from the empty state', async () => {
  await openHistory();
  await pressElement('radio', 'Burned');

  await pressButton('Add workout');
  await pressButton('Save workout');

  expect(await screen.findByRole('img', { name: /^Burned.*123 kcal in total/ })).toBeOnTheScreen();
});

it('opens the Paywall from the locked insights', async () => {
  await openHistory(TWO_WEEKS);

  await pressButton('Unlock insights');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

it.each([
  ['average', '9,000'],
  ['best streak', 'Dec 28 – 29, 2026'],
  ['requirement of the weekday pattern', 'Appears after 7 days of records'],
])('shows the %s with Premium', async (_, expectedText) => {
  const dependencies = await openHistory(TWO_WEEKS);

  await grantPremium(dependencies);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the weight trend with Premium', async () => {
  const dependencies = await openHistory();
  await upsertWeightEntries(dependencies.database, [
    { id: 'first', date: '2026-10-30', kg: 80 },
    { id: 'latest', date: '2027-01-08', kg: 75 },
  ]);

  await grantPremium(dependencies);

  expect(await screen.findByText('−0.5 kg a week')).toBeOnTheScreen();
});
