import { HOUR_MS, MINUTE_MS, type TimeRange } from '../domain/dates';
import type { Clock } from '../platform/device';
import type { StepSource } from '../platform/stepSource';
import type { Spec as PedometerModule } from './specs/NativePedometer';

const CORE_MOTION_HISTORY_MS = 7 * 24 * HOUR_MS;

export function createIosStepSource(pedometer: PedometerModule, clock: Clock): StepSource {
  let lastSubscriptionId = 0;

  async function queryStepCount({ startMs, endMs }: TimeRange): Promise<number> {
    const pastEndMs = Math.min(endMs, clock.getNowMs());
    // Core Motion rejects a reversed range.
    return startMs < pastEndMs ? pedometer.queryStepCount(startMs, pastEndMs) : 0;
  }

  return {
    getStatus: () => pedometer.getStatus(),
    getHistoryStartMs: async () => clock.getNowMs() - CORE_MOTION_HISTORY_MS,
    getStepCounts: ranges => Promise.all(ranges.map(queryStepCount)),

    async requestPermission() {
      // Core Motion has no request call. The first query shows the dialog, and fails on a refusal.
      const nowMs = clock.getNowMs();
      await pedometer.queryStepCount(nowMs - MINUTE_MS, nowMs).catch(() => {});
      return pedometer.getStatus();
    },

    subscribeToLiveCount(startMs, listener) {
      lastSubscriptionId += 1;
      const subscriptionId = lastSubscriptionId;
      const subscription = pedometer.onStepCount(event => {
        if (event.subscriptionId === subscriptionId) {
          listener(event.stepCount);
        }
      });
      pedometer.startUpdates(subscriptionId, startMs);

      return () => {
        subscription.remove();
        pedometer.stopUpdates(subscriptionId);
      };
    },

    // iOS records and discards step history by itself.
    startRecording: async () => {},
    pruneHistory: async () => {},
  };
}
