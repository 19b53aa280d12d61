import { expect, test } from '@playwright/test';
import { getVisibleText, openApp, pressButton } from '../support/phone';

test('a purchase on the Paywall opens Coach and removes the ads', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Ad · Stepmint')).toBeVisible();
  await pressButton(page, 'Coach');
  await expect(page.getByRole('heading', { name: 'Stepmint Premium' })).toBeVisible();

  await pressButton(page, 'Subscribe for $29.99 a year');

  await expect(page.getByLabel('Ask your coach')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Add meal')).toBeVisible();
  await expect(page.getByText('Ad · Stepmint')).toHaveCount(0);
});
