import { screen } from '@testing-library/react-native';
import { listWorkouts } from '../../../db/workouts';
import { getDayRange } from '../../../domain/dates';
import { pressButton, renderApp, runAndSettle } from '../../../test-utils/renderApp';

async function openPhotoSheet() {
  const dependencies = await renderApp();
  await runAndSettle(() => dependencies.billing.setActivePlan('monthly'));
  await pressButton('Add workout');
  await pressButton('Fill in from a photo');
  return dependencies;
}

it('opens the Paywall for a free user', async () => {
  await renderApp();
  await pressButton('Add workout');

  await pressButton('Fill in from a photo');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

it('saves a confirmed suggestion as a photo workout', async () => {
  const { database } = await openPhotoSheet();
  await pressButton('Take photo');

  await pressButton('Use this');
  await pressButton('Save workout');

  expect(await listWorkouts(database, getDayRange('2027-01-08'))).toMatchObject([
    { type: 'run', durationMin: 32, kcal: 366, source: 'photo' },
  ]);
});

it('leaves the form unchanged when the suggestion is dismissed', async () => {
  await openPhotoSheet();
  await pressButton('Choose from gallery');
  await screen.findByText('Run · 32 min');

  await pressButton('Dismiss');

  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('30');
});

it.each(['noFood', 'failure'])("can't read the photo when the outcome is %s", async outcome => {
  const { api } = await openPhotoSheet();
  api.analysis.outcome = outcome;

  await pressButton('Take photo');

  expect(await screen.findByText("Couldn't read this photo")).toBeOnTheScreen();
});

it.each([
  ['network', 'No connection'],
  ['premium_required', "Couldn't confirm Premium"],
  ['rate_limited', 'Photo analysis is busy'],
])('explains the error %s as "%s"', async (failureCode, expectedTitle) => {
  const { api } = await openPhotoSheet();
  api.analysis.failureCode = failureCode;

  await pressButton('Take photo');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('analyses the same photo on Retry once the phone is online', async () => {
  const { networkStatus } = await openPhotoSheet();
  await runAndSettle(() => networkStatus.setOnline(false));
  await pressButton('Take photo');
  await runAndSettle(() => networkStatus.setOnline(true));

  await pressButton('Retry');

  expect(await screen.findByText('Run · 32 min')).toBeOnTheScreen();
});

it('offers Retry for the same photo after a timeout', async () => {
  const { api } = await openPhotoSheet();
  api.analysis.failureCode = 'timeout';
  await pressButton('Take photo');
  api.analysis.failureCode = null;

  await pressButton('Retry');

  expect(await screen.findByText('Run · 32 min')).toBeOnTheScreen();
});

it('returns to the camera and gallery buttons for another photo', async () => {
  await openPhotoSheet();
  await pressButton('Take photo');

  await pressButton('Try another photo');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it.each(['Cancel', 'Dismiss'])('aborts the request on %s', async buttonName => {
  const { api } = await openPhotoSheet();
  api.analysis.delayMs = 5000;
  const analyseExercise = jest.spyOn(api.analysis, 'analyseExercise');
  await pressButton('Take photo');

  await pressButton(buttonName);

  const [, signal] = analyseExercise.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

it('offers Settings when camera access is denied', async () => {
  const { photoPicker } = await openPhotoSheet();
  photoPicker.result = { status: 'denied' };

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
