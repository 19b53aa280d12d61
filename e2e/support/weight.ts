import type { Page } from '@playwright/test';
import { getVisibleText, pressButton } from './phone';

export function openWeight(page: Page) {
  return pressButton(page, /^Weight/);
}

export function selectWeightPeriod(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function logWeight(page: Page, weight: string, date?: string) {
  await pressButton(page, 'Log weight');
  await page.getByLabel('Your weight').fill(weight);
  if (date !== undefined) {
    await pressButton(page, /^Date/);
    await page.getByLabel('Picked date').fill(date);
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'Save');
}

/** Until a saved weight is shown, it can still arrive as a field's prefill in the middle of `fill`. */
export function waitForWeight(page: Page, text: string) {
  return getVisibleText(page, text).first().waitFor();
}
