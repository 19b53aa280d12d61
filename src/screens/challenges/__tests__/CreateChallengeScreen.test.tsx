import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../api/apiError';
import { createSignedInDependencies, revokeSessions } from '../../../test-utils/challengeFixtures';
import { enterText, pressButton, pressElement, startApp } from '../../../test-utils/renderApp';
import { submitEmailAndCode } from '../../../test-utils/signInSteps';

async function openNamedForm() {
  const dependencies = await createSignedInDependencies();
  await startApp(dependencies);
  await pressButton('Challenges');
  await pressButton('Create challenge');
  await enterText('Challenge name', 'Lunch laps');
  return dependencies;
}

async function pickDate(fieldName, date) {
  await pressButton(fieldName);
  await enterText('Picked date', date);
  await pressButton('Done');
}

function getCreatedChallenge({ api }) {
  return Object.values(api.backend.state.challengesById)[0];
}

it('keeps a quick duration when the start date moves', async () => {
  const dependencies = await openNamedForm();

  await pressElement('radio', '14 days');
  await pickDate('Starts', '2027-02-01');
  await pressButton('Create and get link');

  expect(getCreatedChallenge(dependencies)).toMatchObject({
    name: 'Lunch laps',
    startDate: '2027-02-01',
    endDate: '2027-02-14',
  });
});

it("shares the new challenge's link", async () => {
  const dependencies = await openNamedForm();
  await pressButton('Create and get link');

  await pressButton('Invite friends');

  expect(dependencies.shareSheet.sharedLinks[0].url).toBe(
    `https://api.stepmint.example/join/${getCreatedChallenge(dependencies).inviteCode}`,
  );
});

it('lists the new challenge as waiting for friends', async () => {
  await openNamedForm();
  await pressButton('Create and get link');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Lunch laps' })).toHaveTextContent(
    /Waiting for friends/,
  );
});

it.each([
  ['Starts', '2027-01-07', 'Choose today or a later day for the start.'],
  ['Ends', '2027-01-07', "The end can't be before the start."],
  ['Ends', '2028-01-08', 'A challenge lasts at most 365 days.'],
])('refuses "%s" on %s', async (fieldName, date, expectedMessage) => {
  await openNamedForm();

  await pickDate(fieldName, date);
  await pressButton('Create and get link');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a failed request', async () => {
  const { api } = await openNamedForm();
  api.challenges.failureCode = 'timeout';

  await pressButton('Create and get link');

  expect(await screen.findByText(/Couldn't reach Stepmint/)).toBeOnTheScreen();
});

it('creates one challenge when a request that timed out is retried', async () => {
  const { api } = await openNamedForm();
  jest.spyOn(api.challenges, 'createChallenge').mockImplementationOnce(async challenge => {
    await api.challenges.createChallenge(challenge);
    throw new ApiError('timeout');
  });
  await pressButton('Create and get link');

  await pressButton('Create and get link');

  expect(Object.values(api.backend.state.challengesById)).toHaveLength(1);
});

it('keeps the typed name through sign-in after a 401', async () => {
  const dependencies = await openNamedForm();
  revokeSessions(dependencies);
  await pressButton('Create and get link');

  await submitEmailAndCode(dependencies);

  expect(await screen.findByLabelText('Challenge name')).toHaveDisplayValue('Lunch laps');
});
