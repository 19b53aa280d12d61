import { expect, type Page, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getServerDateAtNoon } from '../support/getServerDateAtNoon';
import { openApp, pressButton } from '../support/phone';
import { getMailedCode, signUpOnServer } from '../support/signUpOnServer';
import { API_URL } from '../support/urls';

async function capturePage(page: Page, heading: string, stateName: string) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await captureState(page, stateName);
}

for (const [path, heading, stateName] of [
  ['/privacy', 'Privacy', 'page-privacy'],
  ['/terms', 'Terms of use', 'page-terms'],
  ['/join/UNKNOWN1', 'Challenge not found', 'page-invite-not-found'],
]) {
  test(`the page at ${path}`, async ({ page }) => {
    await page.goto(`${API_URL.origin}${path}`);

    await capturePage(page, heading, stateName);
  });
}

test('the page of a shared invite link', async ({ page }) => {
  await openApp(page, { api: 'server', now: getServerDateAtNoon() });
  await pressButton(page, 'Challenges');
  await signUpOnServer(page, 'Maya');
  await pressButton(page, 'Create challenge');
  await page.getByLabel('Challenge name').fill('Neighbourhood Walkathon');
  await pressButton(page, 'Create and get link');
  await pressButton(page, 'Invite friends');

  await page.goto(
    await page.evaluate(() => window.previewPhone.fakes.shareSheet.sharedLinks[0].url),
  );

  await capturePage(page, 'Neighbourhood Walkathon', 'page-invite');
});

test('the account deletion pages', async ({ page }) => {
  const email = 'former.walker@example.com';
  await page.goto(`${API_URL.origin}/delete-account`);
  await capturePage(page, 'Delete your account', 'page-deletion');

  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('123');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'page-deletion-wrong-code');

  await page.getByLabel('6-digit code').fill(await getMailedCode(page, email));
  await pressButton(page, 'Delete my account');
  await capturePage(page, 'Account deleted', 'page-deletion-done');
});
