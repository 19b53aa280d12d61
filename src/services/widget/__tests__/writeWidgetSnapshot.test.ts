import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { writeWidgetSnapshot } from '../writeWidgetSnapshot';

it("writes today's counts, the goals and the dates on which they expire", async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-01-06': 9000, '2027-01-07': 8000, '2027-01-08': 6412 });

  await writeWidgetSnapshot(dependencies);

  expect(dependencies.widgetWriter.snapshot).toEqual({
    date: '2027-01-08',
    choice: 'steps',
    stepCount: 6412,
    stepGoal: 8000,
    eatenKcal: 0,
    kcalTarget: 2000,
    weekStepCount: 23_412,
    weeklyStepGoal: 56_000,
    weekEndDate: '2027-01-10',
    streakDayCount: 2,
    streakEndDate: '2027-01-08',
  });
});

it("keeps the streak through tomorrow once today's goal is reached", async () => {
  const dependencies = await createTestDependencies();
  await seedSteps(dependencies, { '2027-01-08': 8000 });

  await writeWidgetSnapshot(dependencies);

  expect(dependencies.widgetWriter.snapshot.streakEndDate).toBe('2027-01-09');
});

it('ends the week on Saturday when it starts on Sunday', async () => {
  const dependencies = await createTestDependencies({ profile: { weekStartDay: 0 } });

  await writeWidgetSnapshot(dependencies);

  expect(dependencies.widgetWriter.snapshot.weekEndDate).toBe('2027-01-09');
});
