import fc from 'fast-check';
import { HOUR_MS } from '../../domain/dates';
import { sumBy } from '../../utils/math';
import { createAndroidStepSource } from '../androidStepSource';
import { FakeStepCounterModule } from './FakeStepCounterModule';

const STEP_DURATION_MS = 500;
const RETENTION_MS = 48 * HOUR_MS;

/** A phone's sensor, and an app that stores the greatest count it has read for each hour. */
class PhoneSimulation {
  stepCounter = new FakeStepCounterModule();
  stepSource = createAndroidStepSource({ stepCounter: this.stepCounter });
  sensor = { bootCount: 1, counterValue: 52_000, elapsedMs: HOUR_MS, epochMs: Date.UTC(2027, 0) };
  storedCountsByHour = new Map();

  async logSample(counterValue = this.sensor.counterValue) {
    await this.stepCounter.logSample({ ...this.sensor, counterValue });
  }

  advanceTime(durationMs) {
    this.sensor.elapsedMs += durationMs;
    this.sensor.epochMs += durationMs;
  }

  async walkSteps(stepCount) {
    this.advanceTime(stepCount * STEP_DURATION_MS);
    this.sensor.counterValue += stepCount;
    await this.logSample();
  }

  shiftClock(offsetMs) {
    this.sensor.epochMs += offsetMs;
  }

  restartApp() {
    this.stepSource = createAndroidStepSource({ stepCounter: this.stepCounter });
  }

  rebootPhone() {
    const bootCount = this.sensor.bootCount + 1;
    this.sensor = { ...this.sensor, bootCount, counterValue: 0, elapsedMs: 0 };
    this.restartApp();
  }

  async syncSteps() {
    const hours = this.stepCounter.samples.map(sample => Math.floor(sample.epochMs / HOUR_MS));
    const ranges = hours.map(hour => ({ startMs: hour * HOUR_MS, endMs: (hour + 1) * HOUR_MS }));
    const counts = await this.stepSource.getStepCounts(ranges);
    hours.forEach((hour, index) => {
      const storedCount = this.storedCountsByHour.get(hour) ?? 0;
      this.storedCountsByHour.set(hour, Math.max(storedCount, counts[index]));
    });
    await this.stepSource.pruneHistory(this.sensor.epochMs - RETENTION_MS);
  }
}

const createAction = (method, argument = fc.constant(undefined)) =>
  fc.record({ method: fc.constant(method), argument });

const ACTION = fc.oneof(
  { arbitrary: createAction('walkSteps', fc.integer({ min: 1, max: 5000 })), weight: 3 },
  createAction('advanceTime', fc.integer({ min: 1, max: 72 * HOUR_MS })),
  createAction('shiftClock', fc.integer({ min: -6 * HOUR_MS, max: 6 * HOUR_MS })),
  createAction('logSample', fc.constantFrom(0, 2_147_483_647, 4_294_967_295)),
  createAction('rebootPhone'),
  createAction('restartApp'),
  createAction('syncSteps'),
);

it('stores each step once through reboots, spikes, false zeros, clock changes and pruning', async () => {
  const property = fc.asyncProperty(
    fc.array(ACTION, { maxLength: 40, size: 'max' }),
    async actions => {
      const phone = new PhoneSimulation();
      await phone.logSample();

      for (const { method, argument } of actions) {
        await phone[method](argument);
      }
      await phone.syncSteps();

      const walks = actions.filter(action => action.method === 'walkSteps');
      const storedCount = sumBy([...phone.storedCountsByHour.values()], count => count);
      expect(storedCount).toBe(sumBy(walks, walk => walk.argument));
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 500 });
});
