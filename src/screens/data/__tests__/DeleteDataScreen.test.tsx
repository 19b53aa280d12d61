import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/dates';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, restartApp, runAndSettle, startApp } from '../../../test-utils/renderApp';

const PENDING_NOTICE = /^Deleting your challenge account is still pending/;

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  const { account, backend } = dependencies.api;
  await account.signInAs(backend.addUser({ email: 'alex@example.com' }));
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete all data');
});

function countAccounts() {
  return Object.keys(dependencies.api.backend.state.usersById).length;
}

async function confirmOffline() {
  await runAndSettle(() => dependencies.networkStatus.setOnline(false));
  await pressButton('Delete everything');
}

async function confirmDuringServerTimeout() {
  dependencies.api.account.failureCode = 'timeout';
  await pressButton('Delete everything');
  await screen.findByText(PENDING_NOTICE);
  dependencies.api.account.failureCode = null;
}

it('opens onboarding', async () => {
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('deletes the account', async () => {
  await pressButton('Delete everything');

  expect(countAccounts()).toBe(0);
});

it('keeps the account on Cancel', async () => {
  await pressButton('Cancel');

  expect(countAccounts()).toBe(1);
});

it('shows a failed deletion', async () => {
  await blockWrites(dependencies.database);

  await pressButton('Delete everything');

  expect(await screen.findByText(/^Couldn't delete everything/)).toBeOnTheScreen();
});

it('signs out at once while offline', async () => {
  await confirmOffline();

  expect(await dependencies.tokenStorage.getToken()).toBeNull();
});

it('says that the server part is pending, also after a restart', async () => {
  await confirmOffline();

  await restartApp(dependencies);

  expect(await screen.findByText(PENDING_NOTICE)).toBeOnTheScreen();
});

it('deletes the account after reconnecting', async () => {
  await confirmOffline();

  await runAndSettle(() => dependencies.networkStatus.setOnline(true));

  expect(countAccounts()).toBe(0);
});

it.each([
  ['a restart', () => restartApp(dependencies)],
  ['a resume', () => runAndSettle(() => dependencies.appLifecycle.setForeground(true))],
  ['a minute', () => act(() => jest.advanceTimersByTimeAsync(MINUTE_MS))],
])('retries a failed request after %s', async (_, triggerRetry) => {
  await confirmDuringServerTimeout();

  await triggerRetry();

  expect(countAccounts()).toBe(0);
});

it('removes the notice when the request that timed out had deleted the account', async () => {
  await confirmDuringServerTimeout();
  dependencies.api.backend.state.usersById = {};

  await runAndSettle(() => dependencies.appLifecycle.setForeground(true));

  expect(screen.queryByText(PENDING_NOTICE)).toBeNull();
});
