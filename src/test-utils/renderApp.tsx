import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { App } from '../../App';
import type { FakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { createTestDependencies, type TestOptions } from './createTestDependencies';

setUpTests();
// With fake timers, the test renderer's work happens only inside `act` and `findBy` queries.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
configure({ asyncUtilTimeout: 5000 });

/** Starts the app for an onboarded user without records, and returns its fakes. */
export async function renderApp(options?: TestOptions): Promise<FakeDependencies> {
  const dependencies = await createTestDependencies(options);
  await startApp(dependencies);
  return dependencies;
}

/** Starts the app on fakes that the test has filled. */
export async function startApp(dependencies: FakeDependencies) {
  render(<App dependencies={dependencies} />);
  await runAndSettle(() => {});
}

export async function restartApp(dependencies: FakeDependencies) {
  screen.unmount();
  await startApp(dependencies);
}

/** Runs `action`, such as an event on a fake, and then every promise that it starts. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function pressElement(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(element));
}

/** A string matches a button that contains exactly this text or has this label. */
export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export function openTab(name: string) {
  return pressButton(`${name} tab`);
}

/** Replaces the text of the field with this label. */
export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}
