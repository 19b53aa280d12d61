import { expect, test } from '@playwright/test';
import { getVisibleText, openApp, openTab } from '../support/phone';

test('History prompts the user of an empty app to walk or log', async ({ page }) => {
  await openApp(page);

  await openTab(page, 'History');

  await expect(
    getVisibleText(page, 'Take a walk or log a meal, and your first bars appear here.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add meal' })).toBeVisible();
});
