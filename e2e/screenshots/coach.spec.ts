import { type Page, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { advanceClock, openApp, pressButton, setOnline } from '../support/phone';

async function askQuestion(page: Page) {
  await page
    .getByLabel('Ask your coach')
    .fill('My weight went up yesterday. Am I doing something wrong?');
  await pressButton(page, 'Send');
}

function waitForReply(page: Page) {
  return page.getByRole('button', { name: 'Report this reply' }).waitFor();
}

test('coach consent and chat', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', premium: '' });
  await pressButton(page, 'Coach');
  await page.getByRole('button', { name: /^A meal under/ }).waitFor();
  await captureState(page, 'coach-empty');

  await page.getByRole('switch').click();
  await page.getByRole('table').waitFor();
  await captureState(page, 'coach-consent');

  await pressButton(page, 'Share summary');
  await askQuestion(page);
  await waitForReply(page);
  await captureState(page, 'coach-chat');

  await pressButton(page, 'Report this reply');
  await captureState(page, 'coach-report');
});

test('coach waiting, failed, offline and locked', async ({ page }) => {
  await openApp(page, { premium: '' });
  await pressButton(page, 'Coach');
  await pressButton(page, 'How can I walk more?');
  await waitForReply(page);
  await page.evaluate(() => {
    const { coach } = window.previewPhone.fakes.api;
    coach.delayMs = 60_000;
    coach.failureCode = 'model_failed';
  });
  await askQuestion(page);
  await captureState(page, 'coach-waiting');

  await advanceClock(page, 60_000);
  await captureState(page, 'coach-failed');

  await setOnline(page, false);
  await captureState(page, 'coach-offline');

  await page.evaluate(() => window.previewPhone.fakes.billing.setActivePlan(null));
  await captureState(page, 'coach-locked');
});

test('coach summary in pounds, and a question over the limit', async ({ page }) => {
  await openApp(page, { scenario: 'one-month', region: 'US', premium: '' });
  await pressButton(page, 'Coach');
  await page.getByRole('switch').click();
  await pressButton(page, 'Share summary');
  await pressButton(page, /See exactly what is sent/);
  await page.getByRole('table').waitFor();
  await captureState(page, 'coach-summary-pounds');

  await pressButton(page, 'Done');
  await page.getByLabel('Ask your coach').fill('How can I walk more? '.repeat(50));
  await captureState(page, 'coach-too-long');
});
