import { expect, type Page, test } from '@playwright/test';
import { openApp } from './support/phone';
import { openWeight } from './support/weight';

test.use({ hasTouch: true });

async function openChart(page: Page) {
  await openApp(page, { scenario: 'one-month' });
  await openWeight(page);
  const chart = page.getByRole('img', { name: /^Weight chart/ });
  await expect(chart.getByText('Target')).toBeVisible();
  return chart;
}

/** Drags a finger by `offset`, from a point inside the chart. */
async function dragOnChart(page: Page, offset: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 200 + (offset.x * step) / 10, y: 340 + (offset.y * step) / 10 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a tap shows the nearest value', async ({ page }) => {
  const chart = await openChart(page);

  await chart.tap({ position: { x: 5, y: 80 } });

  await expect(chart.getByText('Dec 10, 2026')).toBeVisible();
});

test('a second tap hides the value', async ({ page }) => {
  const chart = await openChart(page);
  await chart.tap({ position: { x: 5, y: 80 } });
  await expect(chart.getByText('Dec 10, 2026')).toBeVisible();

  await chart.tap({ position: { x: 5, y: 80 } });

  await expect(chart.getByText('Dec 10, 2026')).toBeHidden();
});

test('a horizontal drag shows the value under the finger', async ({ page }) => {
  const chart = await openChart(page);

  await dragOnChart(page, { x: 130, y: 0 });

  await expect(chart.getByText('Jan 7, 2027')).toBeVisible();
});

test('a vertical drag scrolls the screen', async ({ page }) => {
  await openChart(page);

  await dragOnChart(page, { x: 0, y: -200 });

  await expect(page.getByRole('radio', { name: 'Month' })).not.toBeInViewport();
});
