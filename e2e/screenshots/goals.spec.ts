import { expect, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getVisibleText, openApp, pressButton, walkSteps } from '../support/phone';

test('goals, editors and a locked badge', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', now: '2027-01-08T17:41' });
  await pressButton(page, 'Goals and badges');
  await captureState(page, 'goals');

  for (const [buttonName, stateName] of [
    [/^Daily steps/, 'goals-step-editor'],
    [/^Weekly steps/, 'goals-weekly-editor'],
    [/^Calorie target/, 'goals-calorie-editor'],
    [/^100k week/, 'goals-locked-badge'],
  ]) {
    await pressButton(page, buttonName);
    await captureState(page, stateName);
    await pressButton(page, 'Dismiss');
  }
});

test('first day and celebration', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Goals and badges');
  await captureState(page, 'goals-first-day');

  await walkSteps(page, 8000);
  await expect(getVisibleText(page, 'New badge')).toBeVisible();
  await captureState(page, 'goals-celebration');
});
