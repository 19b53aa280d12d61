import { expect, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import {
  getVisibleText,
  openApp,
  pressButton,
  setPermissionStatus,
  walkSteps,
} from '../support/phone';

test('first day', async ({ page }) => {
  await openApp(page);
  await expect(getVisibleText(page, 'No meals yet')).toBeVisible();
  await captureState(page, 'today-first-day');

  await walkSteps(page, 2000);
  await expect(getVisibleText(page, '49 kcal')).toBeVisible();
  await captureState(page, 'today-estimated-kcal');
});

for (const [status, title] of [
  ['denied', 'Steps off'],
  ['undetermined', 'Ready to count'],
  ['unavailable', 'No step sensor'],
]) {
  test(`steps ${status}`, async ({ page }) => {
    await openApp(page);
    await setPermissionStatus(page, 'stepSource', status);
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureState(page, `today-steps-${status}`);
  });
}

test('mid-day with Premium, then the goal reached', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', premium: '', now: '2027-01-08T17:41' });
  await expect(getVisibleText(page, '12-day streak')).toBeVisible();
  await captureState(page, 'today-premium');

  await walkSteps(page, 2500);
  await expect(getVisibleText(page, '13-day streak')).toBeVisible();
  await captureState(page, 'today-goal-reached');
});

test('six digits, pounds, over target and free', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', region: 'US', now: '2027-09-29T21:00' });
  await pressButton(page, 'Goals and badges');
  await pressButton(page, /^Calorie target/);
  await page.getByLabel('Calories a day').fill('1600');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await walkSteps(page, 100_000);
  await pressButton(page, 'Nice!');
  await expect(getVisibleText(page, 'Goal reached')).toBeVisible();
  await captureState(page, 'today-over-target');
});
