import { expect, test } from '@playwright/test';
import { getVisibleText, openApp, openTab, pressButton } from './support/phone';
import { swipeLeft } from './support/swipeLeft';

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'three-months' });
  await openTab(page, 'Activity');
});

test('a swipe to the left reveals a button that deletes the workout', async ({ page }) => {
  await swipeLeft(page, page.getByRole('button', { name: 'Run Yesterday' }));
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, '2 workouts · 90 min')).toBeVisible();
});

test('scrolling pages back to the oldest week', async ({ page }) => {
  await getVisibleText(page, 'Last week').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getVisibleText(page, 'Oct 5 – 11, 2026')).toBeVisible({ timeout: 500 });
  }).toPass();
});
