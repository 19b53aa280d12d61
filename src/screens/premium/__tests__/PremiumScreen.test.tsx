import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, restartApp, startApp } from '../../../test-utils/renderApp';

async function openPremium(billingState = {}) {
  const dependencies = await createTestDependencies();
  Object.assign(dependencies.billing.state, billingState);
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Premium');
  return dependencies;
}

it("shows the plan's renewal date", async () => {
  await openPremium({ activePlan: 'monthly' });

  expect(screen.getByText('Feb 8, 2027')).toBeOnTheScreen();
});

it('says that a cancelled plan ends', async () => {
  await openPremium({ activePlan: 'monthly', willRenew: false });

  expect(screen.getByText('Ends')).toBeOnTheScreen();
});

it("opens the store's subscription settings", async () => {
  const { billing } = await openPremium({ activePlan: 'yearly' });

  await pressButton('Manage subscription');

  expect(billing.subscriptionSettingsOpenCount).toBe(1);
});

it('shows a restored plan', async () => {
  await openPremium({ restorablePlan: 'yearly' });

  await pressButton('Restore purchases');

  expect(screen.getByText('Yearly')).toBeOnTheScreen();
});

it('no longer says "Nothing to restore" after a purchase', async () => {
  await openPremium();
  await pressButton('Restore purchases');

  await pressButton('See plans');
  await pressButton('Subscribe for $29.99 a year');

  await screen.findByRole('button', { name: 'Manage subscription' });
  expect(screen.queryByText(/^Nothing to restore/)).not.toBeOnTheScreen();
});

it('says when a restore cannot reach the store', async () => {
  await openPremium({ isStoreAvailable: false });

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't reach the store/);
});

it('keeps the plan after a restart without the store', async () => {
  const dependencies = await openPremium({ activePlan: 'yearly' });
  dependencies.billing.state.isStoreAvailable = false;

  await restartApp(dependencies);
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Premium' })).toHaveTextContent(/Yearly/);
});
