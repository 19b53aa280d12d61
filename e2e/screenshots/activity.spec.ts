import { expect, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import {
  advanceClock,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setOnline,
} from '../support/phone';

test('empty, then an invalid form', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Activity');
  await expect(getVisibleText(page, 'No workouts yet')).toBeVisible();
  await captureState(page, 'activity-empty');

  await pressButton(page, 'Log your first workout');
  await expect(getVisibleText(page, /estimated 70/)).toBeVisible();
  await captureState(page, 'workout-estimated');

  await page.getByRole('textbox', { name: 'Duration' }).fill('1441');
  await page.getByRole('textbox', { name: 'Distance' }).fill('5k');
  await pressButton(page, 'Save workout');
  await expect(getVisibleText(page, 'Enter a whole number from 1 to 1440 min.')).toBeVisible();
  await captureState(page, 'workout-invalid');
});

test('list, then add', async ({ page }) => {
  await openApp(page, { scenario: 'three-months' });
  await openTab(page, 'Activity');
  await expect(getVisibleText(page, 'Last week')).toBeVisible();
  await captureState(page, 'activity-list');

  await pressButton(page, 'Add workout');
  await page.getByRole('radio', { name: 'Run' }).click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('32');
  await page.getByRole('textbox', { name: 'Distance' }).fill('5.2');
  await page.getByRole('textbox', { name: 'Distance' }).blur();
  await expect(getVisibleText(page, 'Pace 6:09 per km')).toBeVisible();
  await captureState(page, 'workout-add');
});

test('edit in miles, then delete', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', region: 'US' });
  await openTab(page, 'Activity');
  await pressButton(page, /^Cycle Mon/);
  await page.getByRole('textbox', { name: 'Duration' }).fill('1440');
  await page.getByRole('textbox', { name: 'Distance' }).fill('312.45');
  await page.getByRole('textbox', { name: 'Calories' }).fill('12500');
  await page.getByRole('textbox', { name: 'Calories' }).blur();
  await expect(getVisibleText(page, 'Your own number')).toBeVisible();
  await captureState(page, 'workout-edit');

  await pressButton(page, 'Save workout');
  await pressButton(page, /^Strength Wed/);
  await pressButton(page, 'Delete workout');
  await expect(getVisibleText(page, 'Workout deleted')).toBeVisible();
  await captureState(page, 'activity-undo');
});

test.describe('photo', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { premium: '' });
    await pressButton(page, 'Add workout');
    await pressButton(page, /Fill in from a photo/);
  });

  test('offline, then a suggestion', async ({ page }) => {
    await captureState(page, 'workout-photo');

    await setOnline(page, false);
    await pressButton(page, 'Take photo');
    await expect(getVisibleText(page, 'No connection')).toBeVisible();
    await captureState(page, 'workout-photo-offline');

    await setOnline(page, true);
    await pressButton(page, 'Retry');
    await expect(getVisibleText(page, 'Run · 32 min')).toBeVisible();
    await captureState(page, 'workout-photo-suggestion');
  });

  test('analysing, then unreadable', async ({ page }) => {
    await page.evaluate(() => {
      Object.assign(window.previewPhone.fakes.api.analysis, { outcome: 'noFood', delayMs: 20_000 });
    });
    await pressButton(page, 'Take photo');
    await expect(getVisibleText(page, 'Analysing')).toBeVisible();
    await captureState(page, 'workout-photo-analysing');

    await advanceClock(page, 20_000);
    await expect(getVisibleText(page, "Couldn't read this photo")).toBeVisible();
    await captureState(page, 'workout-photo-unreadable');
  });

  test('camera denied', async ({ page }) => {
    await page.evaluate(() => {
      window.previewPhone.photoPicker.isCameraAllowed = false;
    });
    await pressButton(page, 'Take photo');
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await captureState(page, 'workout-photo-denied');
  });
});
