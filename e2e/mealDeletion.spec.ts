import { expect, test } from '@playwright/test';
import { getVisibleText, openApp, openTab, pressButton } from './support/phone';

test.use({ hasTouch: true });

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, widthFraction) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width * widthFraction, y: y + height / 2 }],
    });

  await sendTouch('touchStart', 0.9);
  for (const widthFraction of [0.8, 0.7, 0.6, 0.5]) {
    await sendTouch('touchMove', widthFraction);
  }
  await sendTouch('touchEnd', 0.5);
}

test('a meal is deleted by swiping its row', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await openTab(page, 'Food');

  await swipeLeft(page, page.getByRole('button', { name: /^Apple, Almonds/ }));
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, '1,064 / 2,000 kcal')).toBeVisible();
});
