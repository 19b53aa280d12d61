import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../test-utils/createTestDependencies';
import { pressButton, renderApp, runAndSettle, startApp } from '../../test-utils/renderApp';

it('opens Today from another screen when a nudge is pressed', async () => {
  const { notifier } = await renderApp();
  await pressButton('Settings');
  await pressButton('Reminders');

  await runAndSettle(() => notifier.pressNotification('today'));

  expect(await screen.findByRole('img', { name: '0 of 8,000 steps' })).toBeOnTheScreen();
  expect(screen.queryByText('Next reminder')).not.toBeOnTheScreen();
});

it('opens Log weight when a weigh-in reminder is pressed', async () => {
  const { notifier } = await renderApp();

  await runAndSettle(() => notifier.pressNotification('logWeight'));

  expect(await screen.findByRole('heading', { name: 'Log weight' })).toBeOnTheScreen();
});

it('opens Log weight when a weigh-in reminder launches the app', async () => {
  const dependencies = await createTestDependencies();
  dependencies.notifier.state.launchTarget = 'logWeight';

  await startApp(dependencies);

  expect(await screen.findByRole('heading', { name: 'Log weight' })).toBeOnTheScreen();
});

it('opens Log weight again when the Weight screen is already open', async () => {
  const { notifier } = await renderApp();
  await runAndSettle(() => notifier.pressNotification('logWeight'));
  await pressButton('Dismiss');

  await runAndSettle(() => notifier.pressNotification('logWeight'));

  expect(await screen.findByRole('heading', { name: 'Log weight' })).toBeOnTheScreen();
});
