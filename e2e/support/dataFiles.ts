import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './phone';

/** On the Export screen, returns the file that the share sheet receives. */
export async function exportFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export my data'),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function pickFile(
  page: Page,
  buttonName: RegExp,
  file: { name: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}
