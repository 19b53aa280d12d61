import { screen } from '@testing-library/react-native';
import { getProfile } from '../../../services/profile';
import { enterText, pressButton, renderApp, runAndSettle } from '../../../test-utils/renderApp';

async function openProfile(profile = {}) {
  const dependencies = await renderApp({ profile });
  await pressButton('Settings');
  await pressButton('Profile');
  return dependencies;
}

it('shows a saved height in Settings', async () => {
  await openProfile();

  await enterText('Height', '174');
  await pressButton('Save');

  expect(await screen.findByText('174 cm')).toBeOnTheScreen();
});

it("uses a saved stride for today's distance", async () => {
  const { stepSource } = await openProfile();
  await enterText('Stride', '90');
  await pressButton('Save');
  await pressButton('Back');

  await runAndSettle(() => stepSource.addSteps(5000, '2027-01-08T12:00'));

  expect(await screen.findByText('4.5 km')).toBeOnTheScreen();
});

it('does not round a height that was shown in inches but not edited', async () => {
  const dependencies = await openProfile({ heightCm: 174, lengthUnit: 'in' });

  await enterText('Birth year', '1991');
  await pressButton('Save');

  expect((await getProfile(dependencies)).heightCm).toBe(174);
});

it('shows the half inch of a stored height', async () => {
  await openProfile({ heightCm: 179.07, lengthUnit: 'in' });

  expect(await screen.findByLabelText('Inches')).toHaveDisplayValue('10.5');
});

it('refuses a birth year in the future', async () => {
  await openProfile();

  await enterText('Birth year', '2030');
  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 1907 to 2022.')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await openProfile();
  await enterText('Height', '174');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to Settings after the changes are discarded', async () => {
  await openProfile();
  await enterText('Height', '174');
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
