import { screen } from '@testing-library/react-native';
import { findWorkout } from '../../../db/workouts';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { enterText, openTab, pressButton, startApp } from '../../../test-utils/renderApp';
import { seedWorkouts } from '../../../test-utils/seedWorkouts';

async function openActivity(workoutByStartTime = {}) {
  const dependencies = await createTestDependencies();
  await seedWorkouts(dependencies, workoutByStartTime);
  await startApp(dependencies);
  await openTab('Activity');
  return dependencies;
}

async function editRun(values = {}) {
  const dependencies = await openActivity({ '2027-01-07T18:00': { id: 'run', ...values } });
  await pressButton('Run');
  return dependencies;
}

it('lists the first workout after it is saved', async () => {
  await openActivity();

  await pressButton('Log your first workout');
  await pressButton('Save workout');

  expect(await screen.findByText('Today · 30 min')).toBeOnTheScreen();
});

it("adds up only this week's workouts in the summary", async () => {
  await openActivity({
    '2027-01-03T09:00': { kcal: 900 },
    '2027-01-04T09:00': { kcal: 600 },
    '2027-01-07T09:00': { kcal: 485 },
  });

  expect(await screen.findByText('1,085 kcal')).toBeOnTheScreen();
});

it('recalculates kcal that came from the formula when the duration is edited', async () => {
  await editRun();

  await enterText('Duration', '60');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('686');
});

it('recalculates kcal that the formula gave for an earlier weight', async () => {
  await editRun({ kcal: 392 });

  await enterText('Duration', '60');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('686');
});

it('keeps kcal that the user typed earlier when the duration is edited', async () => {
  await editRun();
  await enterText('Calories', '410');
  await pressButton('Save workout');
  await pressButton('Run');

  await enterText('Duration', '60');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('410');
});

it('opens an edited workout with its new values', async () => {
  await editRun();
  await enterText('Duration', '60');
  await pressButton('Save workout');

  await pressButton('Run');

  expect(await screen.findByLabelText('Duration')).toHaveDisplayValue('60');
});

it('keeps the date of a workout that was logged in another time zone', async () => {
  const { database } = await editRun({ date: '2027-01-08' });

  await enterText('Duration', '60');
  await pressButton('Save workout');

  expect(await findWorkout(database, 'run')).toMatchObject({ date: '2027-01-08', durationMin: 60 });
});

it('deletes a workout from its form', async () => {
  await editRun();

  await pressButton('Delete workout');

  expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
});

it('restores a deleted workout with Undo', async () => {
  await editRun({ distanceKm: 5.2 });
  await pressButton('Delete workout');

  await pressButton('Undo');

  expect(await screen.findByText('Yesterday · 30 min · 5.2 km')).toBeOnTheScreen();
});

it('says so when a deletion fails', async () => {
  const { database } = await editRun();
  await blockWrites(database);

  await pressButton('Delete workout');

  expect(screen.getByText("Couldn't delete the workout. Please try again.")).toBeOnTheScreen();
});
