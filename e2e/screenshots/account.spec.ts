import { expect, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getVisibleText, openApp, pressButton, setOnline } from '../support/phone';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Challenges');
  await expect(getVisibleText(page, 'Walk with friends')).toBeVisible();
  await captureState(page, 'sign-in-email');

  await setOnline(page, false);
  await page.getByRole('textbox', { name: 'Email' }).fill('alexandra.richardson@example.com');
  await pressButton(page, 'Email me a code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in-unreachable');

  await setOnline(page, true);
  await pressButton(page, 'Retry');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeVisible();
  await captureState(page, 'sign-in-code');

  await codeField.fill('012345');
  await expect(getVisibleText(page, /wrong or has expired/)).toBeVisible();
  await captureState(page, 'sign-in-wrong-code');

  await codeField.fill(
    await page.evaluate(() => window.previewPhone.fakes.api.backend.state.sentCodes[0].code),
  );
  await page.getByRole('textbox', { name: 'Display name' }).fill('Alex');
  await captureState(page, 'sign-in-display-name');

  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Steps are better together')).toBeVisible();
  await captureState(page, 'challenges-empty');
});

test('account settings', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Account/);
  await expect(getVisibleText(page, 'alex@example.com')).toBeVisible();
  await captureState(page, 'account');

  await pressButton(page, 'Change your name');
  await captureState(page, 'account-name');
  await pressButton(page, 'Save');

  await pressButton(page, 'Delete account');
  await captureState(page, 'account-delete');

  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('heading', { name: 'Not signed in' })).toBeVisible();
  await captureState(page, 'account-signed-out');
});
