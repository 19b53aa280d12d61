import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native-gesture-handler';
import { MINUTE_MS } from '../../../domain/dates';
import { addChallenge, createSignedInDependencies } from '../../../test-utils/challengeFixtures';
import { pressButton, restartApp, runAndSettle, startApp } from '../../../test-utils/renderApp';

const MAYA_STEPS = { '2027-01-04': 4000, '2027-01-06': 1000 };
const MAYA_ROW = '1st, Maya, 5,000 steps';

async function openDetail(stepsByName = { Alex: {}, Maya: MAYA_STEPS }) {
  const dependencies = await createSignedInDependencies();
  const challenge = addChallenge(dependencies, stepsByName);
  await startApp(dependencies);
  await pressButton('New Year Miles');
  await screen.findByRole('button', { name: MAYA_ROW });
  return { ...dependencies, dependencies, challenge };
}

function pullToRefresh() {
  return runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

describe('refreshing', () => {
  it("shows a friend's new total after a pull", async () => {
    const { challenge } = await openDetail();
    challenge.participants[1].dailySteps['2027-01-08'] = 250;

    await pullToRefresh();

    expect(await screen.findByRole('button', { name: '1st, Maya, 5,250 steps' })).toBeOnTheScreen();
  });

  it("uploads the user's new steps with the Refresh action", async () => {
    const { stepSource } = await openDetail();
    await runAndSettle(() => stepSource.addSteps(6000, '2027-01-08T12:00'));

    await pressButton('Challenge options');
    await pressButton('Refresh');

    expect(await screen.findByRole('button', { name: '1st, You, 6,000 steps' })).toBeOnTheScreen();
  });

  it('marks the leaderboard stale while a request is slow', async () => {
    const { api, clock } = await openDetail();
    api.challenges.delayMs = 9000;
    await pullToRefresh();

    await runAndSettle(() => clock.advanceBy(3000));

    expect(await screen.findByText('Not up to date · as of 12:00')).toBeOnTheScreen();
  });

  it('keeps the last leaderboard, marked stale, after an offline restart', async () => {
    const { dependencies, clock, networkStatus } = await openDetail();
    await runAndSettle(() => networkStatus.setOnline(false));
    await runAndSettle(() => clock.advanceBy(20 * MINUTE_MS));

    await restartApp(dependencies);
    await pressButton('New Year Miles');

    expect(await screen.findByText('Offline · as of 12:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: MAYA_ROW })).toBeOnTheScreen();
  });

  it('clears the stale mark when the connection returns', async () => {
    const { networkStatus } = await openDetail();
    await runAndSettle(() => networkStatus.setOnline(false));
    await pullToRefresh();
    await screen.findByText(/as of/);

    await runAndSettle(() => networkStatus.setOnline(true));

    expect(screen.queryByText(/as of/)).not.toBeOnTheScreen();
  });

  it('shows "Challenge not found" after the owner has removed the user', async () => {
    const { challenge } = await openDetail({ Maya: MAYA_STEPS, Alex: {} });
    challenge.participants.pop();

    await pullToRefresh();

    expect(await screen.findByText('Challenge not found')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-11T00:01', /Provisional result/],
    ['2027-01-13T00:01', 'Maya won'],
  ])('at %s shows %s', async (now, expectedText) => {
    const { clock } = await openDetail();

    await runAndSettle(() => clock.setNow(now));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a participant', () => {
  it('has a chart of daily steps', async () => {
    await openDetail();

    await pressButton(MAYA_ROW);

    expect(
      await screen.findByLabelText(
        'Daily steps. Mon, Jan 4: 4,000 steps. Wed, Jan 6: 1,000 steps.',
      ),
    ).toBeOnTheScreen();
  });

  it('has the time of their last upload', async () => {
    await openDetail();

    await pressButton(MAYA_ROW);

    expect(await screen.findByText('1st of 2 · updated 12:00')).toBeOnTheScreen();
  });

  it('can be removed by the owner', async () => {
    await openDetail();
    await pressButton(MAYA_ROW);

    await pressButton('Remove from challenge');
    await pressButton('Remove');

    expect(await screen.findByRole('heading', { name: 'Waiting for friends' })).toBeOnTheScreen();
  });

  it('cannot be removed by another participant', async () => {
    await openDetail({ Maya: MAYA_STEPS, Alex: {} });

    await pressButton(MAYA_ROW);

    expect(screen.queryByText('Remove from challenge')).not.toBeOnTheScreen();
  });

  it('can be reported through Contact support', async () => {
    await openDetail();
    await pressButton(MAYA_ROW);

    await pressButton('Report this name');

    expect(await screen.findByDisplayValue(/report the name "Maya"/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function leaveChallenge() {
    await pressButton('Challenge options');
    await pressButton('Leave challenge');
    await pressButton('Leave');
  }

  it("removes the user's row on the server", async () => {
    const { challenge } = await openDetail();

    await leaveChallenge();

    expect(challenge.participants).toHaveLength(1);
  });

  it('returns to Today, which no longer shows the challenge', async () => {
    await openDetail();

    await leaveChallenge();

    await screen.findByText('No meals yet');
    expect(screen.queryByText('New Year Miles')).not.toBeOnTheScreen();
  });

  it('updates the same challenge lower in the stack', async () => {
    const { links } = await openDetail();
    await runAndSettle(() => links.receiveUrl('stepmint://join/K7M2QX9P'));
    await pressButton('Open challenge');

    await leaveChallenge();

    expect(await screen.findByText("You're no longer in this challenge.")).toBeOnTheScreen();
  });

  it('reports a failed request', async () => {
    const { api } = await openDetail();
    api.challenges.failureCode = 'network';

    await leaveChallenge();

    expect(await screen.findByText(/Couldn't reach Stepmint/)).toBeOnTheScreen();
  });
});
