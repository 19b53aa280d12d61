import { expect, test } from '@playwright/test';
import { advanceClock, getVisibleText, openApp, pressButton, walkSteps } from '../support/phone';

const DAY_MS = 24 * 60 * 60 * 1000;

test('seven consecutive days at a goal of 5,000 earn the dated 7-day streak badge', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Goals and badges');
  await pressButton(page, /^Daily steps/);
  await page.getByLabel('Steps a day').fill('5000');
  await pressButton(page, 'Save');
  await walkSteps(page, 5000);
  await pressButton(page, 'Nice!');

  for (let dayCount = 1; dayCount < 7; dayCount += 1) {
    await expect(getVisibleText(page, `${dayCount} of 7 days`)).toBeVisible();
    await advanceClock(page, DAY_MS);
    await walkSteps(page, 5000);
  }
  await pressButton(page, 'Nice!');

  await expect(page.getByRole('button', { name: '7-day streak Jan 14, 2027' })).toBeVisible();
});
