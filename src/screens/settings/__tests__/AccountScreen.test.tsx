import { screen } from '@testing-library/react-native';
import {
  addChallenge,
  createSignedInDependencies,
  revokeSessions,
} from '../../../test-utils/challengeFixtures';
import { enterText, pressButton, startApp } from '../../../test-utils/renderApp';

async function openAccount() {
  const dependencies = await createSignedInDependencies();
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Account');
  return dependencies;
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

it('shows a changed display name in Settings', async () => {
  await openAccount();
  await pressButton('Change your name');

  await enterText('Display name', ' Alex  R ');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Account' })).toHaveTextContent(/Alex R$/);
});

it('shows the signed-out state after Sign out', async () => {
  await openAccount();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByRole('heading', { name: 'Not signed in' })).toBeOnTheScreen();
});

it("deletes the account's challenge rows with it", async () => {
  const dependencies = await openAccount();
  addChallenge(dependencies, { Alex: {} });

  await deleteAccount();

  expect(dependencies.api.backend.state.challengesById).toEqual({});
});

it('reports a deletion that did not reach the server', async () => {
  const { api } = await openAccount();
  api.account.failureCode = 'network';

  await deleteAccount();

  expect(await screen.findByText(/Couldn't reach Stepmint/)).toBeOnTheScreen();
});

it('does not report a deletion that the server refused', async () => {
  revokeSessions(await openAccount());

  await deleteAccount();

  expect(await screen.findByText(/Couldn't confirm the deletion/)).toBeOnTheScreen();
});
