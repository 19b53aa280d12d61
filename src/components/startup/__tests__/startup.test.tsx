import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, renderApp, startApp } from '../../../test-utils/renderApp';
import { seedSteps } from '../../../test-utils/seedSteps';

async function startWithFailingDatabase() {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-01-08': 1200 });
  jest.spyOn(dependencies.database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await startApp(dependencies);
}

it('says that nothing was deleted when the database fails to open', async () => {
  await startWithFailingDatabase();

  expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();
});

it('shows the stored records after Retry opens the database', async () => {
  await startWithFailingDatabase();

  await pressButton('Retry');

  expect(await screen.findByLabelText('1,200 of 8,000 steps')).toBeOnTheScreen();
});

it('shows an error screen when a component throws', async () => {
  console.error.mockImplementation(() => {});
  const AdSlot = () => {
    throw new Error('render failed');
  };

  await renderApp({ AdSlot });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
