import { expect, test } from '@playwright/test';
import { exportFile, pickFile } from './support/dataFiles';
import { getVisibleText, openApp, pressButton, restartApp } from './support/phone';

test('a backup moves the records to a new phone during onboarding', async ({ page }) => {
  await openApp(page, { scenario: 'three-months' });
  const streakText = await getVisibleText(page, /^\d+-day streak$/).innerText();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export');
  const file = await exportFile(page);

  await openApp(page, { scenario: 'new-user', phone: 'second' });
  await pressButton(page, 'Import a backup');
  await pickFile(page, /^Stepmint backup/, file);
  await pressButton(page, 'Import backup');
  await getVisibleText(page, 'Backup imported').waitFor();
  await restartApp(page);

  await expect(getVisibleText(page, streakText)).toBeVisible();
});
