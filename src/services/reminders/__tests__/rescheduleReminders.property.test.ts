import { format } from 'date-fns/format';
import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../../domain/dates';
import { INACTIVITY_MIN_OPTIONS } from '../../../domain/reminders/reminderSettings';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { setTimeZone } from '../../../test-utils/timeZone';
import { createLocks } from '../../../utils/locks';
import { syncSteps } from '../../steps/syncSteps';
import { rescheduleReminders } from '../rescheduleReminders';
import { updateReminderSettings } from '../updateReminderSettings';

/** Each simulation starts on the day before the clocks change. */
const startArbitrary = fc.constantFrom(
  { timeZone: 'Europe/Berlin', now: '2027-03-27T16:00' },
  { timeZone: 'Europe/Berlin', now: '2027-10-30T16:00' },
  { timeZone: 'America/New_York', now: '2027-03-13T16:00' },
  { timeZone: 'America/New_York', now: '2027-11-06T16:00' },
  // These clocks change at midnight.
  { timeZone: 'America/Santiago', now: '2027-04-03T16:00' },
  { timeZone: 'America/Santiago', now: '2027-09-04T16:00' },
);

const timeArbitrary = fc
  .tuple(fc.oneof(fc.nat(23), fc.constantFrom(23, 0, 1, 2)), fc.nat(59))
  .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));

const scenarioArbitrary = fc.record({
  start: startArbitrary,
  deliveryDelayMs: fc.constantFrom(0, 20 * MINUTE_MS, HOUR_MS),
  settings: fc.record({
    inactivityMin: fc.constantFrom(...INACTIVITY_MIN_OPTIONS),
    quietStart: timeArbitrary,
    quietEnd: timeArbitrary,
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4 }),
  }),
  events: fc.array(
    fc.record({
      elapsedMin: fc.integer({ min: 1, max: 200 }),
      stepCount: fc.constantFrom(0, 0, 0, 100, 600),
      action: fc.constantFrom('sync', 'sync', 'restart', 'none'),
    }),
    { minLength: 20, maxLength: 30 },
  ),
});

async function simulateDeliveries({ start, deliveryDelayMs, settings, events }) {
  setTimeZone(start.timeZone);
  let dependencies = await createTestDependencies({ now: start.now });
  const { clock, notifier, stepSource } = dependencies;
  notifier.state.deliveryDelayMs = deliveryDelayMs;
  await updateReminderSettings(dependencies, settings);

  for (const { elapsedMin, stepCount, action } of events) {
    clock.advanceBy(elapsedMin * MINUTE_MS);
    stepSource.addSteps(stepCount, clock.getNowMs());
    if (action === 'restart') {
      // Only stored state survives, and a starting app reschedules before its first sync ends.
      dependencies = { ...dependencies, locks: createLocks() };
      await rescheduleReminders(dependencies);
    }
    if (action !== 'none') {
      await syncSteps(dependencies, 'incremental');
      await rescheduleReminders(dependencies);
    }
  }
  clock.advanceBy(100 * HOUR_MS);
  return notifier.getDeliveredNotifications().map(({ dueAtMs }) => dueAtMs);
}

function isInQuietHours(epochMs, { quietStart, quietEnd }) {
  const time = format(epochMs, 'HH:mm');
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

it('delivers no nudge in quiet hours, on an inactive day or within two hours of another', async () => {
  let deliveryCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { settings } = scenario;
      const timesMs = await simulateDeliveries(scenario);
      deliveryCount += timesMs.length;

      expect({
        inQuietHours: timesMs.filter(timeMs => isInQuietHours(timeMs, settings)),
        onInactiveDay: timesMs.filter(timeMs => !settings.days.includes(new Date(timeMs).getDay())),
        tooEarly: timesMs.slice(1).filter((timeMs, index) => timeMs - timesMs[index] < 2 * HOUR_MS),
      }).toEqual({ inQuietHours: [], onInactiveDay: [], tooEarly: [] });
    }),
    { seed: 20270108, numRuns: 100 },
  );

  expect(deliveryCount).toBeGreaterThan(250);
});
