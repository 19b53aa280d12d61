import { expect, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { logPhotoMeal, takeMealPhoto } from '../support/mealPhotos';
import {
  advanceClock,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setOnline,
} from '../support/phone';

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).last()).toBeVisible();
  await expect(getVisibleText(page, /^Photo saved/)).toBeHidden();
  await captureState(page, name);
}

function configureAnalysis(page, settings) {
  return page.evaluate(values => {
    Object.assign(window.previewPhone.fakes.api.analysis, values);
  }, settings);
}

function enterSearchText(page, text) {
  return page.getByRole('textbox', { name: 'Search foods' }).fill(text);
}

test('Food without meals', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Food');
  await captureWithText(page, 'Nothing logged yet', 'food-empty');

  await pressButton(page, 'Previous');
  await captureWithText(page, 'No meals on this day', 'food-past-date-empty');
});

test('Food with meals', async ({ page }) => {
  await openApp(page, { scenario: 'one-month', region: 'US' });
  await openTab(page, 'Food');
  await captureWithText(page, 'Log again', 'food-today');

  await pressButton(page, 'Previous');
  await captureWithText(page, 'Yesterday', 'food-past-date');

  await pressButton(page, /^Spaghetti bolognese/);
  await captureWithText(page, 'Edit meal', 'meal-edit');

  await pressButton(page, 'Edit macros');
  await captureWithText(page, 'Edit meal', 'meal-edit-macros');

  await pressButton(page, 'Add item');
  await captureWithText(page, 'Recent', 'meal-add-item');

  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Delete meal');
  await captureWithText(page, 'Undo', 'food-undo');
});

test('photos that wait', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await logPhotoMeal(page);
  await logPhotoMeal(page);
  await setOnline(page, false);
  await takeMealPhoto(page);
  await captureWithText(page, 'pending analysis', 'food-pending');

  await pressButton(page, /pending analysis/);
  await captureWithText(page, 'Waiting for a connection', 'meal-photo-offline');

  await pressButton(page, 'Back');
  await takeMealPhoto(page);
  await expect(getVisibleText(page, 'pending analysis')).toHaveCount(2);
  await setOnline(page, true);
  await captureWithText(page, 'No free scans left', 'food-over-allowance');

  await pressButton(page, /No free scans left/);
  await captureWithText(page, 'Analyse with Premium', 'meal-photo-over-allowance');
});

test('a photo is analysed and reviewed', async ({ page }) => {
  await openApp(page);
  await configureAnalysis(page, { delayMs: 60_000 });
  await takeMealPhoto(page);
  await captureWithText(page, 'Looking at your meal…', 'meal-analysing');

  await advanceClock(page, 60_000);
  await captureWithText(page, 'AI estimate', 'meal-review');
});

test('a photo is unreadable', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await configureAnalysis(page, { outcome: 'noFood' });
  await openTab(page, 'Food');
  await takeMealPhoto(page);
  await captureWithText(page, 'Retry', 'meal-photo-failed');

  await pressButton(page, 'Close');
  await captureWithText(page, 'Log again', 'food-failed-row');
});

test('Add meal on the first day', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add meal');
  await captureWithText(page, 'Just the calories', 'add-meal-no-recents');

  await page.evaluate(() => {
    window.previewPhone.photoPicker.isCameraAllowed = false;
  });
  await pressButton(page, /^Take a photo/);
  await captureWithText(page, 'Camera access is off', 'add-meal-camera-denied');

  await pressButton(page, 'Manual entry');
  await captureWithText(page, 'Save meal', 'meal-manual');

  await page.getByLabel('Name of item 1').fill('Birthday cake');
  await page.getByLabel('Calories of Birthday cake').fill('6000');
  await pressButton(page, 'Save meal');
  await captureWithText(page, /^Enter a whole number/, 'meal-invalid');

  await page.getByLabel('Calories of Birthday cake').fill('410');
  await page.getByLabel('Protein in Birthday cake').fill('4,5');
  await page.getByLabel('Carbs in Birthday cake').fill('58');
  await page.getByLabel('Fat in Birthday cake').fill('18');
  await captureWithText(page, '1,590 kcal left', 'meal-manual-macros');
});

test('Add meal by typing', async ({ page }) => {
  await openApp(page, { scenario: 'one-month', premium: '' });
  await pressButton(page, 'Add meal');
  await pressButton(page, 'Add Apple');
  await captureWithText(page, '95 kcal logged', 'add-meal-recents');

  for (const [text, expectedText, name] of [
    ['chiken', 'Results', 'results'],
    ['beef chuck', /^Beef chuck/, 'long-names'],
    ['curry', 'Chicken curry', 'recipes'],
    ['eel pie', 'Similar foods', 'similar-foods'],
    ['zzqx', 'No foods found', 'no-results'],
    ['2 eggs, 150 g rice and a latte', 'Review', 'typed-list'],
    ['2 eggs, 1 zzqx', 'Add calories', 'typed-list-incomplete'],
    ['450', 'Log 450 kcal', 'calories'],
  ]) {
    await enterSearchText(page, text);
    await captureWithText(page, expectedText, `add-meal-${name}`);
  }
});

test('Review of a long name', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add meal');
  await enterSearchText(page, 'beef chuck under blade center steak');
  await getVisibleText(page, /^Beef chuck under blade/)
    .first()
    .click();
  await captureWithText(page, 'Save meal', 'meal-review-long-name');
});
