import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, pressElement, startApp } from '../../../test-utils/renderApp';
import { seedSteps } from '../../../test-utils/seedSteps';
import { seedWeights } from '../../../test-utils/seedWeights';

async function selectUnitOption(name) {
  await pressButton('Settings');
  await pressButton('Units');
  await pressElement('radio', name);
  await pressButton('Back');
  await pressButton('Back');
}

it("shows today's distance in the selected unit", async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-01-08': 5000 });
  await startApp(dependencies);

  await selectUnitOption('Miles');

  expect(await screen.findByText('2.2 mi')).toBeOnTheScreen();
});

it('counts the weekly goal from the selected first day', async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-01-03': 5600 });
  await startApp(dependencies);

  await selectUnitOption('Sunday');

  expect(await screen.findByText('10 %')).toBeOnTheScreen();
});

it('previews the latest weight in the selected unit', async () => {
  const dependencies = await createTestDependencies();
  await seedWeights(dependencies, { '2027-01-01': 82, '2027-01-07': 80 });
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Units');

  await pressElement('radio', 'Pounds');

  expect(await screen.findByText('Your last weigh-in was 176.4 lb')).toBeOnTheScreen();
});
