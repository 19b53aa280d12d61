import { expect, test } from '@playwright/test';
import { logBareCalories, logTwoRecentFoods, logTwoSearchedFoods } from './support/loggingFlows';
import { getVisibleText, openApp, restartApp } from './support/phone';

test('two searched foods with their own amounts take 3 actions', async ({ page }) => {
  await openApp(page);

  const actionCount = await logTwoSearchedFoods(page);

  expect(actionCount).toBe(3);
  await expect(getVisibleText(page, '338 / 2,000')).toBeVisible();
});

test('two recent foods take 3 actions', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });

  const actionCount = await logTwoRecentFoods(page);
  await getVisibleText(page, '356 kcal logged').waitFor();
  await restartApp(page);

  expect(actionCount).toBe(3);
  await expect(getVisibleText(page, '1,776 / 2,000')).toBeVisible();
});

test('bare calories take 3 actions', async ({ page }) => {
  await openApp(page);

  const actionCount = await logBareCalories(page);

  expect(actionCount).toBe(3);
  await expect(getVisibleText(page, '450 / 2,000')).toBeVisible();
});
