import { Emitter } from '../../../dev/fakes/Emitter';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createIosStepSource } from '../iosStepSource';

const NOW_MS = 1_000_000;

function createStepSource(pedometer) {
  return createIosStepSource(pedometer, new FakeClock(NOW_MS));
}

it('queries the current range only up to now', async () => {
  const queryStepCount = jest.fn(async () => 12);

  await createStepSource({ queryStepCount }).getStepCounts([
    { startMs: 900_000, endMs: 1_800_000 },
  ]);

  expect(queryStepCount).toHaveBeenCalledWith(900_000, 1_000_000);
});

it('returns zero for a future range', async () => {
  const stepSource = createStepSource({ queryStepCount: async () => 12 });

  const counts = await stepSource.getStepCounts([
    { startMs: 0, endMs: 900_000 },
    { startMs: 1_800_000, endMs: 2_700_000 },
  ]);

  expect(counts).toEqual([12, 0]);
});

it('reports a refused permission instead of the query error', async () => {
  const stepSource = createStepSource({
    queryStepCount: () => Promise.reject(new Error('CMErrorDomain 105')),
    getStatus: async () => 'denied',
  });

  expect(await stepSource.requestPermission()).toBe('denied');
});

it("ignores a late count from the previous day's subscription", () => {
  const events = new Emitter();
  const stepSource = createStepSource({
    onStepCount: listener => ({ remove: events.subscribe(listener) }),
    startUpdates: () => {},
    stopUpdates: () => {},
  });
  const liveCounts = [];
  const unsubscribe = stepSource.subscribeToLiveCount(0, () => {});
  unsubscribe();
  stepSource.subscribeToLiveCount(NOW_MS, count => liveCounts.push(count));

  events.emit({ subscriptionId: 1, stepCount: 8380 });
  events.emit({ subscriptionId: 2, stepCount: 4 });

  expect(liveCounts).toEqual([4]);
});
