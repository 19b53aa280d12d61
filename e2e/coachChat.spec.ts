import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/phone';

test('the server answers a question that carries the summary', async ({ page }) => {
  await openApp(page, { api: 'server', premium: '' });
  await pressButton(page, 'Coach');
  await page.getByRole('switch').click();
  await pressButton(page, 'Share summary');
  const response = page.waitForResponse('**/v1/coach');

  await pressButton(page, 'Review my week');

  expect((await response).status()).toBe(200);
});

test('scrolling back loads the messages before the latest page', async ({ page }) => {
  await openApp(page, { premium: '' });
  await page.evaluate(() =>
    window.previewPhone.fakes.database.execute(
      `INSERT INTO coach_messages SELECT value, 'assistant', value, key FROM json_each(?)`,
      [JSON.stringify(Array.from({ length: 100 }, (_, index) => `Reply ${index + 1}`))],
    ),
  );
  await pressButton(page, 'Coach');
  await page.getByText('Reply 100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Reply 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});
