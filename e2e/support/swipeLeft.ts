import type { Locator, Page } from '@playwright/test';

/** Needs `hasTouch`. A mouse drag would end in a click, which opens the row. */
export async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = await row.boundingBox();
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
