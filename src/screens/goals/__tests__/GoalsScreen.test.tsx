import { screen } from '@testing-library/react-native';
import { upsertWeightEntries } from '../../../db/weightEntries';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import {
  enterText,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
  startApp,
} from '../../../test-utils/renderApp';
import { seedSteps } from '../../../test-utils/seedSteps';

async function startWithSteps(stepCountByDate) {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, stepCountByDate);
  await startApp(dependencies);
  return dependencies;
}

async function openGoalEditor(name) {
  await pressButton('Goals and badges');
  await pressButton(name);
}

describe('goal editors', () => {
  it("applies a new step goal to today's ring", async () => {
    await renderApp();
    await openGoalEditor('Daily steps');

    await enterText('Steps a day', '10,000');
    await pressButton('Save');
    await pressButton('Back');

    expect(await screen.findByLabelText('0 of 10,000 steps')).toBeOnTheScreen();
  });

  it('refuses a goal of zero', async () => {
    await renderApp();
    await openGoalEditor('Weekly steps');

    await enterText('Steps a week', '0');
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 3,500 to 700,000 steps.')).toBeOnTheScreen();
  });

  it('fills in the suggested calorie target', async () => {
    const dependencies = await createTestDependencies({
      profile: { sex: 'male', heightCm: 180, birthYear: 1997, customStrideCm: 75 },
    });
    await upsertWeightEntries(dependencies.database, [{ id: 'entry', date: '2027-01-01', kg: 80 }]);
    await seedSteps(dependencies, { '2027-01-07': 5000 });
    await startApp(dependencies);
    await openGoalEditor('Calorie target');

    await pressButton('Use');

    expect(screen.getByLabelText('Calories a day')).toHaveDisplayValue('2290');
  });
});

it("shows the week's steps against the weekly goal", async () => {
  await startWithSteps({ '2027-01-03': 7000, '2027-01-04': 3000, '2027-01-08': 1500 });

  await pressButton('Goals and badges');

  expect(await screen.findByText('4,500 / 56,000 steps')).toBeOnTheScreen();
});

it('shows the progress of a locked badge', async () => {
  await startWithSteps({ '2027-01-06': 8000, '2027-01-07': 8000 });
  await pressButton('Nice!');

  await pressButton('Goals and badges');

  expect(await screen.findByText('2 of 7 days')).toBeOnTheScreen();
});

it("repeats the progress in a locked badge's sheet", async () => {
  await startWithSteps({ '2027-01-08': 1500 });
  await pressButton('Goals and badges');

  await pressButton('100k week');

  expect(screen.getAllByText('1,500 so far', { includeHiddenElements: true })).toHaveLength(2);
});

describe('celebration', () => {
  it('plays haptic feedback once', async () => {
    const { haptics } = await startWithSteps({ '2027-01-08': 8000 });

    await pressButton('Nice!');

    expect(haptics.playedTypes).toEqual(['success']);
  });

  it('is not repeated after a restart', async () => {
    const dependencies = await startWithSteps({ '2027-01-08': 8000 });
    await pressButton('Nice!');

    await restartApp(dependencies);

    expect(screen.queryByText('New badge')).not.toBeOnTheScreen();
  });

  it('waits while another sheet is open', async () => {
    const { stepSource } = await renderApp();
    await openGoalEditor('Daily steps');

    await runAndSettle(() => stepSource.addSteps(8000, '2027-01-08T12:00'));

    await screen.findByText('1 of 6 earned');
    expect(screen.queryByText('New badge')).not.toBeOnTheScreen();
  });
});
