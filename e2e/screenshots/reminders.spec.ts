import { expect, type Page, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import {
  getVisibleText,
  openApp,
  pressButton,
  setPermissionStatus,
  walkSteps,
} from '../support/phone';

async function openSetting(page: Page, name: RegExp, parameters: Record<string, string> = {}) {
  await openApp(page, parameters);
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureState(page, name);
}

test('reminder settings', async ({ page }) => {
  await openSetting(page, /^Reminders/);
  await captureWithText(page, 'reminders-default', /^Today, 19:4/);

  await page.getByRole('switch', { name: 'Inactivity nudges' }).click();
  await captureWithText(page, 'reminders-off', 'None planned');
});

test('weekday nudges and a weigh-in time on a 12-hour clock', async ({ page }) => {
  await openSetting(page, /^Reminders/, { region: 'US', now: '2027-01-08T20:30' });
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('switch', { name: 'Weigh-in reminder' }).click();
  await captureWithText(page, 'reminders-weigh-in', 'Tomorrow, 7:30 AM');
});

test('reminders without a permission', async ({ page }) => {
  await openSetting(page, /^Reminders/);
  await setPermissionStatus(page, 'notifier', 'undetermined');
  await captureWithText(page, 'reminders-not-asked', 'Turn on notifications');

  await setPermissionStatus(page, 'notifier', 'denied');
  await captureWithText(page, 'reminders-denied', 'Notifications are off');

  await setPermissionStatus(page, 'notifier', 'granted');
  await setPermissionStatus(page, 'stepSource', 'denied');
  await captureWithText(page, 'reminders-steps-off', 'None planned');
});

test('widget choices', async ({ page }) => {
  await openSetting(page, /^Widget/, { scenario: 'three-months' });
  await captureWithText(page, 'widget-steps', 'This week');

  await page.getByRole('radio', { name: 'Calories' }).click();
  await captureWithText(page, 'widget-calories', / \/ 8,000$/);
});

test('widget on the first day and with a six-digit count', async ({ page }) => {
  await openSetting(page, /^Widget/, { 'no-save': '' });
  await captureWithText(page, 'widget-first-day', 'This week');

  await walkSteps(page, 104_250);
  await page.getByRole('radio', { name: 'Calories' }).click();
  await captureWithText(page, 'widget-six-digits', '104,250 / 8,000');
});
