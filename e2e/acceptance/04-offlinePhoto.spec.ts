import { expect, test } from '@playwright/test';
import { takeMealPhoto } from '../support/mealPhotos';
import { getVisibleText, openApp, setOnline } from '../support/phone';

test('an offline photo is pending, and reconnecting fills in its kcal and counts it once', async ({
  page,
}) => {
  await openApp(page, { api: 'server' });
  await setOnline(page, false);

  await takeMealPhoto(page);
  await expect(getVisibleText(page, 'pending analysis')).toBeVisible();
  await expect(getVisibleText(page, '3 free scans left this month')).toBeVisible();

  await setOnline(page, true);
  await expect(getVisibleText(page, '575 kcal')).toBeVisible();
  await expect(getVisibleText(page, '2 free scans left this month')).toBeVisible();
});
