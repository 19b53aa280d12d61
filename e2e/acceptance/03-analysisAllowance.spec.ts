import { expect, test } from '@playwright/test';
import { logPhotoMeal, takeMealPhoto } from '../support/mealPhotos';
import { getVisibleText, openApp, pressButton } from '../support/phone';

test('the third analysis succeeds, and the fourth shows the Paywall with manual entry', async ({
  page,
}) => {
  await openApp(page, { api: 'server' });
  await logPhotoMeal(page);
  await logPhotoMeal(page);

  await logPhotoMeal(page);
  await expect(getVisibleText(page, '1,725 / 2,000')).toBeVisible();

  await takeMealPhoto(page);
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();

  await pressButton(page, 'Enter this meal manually');
  await page.getByLabel('Name of item 1').fill('Soup');
  await page.getByLabel('Calories of Soup').fill('200');
  await pressButton(page, 'Save meal');
  await expect(getVisibleText(page, '1,925 / 2,000')).toBeVisible();
});
