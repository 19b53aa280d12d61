import { expect, test } from '@playwright/test';
import { getVisibleText, openApp, openTab, pressButton } from './support/phone';

test('a meal is deleted by swiping its row', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await openTab(page, 'Food');
  const { x, y, width, height } = await page
    .getByRole('button', { name: /^Apple, Almonds/ })
    .boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, '1,064 / 2,000 kcal')).toBeVisible();
});
