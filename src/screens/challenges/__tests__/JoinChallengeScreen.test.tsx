import { screen } from '@testing-library/react-native';
import { addChallenge, createSignedInDependencies } from '../../../test-utils/challengeFixtures';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import {
  enterText,
  pressButton,
  restartApp,
  runAndSettle,
  startApp,
} from '../../../test-utils/renderApp';
import { submitDisplayName, submitEmailAndCode } from '../../../test-utils/signInSteps';

const INVITE_URL = 'https://api.stepmint.example/join/K7M2QX9P';

async function openInvite({ url = INVITE_URL, stepsByName = { Maya: {} }, now } = {}) {
  const dependencies = await createSignedInDependencies({ now });
  const challenge = addChallenge(dependencies, stepsByName);
  await startApp(dependencies);
  await runAndSettle(() => dependencies.links.receiveUrl(url));
  return { dependencies, challenge };
}

it('shows the leaderboard after Join', async () => {
  await openInvite({ stepsByName: { Maya: { '2027-01-04': 900 } } });

  await pressButton('Join');

  expect(await screen.findByRole('button', { name: '2nd, You, 0 steps' })).toBeOnTheScreen();
});

it('keeps a launch link through a restart, onboarding and sign-in', async () => {
  const dependencies = await createTestDependencies({ profile: { isOnboarded: false } });
  addChallenge(dependencies, { Maya: {} });
  dependencies.links.launchUrl = INVITE_URL;
  await startApp(dependencies);
  await screen.findByRole('button', { name: 'Skip' });
  dependencies.links.launchUrl = null;

  await restartApp(dependencies);
  await pressButton('Skip');
  await submitEmailAndCode(dependencies);
  await submitDisplayName('Alex');

  expect(await screen.findByText('A step challenge by Maya')).toBeOnTheScreen();
});

it('does not reopen a closed invite after a restart', async () => {
  const { dependencies } = await openInvite();
  await pressButton('Close');

  await restartApp(dependencies);

  expect(await screen.findByText('No meals yet')).toBeOnTheScreen();
});

it('opens the same link a second time', async () => {
  const { dependencies } = await openInvite();
  await pressButton('Close');

  await runAndSettle(() => dependencies.links.receiveUrl(INVITE_URL));

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

it.each(['k7m2-qx9p', `Join me! ${INVITE_URL}`])('finds the challenge from "%s"', async text => {
  const dependencies = await createSignedInDependencies();
  addChallenge(dependencies, { Maya: {} });
  await startApp(dependencies);
  await pressButton('Challenges');
  await pressButton('Enter an invite code');

  await enterText('Invite code', text);
  await pressButton('Find challenge');

  expect(await screen.findByText('A step challenge by Maya')).toBeOnTheScreen();
});

it.each([
  ['an unknown code', { url: 'stepmint://join/ZZZZZZZZ' }],
  ['a truncated link', { url: 'stepmint://join/K7M2' }],
  ['a challenge that has ended only in this time zone', { now: '2027-01-11T00:30' }],
])('shows "Challenge not found" for %s', async (_, options) => {
  await openInvite(options);

  expect(await screen.findByText('Challenge not found')).toBeOnTheScreen();
});

it('says that the challenge is full when it fills up before Join', async () => {
  const { dependencies, challenge } = await openInvite();
  await screen.findByRole('button', { name: 'Join' });
  while (challenge.participants.length < 20) {
    const { id } = dependencies.api.backend.addUser({ displayName: 'Friend' });
    challenge.participants.push({ userId: id, dailySteps: {}, updatedAtMs: null });
  }

  await pressButton('Join');

  expect(await screen.findByText(/This challenge is full/)).toBeOnTheScreen();
});

it('tells a participant that they have already joined', async () => {
  await openInvite({ stepsByName: { Maya: {}, Alex: {} } });

  expect(await screen.findByText("You're already in this challenge.")).toBeOnTheScreen();
});
