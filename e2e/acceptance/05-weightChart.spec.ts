import { expect, test } from '@playwright/test';
import { openApp, pressButton } from '../support/phone';
import { logWeight, openWeight, selectWeightPeriod, waitForWeight } from '../support/weight';

test('Month shows three points and the target line for entries on three dates', async ({
  page,
}) => {
  await openApp(page);
  await openWeight(page);
  await logWeight(page, '80', '2026-12-15');
  await waitForWeight(page, '80.0 kg');
  await logWeight(page, '79.2', '2026-12-28');
  await waitForWeight(page, '79.2 kg');
  await logWeight(page, '78.5');
  await waitForWeight(page, '78.5 kg');
  await pressButton(page, /^Set a target weight/);
  await page.getByLabel('Target weight').fill('75');
  await pressButton(page, 'Save target');
  await selectWeightPeriod(page, 'Week');
  const chart = page.getByRole('img', { name: /^Weight chart/ });
  await expect(chart.locator('circle')).toHaveCount(1);

  await selectWeightPeriod(page, 'Month');

  await expect(chart).toHaveAccessibleName(
    'Weight chart with 3 points, from 80.0 kg to 78.5 kg. Target line at 75.0 kg.',
  );
  await expect(chart.locator('circle')).toHaveCount(3);
  await expect(chart.locator('line[stroke-dasharray]')).toHaveCount(1);
  await expect(chart.getByText('Target')).toBeVisible();
});
