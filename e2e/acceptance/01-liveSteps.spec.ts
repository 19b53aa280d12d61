import { expect, test } from '@playwright/test';
import { openApp, pressButton, walkSteps } from '../support/phone';

test('the ring rises by 50 within 5 seconds of walking 50 steps on a fresh install', async ({
  page,
}) => {
  await openApp(page, { scenario: 'new-user' });
  await pressButton(page, 'Get started');
  await pressButton(page, 'Allow and continue');
  await pressButton(page, 'Start walking');
  await expect(page.getByRole('img', { name: '0 of 8,000 steps' })).toBeVisible();

  await walkSteps(page, 50);

  await expect(page.getByRole('img', { name: '50 of 8,000 steps' })).toBeVisible({ timeout: 5000 });
});
