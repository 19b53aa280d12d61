import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test-utils/renderApp';

it('shows the privacy statement during onboarding', async () => {
  await renderApp({ profile: { isOnboarded: false } });

  await pressButton('Privacy statement');

  expect(await screen.findByRole('heading', { name: 'What our server keeps' })).toBeOnTheScreen();
});

it('credits USDA for the food table', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('How the numbers are calculated');

  expect(await screen.findByText(/^Source: U\.S\. Department of Agriculture/)).toBeOnTheScreen();
});
