import { expect, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getVisibleText, openApp, openTab, pressButton, walkSteps } from '../support/phone';

test('empty', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Your story starts today')).toBeVisible();
  await captureState(page, 'history-empty');

  await page.getByRole('radio', { name: 'Burned' }).click();
  await expect(getVisibleText(page, 'Nothing burned yet')).toBeVisible();
  await captureState(page, 'history-empty-burned');
});

for (const metric of ['Steps', 'Eaten', 'Burned']) {
  test(`${metric} with Premium`, async ({ page }) => {
    await openApp(page, { scenario: 'three-months', premium: '' });
    await openTab(page, 'History');
    await page.getByRole('radio', { name: metric }).click();

    for (const [period, label] of [
      ['Day', 'Today'],
      ['Week', 'Jan 4 – 10'],
      ['Month', 'January 2027'],
    ]) {
      await page.getByRole('radio', { name: period }).click();
      await expect(page.getByRole('img', { name: `${metric}, ${label}:` })).toBeVisible();
      await captureState(page, `history-${metric}-${period}`.toLowerCase());
    }
  });
}

test('a past month with six digits, miles and locked insights', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', region: 'US' });
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(getVisibleText(page, 'January 2027')).toBeVisible();
  await pressButton(page, 'Previous');
  await expect(getVisibleText(page, 'December 2026')).toBeVisible();
  await captureState(page, 'history-locked');
});

test('too little data for insights', async ({ page }) => {
  await openApp(page, { premium: '' });
  await walkSteps(page, 1200);
  await openTab(page, 'History');
  await expect(getVisibleText(page, '1,200 steps')).toBeVisible();
  await captureState(page, 'history-too-little-data');
});
