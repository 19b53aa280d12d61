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

test('reminder settings', async ({ page }) => {
  await openSetting(page, /^Reminders/);
  await captureState(page, 'reminders-default');

  await page.getByRole('switch', { name: 'Inactivity nudges' }).click();
  await captureState(page, 'reminders-off');
});

test('weekday nudges and a weigh-in time on a 12-hour clock', async ({ page }) => {
  await openSetting(page, /^Reminders/, { region: 'US', now: '2027-01-08T20:30' });
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('switch', { name: 'Weigh-in reminder' }).click();
  await captureState(page, 'reminders-weigh-in');
});

test('reminders without a permission', async ({ page }) => {
  await openSetting(page, /^Reminders/);
  await setPermissionStatus(page, 'notifier', 'undetermined');
  await captureState(page, 'reminders-not-asked');

  await setPermissionStatus(page, 'notifier', 'denied');
  await captureState(page, 'reminders-denied');

  await setPermissionStatus(page, 'notifier', 'granted');
  await setPermissionStatus(page, 'stepSource', 'denied');
  await captureState(page, 'reminders-steps-off');
});

test('widget choices', async ({ page }) => {
  await openSetting(page, /^Widget/, { scenario: 'three-months' });
  await captureState(page, 'widget-steps');

  await page.getByRole('radio', { name: 'Calories' }).click();
  await captureState(page, 'widget-calories');
});

test('widget on the first day and with a six-digit count', async ({ page }) => {
  await page.addLocatorHandler(
    page.getByRole('button', { name: 'Nice!' }),
    button => button.click(),
    {
      noWaitAfter: true,
    },
  );
  await openSetting(page, /^Widget/);
  await captureState(page, 'widget-first-day');

  await walkSteps(page, 104_250);
  await expect(getVisibleText(page, '186%')).toBeVisible();
  await page.getByRole('radio', { name: 'Calories' }).click();
  await captureState(page, 'widget-six-digits');
});
