import { screen } from '@testing-library/react-native';
import { blockWrites } from '../../../test-utils/blockWrites';
import { enterText, openTab, pressButton, renderApp } from '../../../test-utils/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await renderApp();
  await openTab('Food');
  await pressButton('Add meal');
});

it('opens Review with the items of a gallery photo', async () => {
  await pressButton('Gallery');

  expect(await screen.findByLabelText('Calories of Grilled salmon')).toHaveDisplayValue('309');
});

it('deletes the meal when the analysis is cancelled', async () => {
  dependencies.api.analysis.delayMs = 5000;
  await pressButton('Take a photo');

  await pressButton('Cancel');

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

it('deletes the meal when its review is discarded', async () => {
  await pressButton('Take a photo');
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

describe.each(['timeout', 'network'])('after a %s error', failureCode => {
  beforeEach(async () => {
    dependencies.api.analysis.failureCode = failureCode;
    await pressButton('Take a photo');
    await screen.findByRole('heading', { name: "Couldn't read this photo" });
  });

  it('analyses the same photo on Retry', async () => {
    dependencies.api.analysis.failureCode = null;

    await pressButton('Retry');

    expect(await screen.findByText('AI estimate')).toBeOnTheScreen();
  });

  it('saves a manual entry with the photo', async () => {
    await pressButton('Enter manually');
    await enterText('Calories of item 1', '400');

    await pressButton('Save meal');

    expect(await screen.findByRole('button', { name: '400 kcal' })).toContainElement(
      screen.getByLabelText('Photo of the meal'),
    );
  });
});

it('opens the system settings when the camera is denied', async () => {
  dependencies.photoPicker.result = { status: 'denied' };
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(dependencies.links.systemSettingsOpenCount).toBe(1);
});

it('says when the photo cannot be stored', async () => {
  await blockWrites(dependencies.database);

  await pressButton('Take a photo');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
});
