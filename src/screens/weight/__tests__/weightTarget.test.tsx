import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test-utils/renderApp';
import { openWeight } from './openWeight';

const weightTarget = {
  targetKg: 72,
  startKg: 80,
  startEntryDate: '2026-10-01',
  startDate: '2026-10-01',
};

it('shows the progress toward the target', async () => {
  await openWeight({ '2027-01-07': 75.4 }, { weightTarget });

  expect(await screen.findByText('3.4 kg to go · 4.6 kg down so far')).toBeOnTheScreen();
});

it('logs the current weight with the first target of a user without entries', async () => {
  await openWeight({});
  await pressButton('Set a target weight');

  await enterText('Current weight', '62');
  await enterText('Target weight', '68');
  await pressButton('Save target');

  expect(
    await screen.findByLabelText('Weight chart with 1 point: 62.0 kg. Target line at 68.0 kg.'),
  ).toBeOnTheScreen();
});

it('measures from the corrected weight after the starting entry is edited', async () => {
  await openWeight({ '2027-01-07': 57 });
  await pressButton('Set a target weight');
  await enterText('Target weight', '70');
  await pressButton('Save target');

  await pressButton('Yesterday');
  await enterText('Your weight', '75');
  await pressButton('Save');

  expect(await screen.findByText('5.0 kg to go')).toBeOnTheScreen();
});

it('refuses a target that equals the current weight', async () => {
  await openWeight({ '2027-01-07': 75.4 });
  await pressButton('Set a target weight');

  await pressButton('Save target');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That's your current weight/);
});

it('removes the target', async () => {
  await openWeight({ '2027-01-07': 75.4 }, { weightTarget });
  await pressButton('Target 72.0 kg');

  await pressButton('Remove target');

  expect(await screen.findByText('Set a target weight')).toBeOnTheScreen();
});

it('restores a removed target with its progress on Undo', async () => {
  await openWeight({ '2027-01-07': 75.4 }, { weightTarget });
  await pressButton('Target 72.0 kg');
  await pressButton('Remove target');

  await pressButton('Undo');

  expect(await screen.findByText(/4\.6 kg down so far/)).toBeOnTheScreen();
});
