import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { listDeliveryTimes, listScheduledTimes, syncAt } from '../../../test-utils/notifications';
import { runBackgroundSync } from '../../runBackgroundSync';
import { rescheduleReminders } from '../rescheduleReminders';
import { updateReminderSettings } from '../updateReminderSettings';

async function startTrackingAtTen() {
  const dependencies = await createTestDependencies({ now: '2027-01-08T10:00' });
  await runBackgroundSync(dependencies);
  return dependencies;
}

it('delivers nudges at 11:00 and 13:00 when tracking starts at 10:00 without steps', async () => {
  const dependencies = await startTrackingAtTen();

  await syncAt(dependencies, '2027-01-08T11:20', '2027-01-08T12:40', '2027-01-08T14:00');

  expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-08T11:00', '2027-01-08T13:00']);
});

it('delivers one nudge when the app never runs again', async () => {
  const dependencies = await startTrackingAtTen();

  dependencies.clock.setNow('2027-01-12T12:00');

  expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-08T11:00']);
});

it('moves the nudge after a walk', async () => {
  const dependencies = await startTrackingAtTen();
  dependencies.stepSource.addSteps(400, '2027-01-08T10:34');

  await syncAt(dependencies, '2027-01-08T10:35');

  expect(listScheduledTimes(dependencies)).toEqual(['2027-01-08T11:35']);
});

it('shows no nudge when it runs before the sync that finds a recent walk', async () => {
  const dependencies = await startTrackingAtTen();
  dependencies.stepSource.addSteps(3000, '2027-01-08T15:50');
  dependencies.clock.setNow('2027-01-08T16:00');

  await rescheduleReminders(dependencies);
  await syncAt(dependencies, '2027-01-08T16:00', '2027-01-08T16:30');

  expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-08T11:00']);
});

describe('with late alarms', () => {
  const FORTY_MINUTES_MS = 40 * 60_000;

  it('shows an overdue nudge at once, and only once', async () => {
    const dependencies = await startTrackingAtTen();
    dependencies.notifier.state.deliveryDelayMs = FORTY_MINUTES_MS;

    await syncAt(dependencies, '2027-01-08T11:10', '2027-01-08T12:30');

    expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-08T11:10']);
  });

  it('withdraws an overdue nudge when the user has walked since', async () => {
    const dependencies = await startTrackingAtTen();
    dependencies.notifier.state.deliveryDelayMs = FORTY_MINUTES_MS;
    dependencies.stepSource.addSteps(400, '2027-01-08T11:05');

    await syncAt(dependencies, '2027-01-08T11:10', '2027-01-08T11:50');

    expect(listDeliveryTimes(dependencies)).toEqual([]);
  });

  it('counts the two hours from the late delivery', async () => {
    const dependencies = await startTrackingAtTen();
    dependencies.notifier.state.deliveryDelayMs = FORTY_MINUTES_MS;

    await syncAt(dependencies, '2027-01-08T12:00');

    expect(listScheduledTimes(dependencies)).toEqual(['2027-01-08T13:40']);
  });
});

describe('without nudges', () => {
  it('schedules nothing when they are switched off', async () => {
    const dependencies = await startTrackingAtTen();
    await updateReminderSettings(dependencies, { isNudgeEnabled: false });

    await rescheduleReminders(dependencies);

    expect(listScheduledTimes(dependencies)).toEqual([]);
  });

  it.each(['stepSource', 'notifier'])('schedules nothing when %s is denied', async fakeName => {
    const dependencies = await startTrackingAtTen();
    dependencies[fakeName].state.permissionStatus = 'denied';

    await rescheduleReminders(dependencies);

    expect(listScheduledTimes(dependencies)).toEqual([]);
  });

  it('starts a new window when steps come back on', async () => {
    const dependencies = await startTrackingAtTen();
    dependencies.stepSource.state.permissionStatus = 'denied';
    await syncAt(dependencies, '2027-01-08T10:30');
    dependencies.stepSource.state.permissionStatus = 'granted';

    await syncAt(dependencies, '2027-01-08T15:00', '2027-01-08T15:30');

    expect(listScheduledTimes(dependencies)).toEqual(['2027-01-08T16:00']);
  });
});

describe('notifier calls', () => {
  it('makes none when the plan is unchanged', async () => {
    const dependencies = await startTrackingAtTen();

    await syncAt(dependencies, '2027-01-08T10:10', '2027-01-08T10:20');

    expect(dependencies.notifier.calls).toEqual([{ method: 'schedule', id: 'nudge' }]);
  });

  it('makes one in a minute of walking that syncs every second', async () => {
    const dependencies = await createTestDependencies({ now: '2027-01-08T10:05' });
    const { clock, notifier, stepSource } = dependencies;
    stepSource.addSteps(500, '2027-01-08T10:04');
    await runBackgroundSync(dependencies);
    notifier.calls.length = 0;

    for (let second = 0; second < 60; second += 1) {
      clock.advanceBy(1000);
      stepSource.addSteps(1, clock.getNowMs());
      await runBackgroundSync(dependencies);
    }

    expect(notifier.calls).toEqual([{ method: 'schedule', id: 'nudge' }]);
  });

  it('repeats a call that failed', async () => {
    const dependencies = await createTestDependencies({ now: '2027-01-08T10:00' });
    jest.spyOn(dependencies.notifier, 'scheduleNotification').mockRejectedValueOnce(new Error());
    await Promise.allSettled([runBackgroundSync(dependencies)]);

    await rescheduleReminders(dependencies);

    expect(listScheduledTimes(dependencies)).toEqual(['2027-01-08T11:00']);
  });
});

it.each([
  ['12:00', 0, "A short walk brings today's 8,000 steps closer."],
  ['12:00', 1000, 'About 7,000 steps to go at last count. Every short walk helps.'],
  ['12:00', 6412, 'About 1,600 steps to go at last count. A short walk gets you there.'],
  ['12:00', 8000, "Today's goal is done. A few minutes on your feet still feel good."],
  ['22:00', 8000, "A short walk brings today's 8,000 steps closer."],
])('words a nudge planned at %s with %i steps as "%s"', async (time, stepCount, expectedBody) => {
  const dependencies = await createTestDependencies({ now: `2027-01-08T${time}` });
  dependencies.stepSource.addSteps(stepCount, '2027-01-08T09:00');

  await runBackgroundSync(dependencies);

  expect(dependencies.notifier.getScheduledNotifications()).toMatchObject([
    { title: 'Time to stretch your legs', body: expectedBody, target: 'today' },
  ]);
});
