import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/dates';
import {
  createSignedInDependencies,
  getLatestSignInCode,
  revokeSessions,
} from '../../../test-utils/challengeFixtures';
import {
  enterText,
  pressButton,
  renderApp,
  runAndSettle,
  startApp,
} from '../../../test-utils/renderApp';
import {
  submitDisplayName,
  submitEmail,
  submitEmailAndCode,
} from '../../../test-utils/signInSteps';

async function openSignIn() {
  const dependencies = await renderApp();
  await pressButton('Challenges');
  return dependencies;
}

it('opens the empty challenge list after a first sign-in', async () => {
  const dependencies = await openSignIn();

  await submitEmailAndCode(dependencies);
  await submitDisplayName('Alex');

  expect(await screen.findByText('Steps are better together')).toBeOnTheScreen();
});

it('sends the code to the trimmed, lower-case address', async () => {
  const { api } = await openSignIn();

  await submitEmail(' Alex@Example.com ');

  expect(api.backend.state.sentCodes[0].email).toBe('alex@example.com');
});

it('refuses text that is not an email address', async () => {
  await openSignIn();

  await submitEmail('alex@');

  expect(screen.getByText('Enter an email address, like you@example.com.')).toBeOnTheScreen();
});

it('returns to the typed address on Back from the code step', async () => {
  await openSignIn();
  await submitEmail('alex@example.con');

  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.con');
});

it('refuses a wrong code', async () => {
  await openSignIn();
  await submitEmail();

  await enterText('Code', '000 000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

it('accepts a new code after the first has expired', async () => {
  const dependencies = await openSignIn();
  await submitEmail();
  await runAndSettle(() => dependencies.clock.advanceBy(11 * MINUTE_MS));
  await enterText('Code', getLatestSignInCode(dependencies));

  await pressButton('Send a new code');
  await enterText('Code', getLatestSignInCode(dependencies));

  expect(await screen.findByText('Choose your name')).toBeOnTheScreen();
});

it('offers Retry when the server is unreachable', async () => {
  const { api } = await openSignIn();
  api.account.failureCode = 'network';
  await submitEmail();
  api.account.failureCode = null;

  await pressButton('Retry');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('refuses a blank display name', async () => {
  await submitEmailAndCode(await openSignIn());

  await submitDisplayName('   ');

  expect(screen.getByText('Enter a name of 1 to 30 characters.')).toBeOnTheScreen();
});

it('returns to sign-in, with the address filled in, after a 401', async () => {
  const dependencies = await createSignedInDependencies();
  await startApp(dependencies);
  revokeSessions(dependencies);

  await pressButton('Challenges');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('alex@example.com');
});
