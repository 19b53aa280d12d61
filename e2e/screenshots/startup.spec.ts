import { expect, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getVisibleText, openApp, pressButton } from '../support/phone';

test('launch screen', async ({ page }) => {
  await openApp(page, { fault: 'slow-start' });
  await expect(page.getByLabel('Opening Stepmint')).toBeVisible();
  await captureState(page, 'startup-launch');
});

for (const fault of ['database', 'render']) {
  test(`${fault} failure`, async ({ page }) => {
    await openApp(page, { fault });
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState(page, `startup-${fault}-failure`);
  });
}

test('onboarding', async ({ page }) => {
  await openApp(page, { scenario: 'new-user', region: 'US' });
  await expect(getVisibleText(page, 'Just start walking')).toBeVisible();
  await captureState(page, 'onboarding-1-privacy');

  await pressButton(page, 'Get started');
  await captureState(page, 'onboarding-2-permissions');

  await pressButton(page, 'Allow and continue');
  await captureState(page, 'onboarding-3-profile');

  await page.getByLabel('Current weight').fill('2');
  await pressButton(page, 'Start walking');
  await captureState(page, 'onboarding-4-invalid-field');
});
