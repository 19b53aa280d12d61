import { screen } from '@testing-library/react-native';
import { incrementAnalysisCount } from '../../../db/analysisUsage';
import { pressButton, pressElement, renderApp, runAndSettle } from '../../../test-utils/renderApp';

const SUBSCRIBE_YEARLY = 'Subscribe for $29.99 a year';

async function openPaywall(billingState = {}) {
  const dependencies = await renderApp();
  Object.assign(dependencies.billing.state, billingState);
  await pressButton('Coach');
  return dependencies;
}

it('names the feature that opened it', async () => {
  await openPaywall();

  expect(screen.getByText('Your personal coach comes with Premium.')).toBeOnTheScreen();
});

it('selects the yearly plan and shows its saving', async () => {
  await openPaywall();

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    'YearlySave 50%$29.99$2.50 a month',
  );
});

it('buys the selected plan', async () => {
  const { billing } = await openPaywall();

  await pressElement('radio', 'Monthly');
  await pressButton('Subscribe for $4.99 a month');

  expect(billing.state.activePlan).toBe('monthly');
});

it('continues to the feature after a purchase', async () => {
  await openPaywall();

  await pressButton(SUBSCRIBE_YEARLY);

  expect(await screen.findByRole('heading', { name: 'Coach' })).toBeOnTheScreen();
});

it('continues to the feature when a pending purchase is approved', async () => {
  const { billing } = await openPaywall({ purchaseOutcome: 'pending' });
  await pressButton(SUBSCRIBE_YEARLY);

  await runAndSettle(() => billing.setActivePlan('yearly'));

  expect(await screen.findByRole('heading', { name: 'Coach' })).toBeOnTheScreen();
});

it('continues to the feature after a restore', async () => {
  await openPaywall({ restorablePlan: 'monthly' });

  await pressButton('Restore purchases');

  expect(await screen.findByRole('heading', { name: 'Coach' })).toBeOnTheScreen();
});

it('stays on Today when a purchase is approved after it was closed', async () => {
  const { billing } = await openPaywall();
  await pressButton('Close');

  await runAndSettle(() => billing.setActivePlan('yearly'));

  expect(screen.queryByRole('heading', { name: 'Coach' })).toBeNull();
});

it.each([
  ['pending', /^Your purchase is waiting for approval/],
  ['failed', /^The purchase didn't go through/],
])('explains a %s purchase', async (purchaseOutcome, expectedText) => {
  await openPaywall({ purchaseOutcome });

  await pressButton(SUBSCRIBE_YEARLY);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

it('shows no error for a cancelled purchase', async () => {
  await openPaywall({ purchaseOutcome: 'cancelled' });

  await pressButton(SUBSCRIBE_YEARLY);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to restore/);
});

it('loads the plans on Retry after the store was unavailable', async () => {
  const { billing } = await openPaywall({ isStoreAvailable: false });
  await screen.findByText("Couldn't reach the store");
  billing.state.isStoreAvailable = true;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeOnTheScreen();
});

it("opens the server's terms page", async () => {
  const { links } = await openPaywall();

  await pressButton('Terms');

  expect(links.openedUrls).toEqual(['https://api.stepmint.example/terms']);
});

describe('after the free scans are used', () => {
  async function requestFourthScan() {
    const { database } = await renderApp();
    for (let index = 0; index < 3; index += 1) {
      await incrementAnalysisCount(database, '2027-01');
    }
    await pressButton('Add meal');
    await pressButton('Gallery');
  }

  it('names the date on which the allowance resets', async () => {
    await requestFourthScan();

    expect(screen.getByText("You've used your 3 free scans. More on Feb 1.")).toBeOnTheScreen();
  });

  it('opens Review for manual entry', async () => {
    await requestFourthScan();

    await pressButton('Enter this meal manually');

    expect(await screen.findByLabelText('Name of item 1')).toBeOnTheScreen();
  });
});
