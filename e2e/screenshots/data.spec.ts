import { expect, type Page, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { exportFile, pickFile } from '../support/dataFiles';
import { getVisibleText, openApp, pressButton, setOnline } from '../support/phone';

const AMBIGUOUS_CSV = `Date,Weight
01/05/2027,168.2
01/06/2027,167.9
03/04/2026,181.5
03/05/2026,181
last Friday,180.6
03/07/2026,forgot to weigh myself on holiday
03/08/2026,1805`;

async function captureText(page: Page, text: string | RegExp, stateName: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureState(page, stateName);
}

function pickCsv(page: Page, text: string) {
  return pickFile(page, /^Weights from another app/, {
    name: 'Measurement-Summary-2017-12-31-to-2027-01-08.csv',
    buffer: Buffer.from(text),
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'three-months', region: 'US' });
  await pressButton(page, 'Settings');
});

test('privacy and calculations', async ({ page }) => {
  await pressButton(page, 'Privacy');
  await captureState(page, 'about-privacy');

  await pressButton(page, 'Back');
  await pressButton(page, 'How the numbers are calculated');
  await captureState(page, 'about-calculations');

  await page.getByRole('heading', { name: 'Food' }).scrollIntoViewIfNeeded();
  await captureState(page, 'about-calculations-food');
});

test('export and the import of a backup', async ({ page }) => {
  await pressButton(page, 'Export');
  await captureText(page, 'Days of steps', 'data-export');

  const file = await exportFile(page);
  await captureText(page, /^Export finished/, 'data-export-done');

  await pressButton(page, 'Back');
  await pressButton(page, 'Import');
  await captureState(page, 'data-import');

  await pickFile(page, /^Stepmint backup/, file);
  await captureText(page, 'Import backup', 'data-import-preview');

  await pressButton(page, 'Choose another file');
  await pickFile(page, /^Stepmint backup/, { ...file, buffer: file.buffer.subarray(0, 500) });
  await captureText(page, "Couldn't import this file", 'data-import-error');
});

test('failed and slow file operations', async ({ page }) => {
  await pressButton(page, 'Export');
  await page.evaluate(() => {
    window.previewPhone.fakes.archiver.createZip = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressButton(page, 'Export my data');
  await captureText(page, /^Couldn't create the export/, 'data-export-error');

  await page.evaluate(() => {
    window.previewPhone.fakes.archiver.createZip = (_source, _path, onProgress) =>
      new Promise(() => onProgress(0.3));
  });
  await pressButton(page, 'Export my data');
  await captureText(page, '65%', 'data-export-progress');

  // The import waits for the unfinished export.
  await pressButton(page, 'Back');
  await pressButton(page, 'Import');
  await pickCsv(page, AMBIGUOUS_CSV);
  await captureText(page, 'Reading your file', 'data-import-reading');
});

test('weight import', async ({ page }) => {
  await pressButton(page, 'Import');
  await pickCsv(page, 'Date,Weight (lb)\nlast week,180\n2027-01-05,18');
  await captureText(page, /^Not a date/, 'data-weights-error');

  await pressButton(page, 'Choose another file');
  await pickCsv(page, AMBIGUOUS_CSV);
  await captureText(page, 'Kilograms or pounds?', 'data-weights-unit');

  await pressButton(page, /^Pounds/);
  await captureText(page, 'Which date is this?', 'data-weights-date-order');

  await pressButton(page, /^Month first/);
  await captureText(page, 'Import 4 weigh-ins', 'data-weights-preview');

  await page.getByRole('radio', { name: 'Skipped (3)' }).click();
  await captureState(page, 'data-weights-skipped');

  await pressButton(page, 'Import 4 weigh-ins');
  await captureText(page, 'Replace 2 weigh-ins?', 'data-weights-replace');
});

test('deletion while offline', async ({ page }) => {
  await setOnline(page, false);
  await pressButton(page, 'Delete all data');
  await captureText(page, 'Days of steps', 'data-delete');

  await pressButton(page, 'Delete all data');
  await captureText(page, 'Delete all data?', 'data-delete-confirmation');

  await pressButton(page, 'Delete everything');
  await captureText(page, /is still pending/, 'data-delete-pending');
});

test('deletion after the session has expired', async ({ page }) => {
  await page.evaluate(() => {
    const { api, appLifecycle } = window.previewPhone.fakes;
    api.backend.state.userIdsByToken = {};
    appLifecycle.setForeground(true);
  });
  await pressButton(page, 'Delete all data');
  await captureText(page, 'Sign in first', 'data-delete-signed-out');

  await pressButton(page, 'Delete all data');
  await captureText(page, /stays on our server/, 'data-delete-signed-out-confirmation');
});
