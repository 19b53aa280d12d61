import type { Page } from '@playwright/test';
import { pressButton } from './phone';

/** Starts on Today or on the Food tab. */
export async function takeMealPhoto(page: Page) {
  await pressButton(page, 'Add meal');
  await pressButton(page, /^Take a photo/);
}

export async function logPhotoMeal(page: Page) {
  await takeMealPhoto(page);
  await pressButton(page, 'Save meal');
}
