import { expect, test } from '@playwright/test';
import { getVisibleText, openApp, openTab, pressButton } from './support/phone';
import { swipeLeft } from './support/swipeLeft';

test.use({ hasTouch: true });

test('a meal is deleted by swiping its row', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await openTab(page, 'Food');

  await swipeLeft(page, page.getByRole('button', { name: /^Apple, almonds/ }));
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, '1,064 / 2,000 kcal')).toBeVisible();
});
