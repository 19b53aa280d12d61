import { screen } from '@testing-library/react-native';
import { blockWrites } from '../../../test-utils/blockWrites';
import { enterText, pressButton, pressElement } from '../../../test-utils/renderApp';
import { openWeight, startWithWeights } from './openWeight';

async function logWeight(text) {
  await pressButton('Log weight');
  await enterText('Your weight', text);
  await pressButton('Save');
}

async function pickDate(date) {
  await pressButton('Date');
  await enterText('Picked date', date);
  await pressButton('Done');
}

it('logs a changed weight in three presses from Today', async () => {
  await startWithWeights({ '2027-01-01': 75.4 });

  await pressButton('Log weight');
  await pressButton('Decrease by 0.1');
  await pressButton('Save');

  expect(await screen.findByText('↓ 0.1 kg in 7 days')).toBeOnTheScreen();
});

it('shows 211 lb as 211.0 lb after a switch to kilograms and back', async () => {
  await startWithWeights({}, { weightUnit: 'lb' });
  await logWeight('211');

  await pressButton('Settings');
  await pressButton('Units');
  await pressElement('radio', 'Kilograms');
  await pressElement('radio', 'Pounds');
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByText('211.0 lb')).toBeOnTheScreen();
});

it("names the valid range in the user's unit", async () => {
  await startWithWeights({}, { weightUnit: 'lb' });

  await logWeight('44');

  expect(screen.getByText('Enter a number from 44.1 to 881.8 lb.')).toBeOnTheScreen();
});

it('refuses a future date', async () => {
  await startWithWeights({ '2027-01-07': 75.4 });
  await pressButton('Log weight');

  await pickDate('2027-01-09');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
});

it('keeps the stored weight when the replacement is declined', async () => {
  await startWithWeights({ '2027-01-08': 75.4 });
  await logWeight('75.1');

  await pressButton('Keep 75.4 kg');

  expect(screen.getByRole('button', { name: 'Weight' })).toHaveTextContent(/75\.4 kg/);
});

it('asks before it moves an entry onto a used date', async () => {
  await openWeight({ '2027-01-05': 76, '2027-01-07': 75.4 });
  await pressButton('Yesterday');

  await pickDate('2027-01-05');
  await pressButton('Save');

  expect(await screen.findByText('Replace the weight for Jan 5?')).toBeOnTheScreen();
});

it('saves the typed weight on a second try after a failed write', async () => {
  const { database } = await startWithWeights({});
  const allowWrites = await blockWrites(database);
  await logWeight('82,5');
  await screen.findByText(/^Couldn't save\./);

  await allowWrites();
  await pressButton('Save');

  expect(await screen.findByText('82.5 kg')).toBeOnTheScreen();
});

it('keeps the typed weight when the user declines to discard it', async () => {
  await startWithWeights({});
  await pressButton('Log weight');
  await enterText('Your weight', '82,5');

  await pressButton('Dismiss');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('82,5');
});
