import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, pressElement, runAndSettle, startApp } from '../../../test-utils/renderApp';
import { seedSteps } from '../../../test-utils/seedSteps';

async function openWidgetScreen() {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-01-08': 6412 });
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Widget');
  return dependencies;
}

it("previews each choice with today's numbers", async () => {
  await openWidgetScreen();

  const [steps, calories] = await screen.findAllByRole('radio');

  expect(steps).toHaveTextContent(/^6,412of 8,000 steps/);
  expect(calories).toHaveTextContent(/^2,000kcal left/);
});

it('follows the steps of a walk', async () => {
  const { stepSource } = await openWidgetScreen();

  await runAndSettle(() => stepSource.addSteps(88, '2027-01-08T12:00'));
  await runAndSettle(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('radio', { name: 'Steps' })).toHaveTextContent(/^6,500of/);
});

it('shows 0 after midnight', async () => {
  const { clock } = await openWidgetScreen();

  await runAndSettle(() => clock.setNow('2027-01-09T00:01'));

  expect(screen.getByRole('radio', { name: 'Steps' })).toHaveTextContent(/^0of/);
});

it('writes the choice to the snapshot', async () => {
  const { widgetWriter } = await openWidgetScreen();

  await pressElement('radio', 'Calories');

  expect(widgetWriter.snapshot.choice).toBe('calories');
});

it("moves steps to the medium widget's bar when the ring shows calories", async () => {
  await openWidgetScreen();

  await pressElement('radio', 'Calories');

  expect(await screen.findByText('6,412 / 8,000')).toBeOnTheScreen();
});

it('shows the choice in Settings', async () => {
  await openWidgetScreen();

  await pressElement('radio', 'Calories');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Widget' })).toHaveTextContent(/Calories$/);
});
