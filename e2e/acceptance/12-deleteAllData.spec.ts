import { expect, test } from '@playwright/test';
import { Pool } from 'pg';
import { getDatabaseUrl } from '../../dev/server/databaseUrl';
import { exportFile, pickFile } from '../support/dataFiles';
import { getServerDateAtNoon } from '../support/getServerDateAtNoon';
import {
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
  walkSteps,
} from '../support/phone';
import { signUpOnServer } from '../support/signUpOnServer';
import { openWeight } from '../support/weight';

const pool = new Pool({ connectionString: getDatabaseUrl() });

test.afterAll(() => pool.end());

async function findParticipant(email: string) {
  const { rows } = await pool.query(
    'SELECT user_id, challenge_id FROM participants JOIN users ON id = user_id WHERE email = $1',
    [email],
  );
  return rows[0];
}

async function countServerRows(participant: { user_id: string; challenge_id: string }) {
  const { rows } = await pool.query(
    `SELECT (SELECT count(*) FROM users WHERE id = $1)::int AS users,
            (SELECT count(*) FROM sessions WHERE user_id = $1)::int AS sessions,
            (SELECT count(*) FROM participants WHERE user_id = $1)::int AS participants,
            (SELECT count(*) FROM challenges WHERE id = $2)::int AS challenges`,
    [participant.user_id, participant.challenge_id],
  );
  return rows[0];
}

test("Delete all data empties every list and removes the user's challenge rows", async ({
  page,
}) => {
  // A scenario with records uses the fake API, so a backup brings them to the server's phone.
  const now = getServerDateAtNoon();
  await openApp(page, { scenario: 'one-month', now });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export');
  const backupFile = await exportFile(page);
  await openApp(page, { scenario: 'new-user', now, api: 'server', phone: 'second' });
  await pressButton(page, 'Import a backup');
  await pickFile(page, /^Stepmint backup/, backupFile);
  await pressButton(page, 'Import backup');
  await expect(getVisibleText(page, /^\d+-day streak$/)).toBeVisible();
  await pressButton(page, 'Challenges');
  const email = await signUpOnServer(page, 'Alex');
  await pressButton(page, 'Create challenge');
  await page.getByLabel('Challenge name').fill('Lunch laps');
  await pressButton(page, 'Create and get link');
  await page.getByRole('button', { name: 'Invite friends' }).waitFor();
  const participant = await findParticipant(email);
  expect(await countServerRows(participant)).toEqual({
    users: 1,
    sessions: 1,
    participants: 1,
    challenges: 1,
  });
  await walkSteps(page, 50);
  await restartApp(page);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await getVisibleText(page, 'Erase everything').waitFor();
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Skip');

  await expect
    .poll(() => countServerRows(participant))
    .toEqual({ users: 0, sessions: 0, participants: 0, challenges: 0 });
  await expect(page.getByRole('img', { name: /^0 of 8,000 steps/ })).toBeVisible();
  await pressButton(page, 'Challenges');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await pressButton(page, 'Back');
  await openWeight(page);
  await expect(getVisibleText(page, 'Start with one weigh-in')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Food');
  await expect(getVisibleText(page, 'Nothing logged yet')).toBeVisible();
  await openTab(page, 'Activity');
  await expect(getVisibleText(page, 'No workouts yet')).toBeVisible();
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Your story starts today')).toBeVisible();
});
