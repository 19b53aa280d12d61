import { screen } from '@testing-library/react-native';
import { createSignedInDependencies, revokeSessions } from '../../../test-utils/challengeFixtures';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, startApp } from '../../../test-utils/renderApp';
import { submitEmailAndCode } from '../../../test-utils/signInSteps';

async function openDeleteData(dependencies) {
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Delete all data');
}

async function openWithExpiredSession() {
  const dependencies = await createSignedInDependencies();
  revokeSessions(dependencies);
  await openDeleteData(dependencies);
  return dependencies;
}

it('does not promise to delete an account while signed out', async () => {
  await openDeleteData(await createTestDependencies());

  expect(await screen.findByText(/sign in first to delete it too/)).toBeOnTheScreen();
});

it('warns that the account of an expired session stays', async () => {
  await openWithExpiredSession();

  await pressButton('Delete all data');

  expect(await screen.findByText(/alex@example.com stays on our server/)).toBeOnTheScreen();
});

it('deletes the account after the user signs in again', async () => {
  const dependencies = await openWithExpiredSession();
  await pressButton('Sign in first');
  await submitEmailAndCode(dependencies);
  await pressButton('Back');

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(dependencies.api.backend.state.usersById).toEqual({});
});
