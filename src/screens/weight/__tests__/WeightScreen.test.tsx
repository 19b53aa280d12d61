import { screen } from '@testing-library/react-native';
import { enterText, pressButton, runAndSettle } from '../../../test-utils/renderApp';
import { openWeight, startWithWeights } from './openWeight';

it('shows "No weigh-ins" on Today without entries', async () => {
  await startWithWeights({});

  expect(await screen.findByText('No weigh-ins')).toBeOnTheScreen();
});

it('shows the date of an old weight on Today', async () => {
  await startWithWeights({ '2026-11-01': 76, '2026-11-03': 75.4 });

  expect(await screen.findByText('Nov 3, 2026')).toBeOnTheScreen();
});

it('shows an edited weight in the list', async () => {
  await openWeight({ '2027-01-07': 75.4 });
  await pressButton('Yesterday');

  await enterText('Your weight', '74.5');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '74.5 kg' })).toBeOnTheScreen();
});

it('shows the empty state after the only entry is deleted', async () => {
  await openWeight({ '2027-01-07': 75.4 });
  await pressButton('Yesterday');

  await pressButton('Delete entry');

  expect(await screen.findByText('Start with one weigh-in')).toBeOnTheScreen();
});

it('restores a deleted entry on Undo', async () => {
  await openWeight({ '2027-01-07': 75.4 });
  await pressButton('Yesterday');
  await pressButton('Delete entry');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: '75.4 kg' })).toBeOnTheScreen();
});

it('pages back to an earlier month', async () => {
  await openWeight({ '2026-12-01': 77, '2027-01-07': 75.4 });

  await pressButton('Previous');

  expect(await screen.findByLabelText('Weight chart with 1 point: 77.0 kg.')).toBeOnTheScreen();
});

it('hides the trend from a free user', async () => {
  await openWeight({ '2027-01-07': 80, '2027-01-08': 70 });

  await screen.findByLabelText(/^Weight chart/);

  expect(screen.queryByText(/trend/)).toBeNull();
});

it('shows the trend to a Premium user', async () => {
  const { billing } = await openWeight({ '2027-01-07': 80, '2027-01-08': 70 });

  await runAndSettle(() => billing.setActivePlan('monthly'));

  expect(await screen.findByText('Today · trend 79.0 kg')).toBeOnTheScreen();
});

it('opens the log sheet for a second reminder while the screen is open', async () => {
  const { notifier } = await startWithWeights({ '2027-01-07': 75.4 });
  await runAndSettle(() => notifier.pressNotification('logWeight'));
  await pressButton('Dismiss');

  await runAndSettle(() => notifier.pressNotification('logWeight'));

  expect(await screen.findByLabelText('Your weight')).toHaveDisplayValue('75.4');
});
