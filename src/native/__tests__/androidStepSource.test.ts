import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeKeyValueStorage } from '../../../dev/fakes/fakeStorage';
import { getDayRange, toTimeRange } from '../../domain/dates';
import { createAndroidStepSource } from '../androidStepSource';
import { createPermissionHistory } from '../permissionHistory';
import { FakeStepCounterModule } from './FakeStepCounterModule';

const BOOT_MS = new Date('2027-01-01T00:00').getTime();
const YESTERDAY = toTimeRange(getDayRange('2027-01-07'));
const TODAY = toTimeRange(getDayRange('2027-01-08'));

let stepCounter;
let stepSource;

beforeEach(() => {
  stepCounter = new FakeStepCounterModule();
  stepSource = createAndroidStepSource({
    stepCounter,
    clock: new FakeClock('2027-01-08T12:00'),
    permissionHistory: createPermissionHistory(new FakeKeyValueStorage(), 'motion'),
    showPermissionDialog: async () => {},
  });
});

function createEventTime(time) {
  const epochMs = new Date(time).getTime();
  return { bootCount: 1, elapsedMs: epochMs - BOOT_MS, epochMs };
}

function logSample(time, counterValue) {
  return stepCounter.logSample({ ...createEventTime(time), counterValue });
}

describe('status', () => {
  it('is unavailable without a sensor', async () => {
    stepCounter.isSensorPresent = false;

    expect(await stepSource.getStatus()).toBe('unavailable');
  });

  it('is undetermined before the permission is requested', async () => {
    stepCounter.isPermissionGranted = false;

    expect(await stepSource.getStatus()).toBe('undetermined');
  });

  it('is denied after a refusal', async () => {
    stepCounter.isPermissionGranted = false;

    await stepSource.requestPermission();

    expect(await stepSource.getStatus()).toBe('denied');
  });

  it('is granted when a refusal is reversed in Settings', async () => {
    stepCounter.isPermissionGranted = false;
    await stepSource.requestPermission();

    stepCounter.isPermissionGranted = true;

    expect(await stepSource.getStatus()).toBe('granted');
  });
});

describe('history', () => {
  beforeEach(async () => {
    await logSample('2027-01-07T23:00', 1000);
    await logSample('2027-01-07T23:30', 1700);
  });

  it('counts steps on the date of their event, not of their delivery', async () => {
    expect(await stepSource.getStepCounts([YESTERDAY, TODAY])).toEqual([700, 0]);
  });

  it('starts at the first counted step', async () => {
    expect(await stepSource.getHistoryStartMs()).toBe(new Date('2027-01-07T23:30').getTime());
  });

  it('counts a sample once when two reads overlap', async () => {
    const reads = [stepSource.getStepCounts([YESTERDAY]), stepSource.getStepCounts([YESTERDAY])];

    expect(await Promise.all(reads)).toEqual([[700], [700]]);
  });

  it('keeps one baseline when it prunes', async () => {
    await stepSource.pruneHistory(TODAY.startMs);

    expect(stepCounter.samples.map(sample => sample.counterValue)).toEqual([1700]);
  });
});

describe('live count', () => {
  let liveCounts;
  let unsubscribe;

  beforeEach(async () => {
    liveCounts = [];
    await logSample('2027-01-08T09:00:00', 1000);
    unsubscribe = stepSource.subscribeToLiveCount(TODAY.startMs, count => liveCounts.push(count));
    await new Promise(setImmediate);
    stepCounter.detectStep(createEventTime('2027-01-08T09:00:01'));
    stepCounter.detectStep(createEventTime('2027-01-08T09:00:02'));
  });

  it('rises with each detected step', () => {
    expect(liveCounts).toEqual([0, 1, 2]);
  });

  it('does not add detected steps again when the counter reports them', async () => {
    await logSample('2027-01-08T09:00:02', 1002);

    expect(liveCounts).toEqual([0, 1, 2, 2]);
  });

  it('keeps the detected steps that are newer than the counter', async () => {
    await logSample('2027-01-08T09:00:01', 1010);

    expect(liveCounts).toEqual([0, 1, 2, 11]);
  });

  it('does not decrease when the counter rejects a detected step', async () => {
    await logSample('2027-01-08T09:00:02', 1001);

    expect(liveCounts).toEqual([0, 1, 2, 2]);
  });

  it('leaves out steps that a wrong clock dated after today', async () => {
    await logSample('2027-01-15T09:00:00', 1500);

    expect(liveCounts).toEqual([0, 1, 2, 2]);
  });

  it('turns live updates off after the last subscriber leaves', () => {
    unsubscribe();

    expect(stepCounter.areLiveUpdatesEnabled).toBe(false);
  });

  it('keeps live updates on for a remaining subscriber', () => {
    stepSource.subscribeToLiveCount(TODAY.endMs, () => {});

    unsubscribe();

    expect(stepCounter.areLiveUpdatesEnabled).toBe(true);
  });
});
