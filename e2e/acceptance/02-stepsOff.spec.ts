import { expect, test } from '@playwright/test';
import { openApp, restartApp, setPermissionStatus } from '../support/phone';

test('Today shows "Steps off" with a Settings button when motion is denied', async ({ page }) => {
  await openApp(page);
  await setPermissionStatus(page, 'stepSource', 'denied');

  await restartApp(page);

  await expect(page.getByText('Steps off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
