import { format } from 'date-fns/format';
import { HOUR_MS } from '../../dates';
import { planReminders } from '../planReminders';
import { DEFAULT_REMINDER_SETTINGS } from '../reminderSettings';

const toMs = time => new Date(time).getTime();
const formatInstant = epochMs => epochMs && format(epochMs, "yyyy-MM-dd'T'HH:mm");

/** `stepCounts` maps the start of each interval to its count. 2027-01-08 is a Friday. */
function createPlan({ now, settings = {}, stepCounts = {}, steps = {}, ...overrides }) {
  const nowMs = toMs(now);
  const intervals = Object.entries(stepCounts).map(([start, stepCount]) => ({
    startMs: toMs(start),
    stepCount,
  }));
  const plan = planReminders({
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    nowMs,
    steps: steps && {
      intervals,
      updatedAtMs: nowMs,
      syncedAtMs: nowMs,
      trackingStartedAtMs: 0,
      ...steps,
    },
    lastNudgeAtMs: null,
    weighedDates: [],
    maxDeliveryDelayMs: 0,
    ...overrides,
  });
  return {
    isNudgeDueNow: plan.isNudgeDueNow,
    nextNudge: formatInstant(plan.nextNudgeAtMs),
    nudgeAlarm: formatInstant(plan.nudgeAlarmAtMs),
    weighIns: plan.weighInTimesMs.map(formatInstant),
  };
}

describe('steps', () => {
  it('starts the window when tracking started', () => {
    const steps = { trackingStartedAtMs: toMs('2027-01-08T10:00') };

    expect(createPlan({ now: '2027-01-08T10:20', steps }).nextNudge).toBe('2027-01-08T11:00');
  });

  it('is due now when the window holds 249 steps', () => {
    const plan = createPlan({ now: '2027-01-08T12:00', stepCounts: { '2027-01-08T11:30': 249 } });

    expect(plan).toMatchObject({ isNudgeDueNow: true, nextNudge: '2027-01-08T14:00' });
  });

  it('waits until the 250th most recent step has left the window', () => {
    const stepCounts = { '2027-01-08T11:00': 900, '2027-01-08T11:15': 50, '2027-01-08T11:45': 200 };

    const plan = createPlan({ now: '2027-01-08T12:00', stepCounts });

    expect(plan).toMatchObject({ isNudgeDueNow: false, nextNudge: '2027-01-08T12:30' });
  });

  it('starts the window in the minute in which a walk ended', () => {
    const plan = createPlan({
      now: '2027-01-08T12:10',
      stepCounts: { '2027-01-08T12:00': 300 },
      steps: { updatedAtMs: toMs('2027-01-08T12:03:20') },
    });

    expect(plan.nextNudge).toBe('2027-01-08T13:04');
  });

  it('leaves a minute for a sync when the stored steps are outdated', () => {
    const steps = { syncedAtMs: toMs('2027-01-08T09:00') };

    const plan = createPlan({ now: '2027-01-08T12:00', steps });

    expect(plan).toMatchObject({ isNudgeDueNow: false, nextNudge: '2027-01-08T12:01' });
  });

  it('plans no nudge while steps are off', () => {
    const plan = createPlan({ now: '2027-01-08T12:00', steps: null });

    expect(plan).toMatchObject({ isNudgeDueNow: false, nextNudge: null, nudgeAlarm: null });
  });

  it('waits two hours after the previous nudge', () => {
    const plan = createPlan({ now: '2027-01-08T12:00', lastNudgeAtMs: toMs('2027-01-08T11:10') });

    expect(plan.nextNudge).toBe('2027-01-08T13:10');
  });
});

