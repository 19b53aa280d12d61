import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/phone';

/** What the number pad leaves of a 320 × 568 screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 352 };

async function dragWeightSheet(page, distance) {
  const heading = page.getByRole('heading', { name: 'Log weight' });
  await heading.hover();
  const { x, y, width } = await heading.boundingBox();
  const handle = { x: x + width / 2, y: y - 14 };
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(handle.x, handle.y + distance, { steps: 10 });
  await page.mouse.up();
}

test('a downward drag closes a sheet', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log weight');

  await dragWeightSheet(page, 150);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a downward drag asks before it discards a typed value', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log weight');
  await page.getByRole('textbox').fill('80');

  await dragWeightSheet(page, 150);

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test("a sheet's Save button stays above the keyboard", async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await pressButton(page, 'Goals and badges');
  await pressButton(page, /^Calorie target/);

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
