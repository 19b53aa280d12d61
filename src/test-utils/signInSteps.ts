import type { FakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { getLatestSignInCode } from './challengeFixtures';
import { enterText, pressButton } from './renderApp';

export async function submitEmail(email = 'alex@example.com') {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

/** Signs in as alex@example.com from the email step. */
export async function submitEmailAndCode(dependencies: FakeDependencies) {
  await submitEmail();
  await enterText('Code', getLatestSignInCode(dependencies));
}

export async function submitDisplayName(displayName: string) {
  await enterText('Display name', displayName);
  await pressButton('Continue');
}
