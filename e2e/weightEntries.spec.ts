import { expect, test } from '@playwright/test';
import { openApp } from './support/phone';
import { openWeight } from './support/weight';

test('scrolling loads the entries back to the first one', async ({ page }) => {
  await openApp(page, { scenario: 'three-months' });
  await openWeight(page);
  await page.getByRole('button', { name: /^Yesterday/ }).hover();
  const firstEntry = page.getByRole('button', { name: /^Oct 9, 2026/ });

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(firstEntry).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [0] });
});
