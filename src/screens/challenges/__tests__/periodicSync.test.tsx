import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/dates';
import {
  addChallenge,
  createSignedInDependencies,
  listUploads,
} from '../../../test-utils/challengeFixtures';
import { pressButton, renderApp, runAndSettle, startApp } from '../../../test-utils/renderApp';
import { seedSteps } from '../../../test-utils/seedSteps';

async function startWithChallenge({ delayMs = 0 } = {}) {
  const dependencies = await createSignedInDependencies();
  addChallenge(dependencies, { Alex: {}, Maya: { '2027-01-04': 5000 } });
  await seedSteps(dependencies, { '2027-01-05': 3070 });
  dependencies.api.challenges.delayMs = delayMs;
  await startApp(dependencies);
  await screen.findByText('No meals yet');
  return dependencies;
}

it('shows the standing on Today after the upload on open', async () => {
  await startWithChallenge();

  expect(await screen.findByText('2nd of 2 · 1,930 behind the lead')).toBeOnTheScreen();
});

it('uploads again every 30 minutes while the app is open', async () => {
  const dependencies = await startWithChallenge();

  for (const durationMin of [29, 1, 29, 1]) {
    await runAndSettle(() => dependencies.clock.advanceBy(durationMin * MINUTE_MS));
  }

  expect(listUploads(dependencies)).toHaveLength(3);
});

it("marks Today's standing stale after a failed sync", async () => {
  const { api, clock } = await startWithChallenge();
  api.challenges.failureCode = 'timeout';

  await runAndSettle(() => clock.advanceBy(30 * MINUTE_MS));

  expect(await screen.findByText(/Not up to date · as of 12:00/)).toBeOnTheScreen();
});

it("clears Today's stale mark once a leaderboard has refreshed", async () => {
  const { api, clock } = await startWithChallenge();
  api.challenges.failureCode = 'timeout';
  await runAndSettle(() => clock.advanceBy(30 * MINUTE_MS));
  api.challenges.failureCode = null;

  await pressButton('New Year Miles');
  await pressButton('Back');

  expect(await screen.findByText('2nd of 2 · 1,930 behind the lead')).toBeOnTheScreen();
});

it('dates a stale list that was fetched on an earlier day', async () => {
  const { clock, networkStatus } = await startWithChallenge();
  await runAndSettle(() => networkStatus.setOnline(false));
  await runAndSettle(() => clock.setNow('2027-01-09T08:00'));

  await pressButton('Challenges');

  expect(await screen.findByText('Offline · as of Jan 8, 12:00')).toBeOnTheScreen();
});

it('does not upload again in the background', async () => {
  const dependencies = await startWithChallenge();

  await runAndSettle(() => dependencies.appLifecycle.setForeground(false));
  await runAndSettle(() => dependencies.clock.advanceBy(30 * MINUTE_MS));

  expect(listUploads(dependencies)).toHaveLength(1);
});

it('sends no challenge request while signed out', async () => {
  const { api, clock } = await renderApp();

  await runAndSettle(() => clock.advanceBy(30 * MINUTE_MS));

  expect(api.challenges.requests).toEqual([]);
});

it('updates Today while a challenge request is pending', async () => {
  const { stepSource } = await startWithChallenge({ delayMs: MINUTE_MS });

  await runAndSettle(() => stepSource.addSteps(5000, '2027-01-08T12:00'));

  expect(await screen.findByText('3.5 km')).toBeOnTheScreen();
});
