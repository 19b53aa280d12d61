import { expect, type Page, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getVisibleText, openApp, pressButton } from '../support/phone';
import { logWeight, openWeight, selectWeightPeriod } from '../support/weight';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureState(page, `weight-${name}`);
}

test('empty, first target and one entry', async ({ page }) => {
  await openApp(page);
  await openWeight(page);
  await captureWithText(page, 'Start with one weigh-in', 'empty');

  await pressButton(page, /^Set a target weight/);
  await page.getByLabel('Current weight').fill('62');
  await page.getByLabel('Target weight').fill('68');
  await captureWithText(page, 'Your target', 'first-target');

  await pressButton(page, 'Save target');
  await captureWithText(page, '6.0 kg to go', 'one-entry');
});

test('invalid field, empty period, equal values and a long gap', async ({ page }) => {
  await openApp(page);
  await openWeight(page);
  await logWeight(page, '7', '2024-03-01');
  await captureWithText(page, 'Enter a number from 20 to 400 kg.', 'invalid');

  await page.getByLabel('Your weight').fill('70');
  await pressButton(page, 'Save');
  await captureWithText(page, 'No weigh-ins', 'empty-period');

  await logWeight(page, '70');
  await selectWeightPeriod(page, 'All');
  await captureWithText(page, 'No change since Mar 2024', 'long-gap');
});

test('four segments with Premium', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', premium: '' });
  await openWeight(page);
  for (const [period, label] of [
    ['Day', 'Thu, Jan 7'],
    ['Week', 'Jan 2 – 8'],
    ['Month', 'Dec 10 – Jan 8'],
    ['All', 'Since Oct 9, 2026'],
  ]) {
    await selectWeightPeriod(page, period);
    await captureWithText(page, label, period.toLowerCase());
  }
});

test('log, replace, edit, Undo and the target editor', async ({ page }) => {
  await openApp(page, { scenario: 'one-month' });
  await openWeight(page);
  await pressButton(page, 'Log weight');
  await captureWithText(page, '20 to 400 kg', 'log');

  await pressButton(page, 'Save');
  await logWeight(page, '75.1');
  await captureWithText(page, "Replace today's weight?", 'replace');

  await pressButton(page, 'Replace');
  await pressButton(page, /^Today.*75\.1/);
  await captureWithText(page, 'Edit weight', 'edit');

  await pressButton(page, 'Delete entry');
  await captureWithText(page, 'Undo', 'deleted');

  await pressButton(page, /^Target 72.0 kg/);
  await captureWithText(page, 'Remove target', 'target-editor');
});

test('ten years in pounds, with a selected point', async ({ page }) => {
  await openApp(page, { scenario: 'ten-years', region: 'US', 'no-save': '' });
  await openWeight(page);
  await selectWeightPeriod(page, 'All');
  await expect(getVisibleText(page, /^Since/)).toBeVisible();
  await page.getByRole('img', { name: /^Weight chart/ }).click();
  await captureWithText(page, /, 2022$/, 'ten-years');

  await pressButton(page, 'Log weight');
  await captureWithText(page, '44.1 to 881.8 lb', 'log-pounds');
});
