import { expect, type Page, test } from '@playwright/test';
import { getServerDateAtNoon } from '../support/getServerDateAtNoon';
import { openApp, pressButton, walkSteps } from '../support/phone';
import { signUpOnServer } from '../support/signUpOnServer';

function getLeaderboardRows(page: Page) {
  return page.getByRole('button', { name: /^\d+\w\w, .+ steps$/ });
}

/** The browser has no pull gesture. The Refresh action runs the same handler. */
async function refreshLeaderboard(page: Page) {
  await pressButton(page, 'Challenge options');
  await pressButton(page, 'Refresh');
}

test('a friend joins by link, and both see two participants and updated totals', async ({
  page: alex,
  browser,
}) => {
  const serverParameters = { api: 'server', now: getServerDateAtNoon() };
  await openApp(alex, serverParameters);
  await pressButton(alex, 'Challenges');
  await signUpOnServer(alex, 'Alex');
  await pressButton(alex, 'Create challenge');
  await alex.getByLabel('Challenge name').fill('Lunch laps');
  await pressButton(alex, 'Create and get link');
  await pressButton(alex, 'Invite friends');
  const link = await alex.evaluate(() => window.previewPhone.fakes.shareSheet.sharedLinks[0].url);

  const maya = await browser.newPage();
  await openApp(maya, { ...serverParameters, link });
  await signUpOnServer(maya, 'Maya');
  await pressButton(maya, 'Join');
  await expect(getLeaderboardRows(maya)).toHaveCount(2);

  await walkSteps(alex, 1200);
  await refreshLeaderboard(alex);
  await expect(getLeaderboardRows(alex)).toHaveText([/You1,200$/, /Maya0$/]);

  await walkSteps(maya, 3400);
  await refreshLeaderboard(maya);
  await expect(getLeaderboardRows(maya)).toHaveText([/You3,400$/, /Alex1,200$/]);

  await refreshLeaderboard(alex);
  await expect(getLeaderboardRows(alex)).toHaveText([/Maya3,400$/, /You1,200$/]);
  await maya.close();
});
