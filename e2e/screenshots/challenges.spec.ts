import { expect, type Page, test } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getVisibleText, openApp, pressButton, setOnline } from '../support/phone';

const LONG_NAME = 'The Great Neighbourhood Winter Walkathon';

async function openChallenges(page: Page, parameters = {}) {
  await openApp(page, { scenario: 'three-months', ...parameters });
  await pressButton(page, 'Challenges');
}

/** Adds a challenge of other users to the fake backend, and opens its link. The first two tie. */
function openInvite(page: Page, participantCount: number) {
  return page.evaluate(
    ([name, count]) => {
      const { api, clock, links } = window.previewPhone.fakes;
      const displayNames = ['Maximiliana Featherstonehaugh', 'Bartholomew', 'Noor', 'Chen'];
      const participants = Array.from({ length: count }, (_, index) => ({
        userId: api.backend.addUser({ displayName: displayNames[index % displayNames.length] }).id,
        dailySteps: { '2027-01-06': 99_000, '2027-01-07': 90_000 - Math.max(1, index) * 4321 },
        updatedAtMs: clock.getNowMs(),
      }));
      const range = { startDate: '2026-12-12', endDate: '2027-01-08' };
      const { inviteCode } = api.backend.addChallenge({ name, ...range, participants });
      links.receiveUrl(`stepmint://join/${inviteCode}`);
    },
    [LONG_NAME, participantCount],
  );
}

test('the list and an active challenge', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', premium: '' });
  await getVisibleText(page, /behind the lead$/).scrollIntoViewIfNeeded();
  await captureState(page, 'today-active-challenge');

  await pressButton(page, 'Challenges');
  await expect(getVisibleText(page, 'Family November')).toBeVisible();
  await captureState(page, 'challenges-list');

  await pressButton(page, /^New Year Miles/);
  await captureState(page, 'challenge-active');

  await pressButton(page, /Maya/);
  await expect(getVisibleText(page, 'Best day')).toBeVisible();
  await captureState(page, 'challenge-participant');
  await pressButton(page, 'Dismiss');

  await setOnline(page, false);
  await pressButton(page, 'Challenge options');
  await captureState(page, 'challenge-share-code');
  await pressButton(page, 'Refresh');
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await captureState(page, 'challenge-stale');

  await pressButton(page, 'Challenge options');
  await pressButton(page, 'Leave challenge');
  await captureState(page, 'challenge-leave');
});

test('upcoming and final challenges', async ({ page }) => {
  await openChallenges(page);
  await pressButton(page, /^Office February/);
  await expect(getVisibleText(page, 'Organiser')).toBeVisible();
  await captureState(page, 'challenge-upcoming');

  await pressButton(page, 'Back');
  await pressButton(page, /^Family November/);
  await expect(getVisibleText(page, 'You won!')).toBeVisible();
  await captureState(page, 'challenge-final');
});

test('creating a challenge', async ({ page }) => {
  await openChallenges(page);
  await pressButton(page, 'Create challenge');
  await page.getByLabel('Challenge name').fill('Lunch laps');
  await captureState(page, 'challenge-create');

  await pressButton(page, 'Create and get link');
  await expect(page.getByRole('heading', { name: 'Waiting for friends' })).toBeVisible();
  await captureState(page, 'challenge-waiting');
});

test('an unknown code and a full challenge', async ({ page }) => {
  await openChallenges(page);
  await pressButton(page, 'Enter an invite code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('W4XK9TPB');
  await captureState(page, 'challenge-enter-code');

  await pressButton(page, 'Find challenge');
  await expect(getVisibleText(page, 'Challenge not found')).toBeVisible();
  await captureState(page, 'challenge-not-found');

  await openInvite(page, 20);
  await expect(getVisibleText(page, /This challenge is full/)).toBeVisible();
  await captureState(page, 'challenge-full');
});

test('joining with long names and a tie, then the provisional result', async ({ page }) => {
  await openChallenges(page, { region: 'US' });
  await openInvite(page, 11);
  await expect(getVisibleText(page, LONG_NAME)).toBeVisible();
  await captureState(page, 'challenge-join');

  await pressButton(page, 'Join');
  await pressButton(page, /^1st, Maximiliana/);
  await captureState(page, 'challenge-participant-long-name');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Back');
  await captureState(page, 'challenges-list-long-name');

  await page.evaluate(() => window.previewPhone.fakes.clock.setNow('2027-01-09T08:00'));
  await pressButton(page, new RegExp(LONG_NAME));
  await expect(getVisibleText(page, /^Provisional result/)).toBeVisible();
  await captureState(page, 'challenge-provisional');
});
