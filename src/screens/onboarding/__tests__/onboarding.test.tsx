import { screen } from '@testing-library/react-native';
import { FakeStepSource } from '../../../../dev/fakes/FakeStepSource';
import { listWeightEntries } from '../../../db/weightEntries';
import { getDayRange } from '../../../domain/dates';
import { getProfile } from '../../../services/profile';
import { blockWrites } from '../../../test-utils/blockWrites';
import {
  enterText,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test-utils/renderApp';
import { seedWeights } from '../../../test-utils/seedWeights';

function renderFreshInstall() {
  return renderApp({
    profile: { isOnboarded: false },
    stepSource: new FakeStepSource({ permissionStatus: 'undetermined' }),
  });
}

async function openAboutYou() {
  const dependencies = await renderFreshInstall();
  await pressButton('Get started');
  await pressButton('Not now');
  return dependencies;
}

it('leads to Today when it is skipped', async () => {
  await renderFreshInstall();

  await pressButton('Skip');

  expect(await screen.findByRole('button', { name: 'Allow motion access' })).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const dependencies = await renderFreshInstall();
  await pressButton('Skip');

  await restartApp(dependencies);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('asks for motion and notification permission', async () => {
  const { notifier, stepSource } = await renderFreshInstall();
  notifier.state.permissionStatus = 'undetermined';
  await pressButton('Get started');

  await pressButton('Allow and continue');

  expect([await stepSource.getStatus(), await notifier.getPermissionStatus()]).toEqual([
    'granted',
    'granted',
  ]);
});

it('saves height, sex and birth year', async () => {
  const dependencies = await openAboutYou();

  await enterText('Height', '174');
  await enterText('Birth year', '1991');
  await pressElement('radio', 'Female');
  await pressButton('Start walking');

  expect(await getProfile(dependencies)).toMatchObject({
    heightCm: 174,
    birthYear: 1991,
    sex: 'female',
  });
});

it('converts a height in feet and inches', async () => {
  const dependencies = await openAboutYou();

  await pressElement('radio', 'lb, ft');
  await enterText('Height', '5');
  await enterText('Inches', '10');
  await pressButton('Start walking');

  expect((await getProfile(dependencies)).heightCm).toBeCloseTo(177.8);
});

it('stores the weight as the first entry', async () => {
  const { database } = await openAboutYou();

  await enterText('Current weight', '82,5');
  await pressButton('Start walking');

  expect(await listWeightEntries(database, getDayRange('2027-01-08'))).toMatchObject([
    { kg: 82.5 },
  ]);
});

it('does not ask for the weight after weights were imported', async () => {
  await seedWeights(await renderFreshInstall(), { '2027-01-08': 80 });

  await pressButton('Get started');
  await pressButton('Not now');

  await screen.findByLabelText('Birth year');
  expect(screen.queryByLabelText('Current weight')).not.toBeOnTheScreen();
});

it("shows an invalid field's range in the user's unit", async () => {
  await openAboutYou();

  await pressElement('radio', 'lb, ft');
  await enterText('Current weight', '1,250');
  await pressButton('Start walking');

  expect(screen.getByText('Enter a number from 44.1 to 881.8 lb.')).toBeOnTheScreen();
});

it('keeps the answers when saving fails', async () => {
  const { database } = await openAboutYou();
  await blockWrites(database);

  await enterText('Current weight', '82');
  await pressButton('Start walking');

  await screen.findByText(/Couldn't save/);
  expect(screen.getByLabelText('Current weight')).toHaveDisplayValue('82');
});
