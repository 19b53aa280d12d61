import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { pressButton } from './phone';
import { API_URL } from './urls';

export async function getMailedCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${API_URL.origin}/dev/mail`);
  const mails: { to: string; code: string }[] = await response.json();
  return mails.find(mail => mail.to === email).code;
}

/** From the email step, signs in to the real server with a new address, and returns the address. */
export async function signUpOnServer(page: Page, displayName: string): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(await getMailedCode(page, email));

  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await pressButton(page, 'Continue');
  return email;
}
