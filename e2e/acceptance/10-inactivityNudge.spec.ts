import { expect, type Page, test } from '@playwright/test';
import { MINUTE_MS } from '../../src/domain/dates';
import { advanceClock, getVisibleText, openApp, pressButton, restartApp } from '../support/phone';

function listDeliveredTitles(page: Page) {
  return page.evaluate(() =>
    window.previewPhone.fakes.notifier.getDeliveredNotifications().map(({ title }) => title),
  );
}

async function openReminders(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminders/);
}

test('one nudge arrives after 60 minutes without steps, and no second within 2 hours', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-08T10:00' });
  await openReminders(page);
  await expect(page.getByRole('radio', { name: '1 hour' })).toBeChecked();
  await expect(getVisibleText(page, 'Today, 11:00')).toBeVisible();

  await advanceClock(page, 58 * MINUTE_MS);
  expect(await listDeliveredTitles(page)).toEqual([]);

  await advanceClock(page, 2 * MINUTE_MS);
  await expect(getVisibleText(page, 'Today, 13:00')).toBeVisible();
  expect(await listDeliveredTitles(page)).toEqual(['Time to stretch your legs']);

  await advanceClock(page, 117 * MINUTE_MS);
  await restartApp(page);
  await openReminders(page);
  await expect(getVisibleText(page, 'Today, 13:00')).toBeVisible();
  expect(await listDeliveredTitles(page)).toEqual(['Time to stretch your legs']);
});
