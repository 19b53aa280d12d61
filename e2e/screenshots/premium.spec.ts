import { type Page, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { advanceClock, openApp, pressButton, setOnline } from '../support/phone';

/** Changes the fake store, and returns to the app so that it asks the store again. */
function setBillingState(page: Page, state: object) {
  return page.evaluate(changes => {
    const { appLifecycle, billing } = window.previewPhone.fakes;
    Object.assign(billing.state, changes);
    appLifecycle.setForeground(true);
  }, state);
}

test('paywall before the plans load', async ({ page }) => {
  await openApp(page);
  await setBillingState(page, { isStoreAvailable: false, productsDelayMs: 60_000 });
  await pressButton(page, /^Scan every meal/);
  await captureState(page, 'paywall-loading');

  await advanceClock(page, 60_000);
  await captureState(page, 'paywall-store-unavailable');
});

test('paywall plans and purchase outcomes', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Coach');
  await captureState(page, 'paywall-plans');

  await pressButton(page, 'Restore purchases');
  await captureState(page, 'paywall-nothing-to-restore');

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  for (const purchaseOutcome of ['failed', 'pending', 'purchased']) {
    await setBillingState(page, { purchaseOutcome });
    await pressButton(page, /^Subscribe/);
    await captureState(page, `paywall-${purchaseOutcome}`);
  }
});

test('paywall after the free scans', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    window.previewPhone.fakes.database.execute("REPLACE INTO analysis_usage VALUES ('2027-01', 3)"),
  );
  await pressButton(page, 'Add meal');
  await page.getByText('No free scans left', { exact: true }).waitFor();
  await pressButton(page, /^Gallery/);
  await captureState(page, 'paywall-scans');
});

test('premium settings', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Premium/);
  await captureState(page, 'premium-free');

  await setBillingState(page, { activePlan: 'yearly' });
  await captureState(page, 'premium-active');

  await setBillingState(page, { activePlan: 'monthly', willRenew: false });
  await pressButton(page, 'Restore purchases');
  await captureState(page, 'premium-ending');
});

test('priority support', async ({ page }) => {
  await openApp(page, { premium: '' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Contact support');
  await page.getByLabel('Your email').fill('alexandria.montgomery-smith@mail.example.com');
  await page.getByLabel('Message', { exact: true }).fill("My widget shows yesterday's steps.");
  await captureState(page, 'support-priority');

  await setOnline(page, false);
  await pressButton(page, 'Send message');
  await captureState(page, 'support-failed');

  await setOnline(page, true);
  await pressButton(page, 'Send message');
  await captureState(page, 'support-sent');
});

test('support with invalid fields', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Contact support');
  await pressButton(page, 'Send message');
  await captureState(page, 'support-invalid');
});
