import fc from 'fast-check';
import { listStepDays } from '../../../db/stepDays';
import { MINUTE_MS } from '../../../domain/dates';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { DEFAULT_TIME_ZONE, setTimeZone } from '../../../test-utils/timeZone';
import { createLocks } from '../../../utils/locks';
import { sumBy } from '../../../utils/math';
import { syncSteps } from '../syncSteps';

const TIME_ZONES = [
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
];

const eventArbitrary = fc.oneof(
  fc.record({ type: fc.constant('walk'), stepCount: fc.integer({ min: 1, max: 2000 }) }),
  fc.record({ type: fc.constant('wait'), minuteCount: fc.oneof(fc.nat(30), fc.nat(5000)) }),
  fc.record({ type: fc.constant('changeTimeZone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
  fc.record({ type: fc.constant('sync'), scope: fc.constantFrom('full', 'incremental') }),
  fc.record({ type: fc.constant('restartDuringSync') }),
);

const EVENT_HANDLERS = {
  walk: ({ clock, stepSource }, { stepCount }) => stepSource.addSteps(stepCount, clock.getNowMs()),
  wait: ({ clock }, { minuteCount }) => clock.advanceBy(minuteCount * MINUTE_MS),
  changeTimeZone: (_, { timeZone }) => setTimeZone(timeZone),
  sync: (dependencies, { scope }) => syncSteps(dependencies, scope),
  // The process stops after the steps are written and before the sync state is.
  async restartDuringSync(dependencies) {
    jest.spyOn(dependencies.storage, 'setItem').mockRejectedValueOnce(new Error('stopped'));
    await expect(syncSteps(dependencies, 'full')).rejects.toThrow('stopped');
    dependencies.locks = createLocks();
  },
};

it('neither loses nor doubles a step in any order of syncs, restarts and time-zone changes', async () => {
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 10, maxLength: 40 }),
    async events => {
      setTimeZone(DEFAULT_TIME_ZONE);
      const dependencies = await createTestDependencies({ now: '2027-03-26T12:00' });
      await syncSteps(dependencies, 'full');

      for (const event of events) {
        await EVENT_HANDLERS[event.type](dependencies, event);
      }
      await syncSteps(dependencies, 'incremental');

      const days = await listStepDays(dependencies.database, {
        startDate: '2027-01-01',
        endDate: '2027-12-31',
      });
      expect(sumBy(days, day => day.stepCount)).toBe(sumBy(events, event => event.stepCount ?? 0));
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 100 });
});
