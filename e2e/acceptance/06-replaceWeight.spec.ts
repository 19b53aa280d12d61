import { expect, test } from '@playwright/test';
import { openApp, pressButton } from '../support/phone';
import { logWeight, openWeight, waitForWeight } from '../support/weight';

test('a second weight for today asks to replace the first, and one entry remains', async ({
  page,
}) => {
  await openApp(page);
  await logWeight(page, '75.4');
  await waitForWeight(page, '75.4 kg');

  await logWeight(page, '75.1');
  await expect(page.getByRole('heading', { name: "Replace today's weight?" })).toBeVisible();
  await pressButton(page, 'Replace');

  await openWeight(page);
  await expect(page.getByRole('button', { name: /kg$/ })).toHaveText(['Today75.1 kg']);
});
