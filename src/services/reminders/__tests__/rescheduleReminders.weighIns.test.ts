import { upsertWeightEntries } from '../../../db/weightEntries';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { listDeliveryTimes, listScheduledTimes, syncAt } from '../../../test-utils/notifications';
import { setTimeZone } from '../../../test-utils/timeZone';
import { cancelReminders } from '../cancelReminders';
import { rescheduleReminders } from '../rescheduleReminders';
import { updateReminderSettings } from '../updateReminderSettings';

const TODAY_ENTRY = { id: 'entry', date: '2027-01-08', kg: 80 };

async function scheduleWeighInsAtSix() {
  const dependencies = await createTestDependencies({ now: '2027-01-08T06:00' });
  await updateReminderSettings(dependencies, { isNudgeEnabled: false, weighInTime: '07:30' });
  await rescheduleReminders(dependencies);
  return dependencies;
}

function listCancelledIds({ notifier }) {
  return notifier.calls.filter(call => call.method === 'cancel').map(call => call.id);
}

it('delivers for 14 days when the app never runs again', async () => {
  const dependencies = await scheduleWeighInsAtSix();

  dependencies.clock.setNow('2027-03-01T12:00');

  expect(listDeliveryTimes(dependencies)).toHaveLength(14);
});

it('rotates a dozen stock lines', async () => {
  const { notifier } = await scheduleWeighInsAtSix();

  const lines = new Set(notifier.getScheduledNotifications().map(({ body }) => body));

  expect(lines.size).toBe(12);
});

it('sends no request', async () => {
  const { api } = await scheduleWeighInsAtSix();

  expect(api.motivation.requests).toEqual([]);
});

it("skips today's reminder when the weight is logged before it", async () => {
  const dependencies = await scheduleWeighInsAtSix();
  await upsertWeightEntries(dependencies.database, [TODAY_ENTRY]);

  await syncAt(dependencies, '2027-01-08T07:00', '2027-01-09T08:00');

  expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-09T07:30']);
});

it('leaves a delivered reminder on screen while the weight is not logged', async () => {
  const dependencies = await scheduleWeighInsAtSix();

  await syncAt(dependencies, '2027-01-08T07:35', '2027-01-08T18:00');

  expect(listCancelledIds(dependencies)).toEqual([]);
});

it('removes a delivered reminder when the weight is logged', async () => {
  const dependencies = await scheduleWeighInsAtSix();
  await syncAt(dependencies, '2027-01-08T07:35');
  await upsertWeightEntries(dependencies.database, [TODAY_ENTRY]);

  await rescheduleReminders(dependencies);

  expect(listCancelledIds(dependencies)).toEqual(['weighIn-8']);
});

it('delivers once more after a delivered reminder moves to a later time', async () => {
  const dependencies = await scheduleWeighInsAtSix();
  await syncAt(dependencies, '2027-01-08T07:35');
  await updateReminderSettings(dependencies, { weighInTime: '20:00' });

  await syncAt(dependencies, '2027-01-08T07:40', '2027-01-08T20:05');

  expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-08T07:30', '2027-01-08T20:00']);
});

it('keeps the wall-clock time after a time-zone change', async () => {
  const dependencies = await scheduleWeighInsAtSix();
  setTimeZone('America/New_York');

  await rescheduleReminders(dependencies);

  expect(listScheduledTimes(dependencies)[0]).toBe('2027-01-08T07:30');
});

it('schedules nothing when the reminder is switched off', async () => {
  const dependencies = await scheduleWeighInsAtSix();
  await updateReminderSettings(dependencies, { weighInTime: null });

  await rescheduleReminders(dependencies);

  expect(listScheduledTimes(dependencies)).toEqual([]);
});

describe('cancelReminders', () => {
  it('cancels the nudge and every weigh-in reminder', async () => {
    const dependencies = await scheduleWeighInsAtSix();
    await updateReminderSettings(dependencies, { isNudgeEnabled: true });
    await syncAt(dependencies, '2027-01-25T12:00');

    await cancelReminders(dependencies);

    expect(listScheduledTimes(dependencies)).toEqual([]);
  });

  it('lets the same plan be scheduled again', async () => {
    const dependencies = await scheduleWeighInsAtSix();
    await cancelReminders(dependencies);

    await rescheduleReminders(dependencies);

    expect(listScheduledTimes(dependencies)).toHaveLength(14);
  });
});
