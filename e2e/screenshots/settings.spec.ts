import { test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { openApp, pressButton } from '../support/phone';

test('settings list, units and profile', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', premium: '' });
  await pressButton(page, 'Settings');
  await captureState(page, 'settings-list');

  await pressButton(page, /^Units/);
  await captureState(page, 'settings-units');

  await pressButton(page, 'Back');
  await pressButton(page, /^Profile/);
  await captureState(page, 'settings-profile');

  await page.getByLabel('Stride').fill('75');
  await pressButton(page, 'Back');
  await captureState(page, 'settings-profile-discard');
});