describe('quiet hours and active days', () => {
  it('plans 08:00 for quiet hours 22:00 to 07:00 and no steps since 21:30', () => {
    const plan = createPlan({
      now: '2027-01-08T21:45',
      settings: { quietStart: '22:00', quietEnd: '07:00' },
      stepCounts: { '2027-01-08T21:15': 800 },
    });

    expect(plan.nextNudge).toBe('2027-01-09T08:00');
  });

  it.each([
    ['at the start of quiet hours', '2027-01-08T21:00', {}, '2027-01-09T09:00'],
    ['after midnight in quiet hours', '2027-01-08T03:00', {}, '2027-01-08T09:00'],
    [
      'in daytime quiet hours',
      '2027-01-08T13:30',
      { quietStart: '13:00', quietEnd: '15:00' },
      '2027-01-08T16:00',
    ],
    [
      'before an inactive weekend',
      '2027-01-08T22:00',
      { days: [1, 2, 3, 4, 5] },
      '2027-01-11T09:00',
    ],
    ['after the only active day', '2027-01-08T22:00', { days: [5] }, '2027-01-15T09:00'],
    ['before the clocks go forward', '2027-03-27T22:00', {}, '2027-03-28T09:00'],
    ['before the clocks go back', '2027-10-30T22:00', {}, '2027-10-31T09:00'],
    [
      'before a repeated end of quiet hours',
      '2027-10-30T22:00',
      { quietEnd: '02:30' },
      '2027-10-31T03:30',
    ],
    [
      'after a skipped start of quiet hours',
      '2027-03-28T03:10',
      { quietStart: '02:30' },
      '2027-03-28T09:00',
    ],
  ])('defers a nudge that is due %s', (_name, now, settings, expectedTime) => {
    expect(createPlan({ now, settings })).toMatchObject({
      isNudgeDueNow: false,
      nextNudge: expectedTime,
    });
  });

  it('has no quiet hours when they start and end at the same time', () => {
    const settings = { quietStart: '08:00', quietEnd: '08:00' };

    expect(createPlan({ now: '2027-01-08T03:00', settings }).isNudgeDueNow).toBe(true);
  });

  it.each([
    ['no day is active', { days: [] }],
    ['the window is longer than the time outside quiet hours', { quietStart: '08:45' }],
  ])('plans no nudge when %s', (_name, settings) => {
    expect(createPlan({ now: '2027-01-08T12:00', settings }).nextNudge).toBeNull();
  });

  it('sets no alarm that a late delivery could move into quiet hours', () => {
    const plan = createPlan({
      now: '2027-01-08T19:30',
      lastNudgeAtMs: toMs('2027-01-08T18:30'),
      maxDeliveryDelayMs: HOUR_MS,
    });

    expect(plan).toMatchObject({ nextNudge: '2027-01-08T20:30', nudgeAlarm: '2027-01-09T09:00' });
  });
});

describe('weigh-in reminders', () => {
  const settings = { weighInTime: '07:30' };

  it('plans none by default', () => {
    expect(createPlan({ now: '2027-01-08T06:00' }).weighIns).toEqual([]);
  });

  it.each([
    ['2027-01-08T06:00', '2027-01-08T07:30', '2027-01-21T07:30'],
    ['2027-01-08T07:30', '2027-01-09T07:30', '2027-01-22T07:30'],
  ])('plans 14 at %s, from %s to %s', (now, firstTime, lastTime) => {
    const { weighIns } = createPlan({ now, settings });

    expect([weighIns.length, weighIns[0], weighIns[13]]).toEqual([14, firstTime, lastTime]);
  });

  it('skips a date that has an entry', () => {
    const plan = createPlan({ now: '2027-01-08T06:00', settings, weighedDates: ['2027-01-08'] });

    expect(plan.weighIns[0]).toBe('2027-01-09T07:30');
  });

  it('keeps the wall-clock time when the clocks change', () => {
    const { weighIns } = createPlan({ now: '2027-03-27T06:00', settings });

    expect(weighIns.slice(0, 2)).toEqual(['2027-03-27T07:30', '2027-03-28T07:30']);
  });
});
