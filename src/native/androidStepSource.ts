import { getDayRange, toLocalDate, toTimeRange } from '../domain/dates';
import {
  computeLiveStepCount,
  computeStepDeltas,
  findPruneBaseline,
  sumStepDeltas,
  type SensorEventTime,
} from '../domain/stepCounter';
import type { Clock } from '../platform/device';
import type { StepSource, StepSourceStatus } from '../platform/stepSource';
import type { PermissionHistory } from './permissionHistory';
import type { LoggedSample, Spec as StepCounterModule } from './specs/NativeStepCounter';

interface Options {
  stepCounter: StepCounterModule;
  clock: Clock;
  permissionHistory: PermissionHistory;
  showPermissionDialog: () => Promise<unknown>;
}

/** Android keeps no step history, so counts come from the step service's log of raw samples. */
export function createAndroidStepSource({
  stepCounter,
  clock,
  permissionHistory,
  showPermissionDialog,
}: Options): StepSource {
  let samples: LoggedSample[] = [];
  let subscriberCount = 0;

  function getLastSampleId(): number {
    return samples[samples.length - 1]?.id ?? 0;
  }

  async function loadNewSamples(): Promise<void> {
    const newSamples = await stepCounter.readSamples(getLastSampleId());
    // A concurrent call may have appended the same samples.
    samples = samples.concat(newSamples.filter(sample => sample.id > getLastSampleId()));
  }

  async function getStatus(): Promise<StepSourceStatus> {
    if (!(await stepCounter.hasSensor())) {
      return 'unavailable';
    }
    return permissionHistory.getStatus(await stepCounter.hasPermission());
  }

  function subscribeToLiveCount(startMs: number, listener: (stepCount: number) => void) {
    let unreportedSteps: SensorEventTime[] = [];
    let maxStepCount = 0;
    let isSubscribed = true;

    function reportCount(): void {
      const { endMs } = toTimeRange(getDayRange(toLocalDate(clock.getNowMs())));
      const liveCount = computeLiveStepCount(samples, unreportedSteps, { startMs, endMs });
      unreportedSteps = liveCount.unreportedSteps;
      maxStepCount = Math.max(maxStepCount, liveCount.stepCount);
      // An unchanged count is reported too: the app syncs on a report, and detected steps can be
      // stored only after the counter has logged them.
      if (isSubscribed) {
        listener(maxStepCount);
      }
    }

    function refreshCount(): void {
      // After a failed read, the detected steps keep the count moving until the next read.
      loadNewSamples().then(reportCount, reportCount);
    }

    const sampleSubscription = stepCounter.onSampleLogged(refreshCount);
    const detectorSubscription = stepCounter.onStepDetected(step => {
      unreportedSteps.push(step);
      reportCount();
    });
    subscriberCount += 1;
    stepCounter.setLiveUpdatesEnabled(true);
    refreshCount();

    return () => {
      isSubscribed = false;
      sampleSubscription.remove();
      detectorSubscription.remove();
      subscriberCount -= 1;
      stepCounter.setLiveUpdatesEnabled(subscriberCount > 0);
    };
  }

  return {
    getStatus,
    subscribeToLiveCount,
    startRecording: () => stepCounter.startService(),

    async requestPermission() {
      if ((await stepCounter.hasSensor()) && !(await stepCounter.hasPermission())) {
        await showPermissionDialog();
        await permissionHistory.recordRequest();
      }
      return getStatus();
    },

    async getHistoryStartMs() {
      await loadNewSamples();
      // The first sample is only a baseline, and can be dated days before recording began.
      return computeStepDeltas(samples).reduce(
        (earliestMs, delta) => Math.min(earliestMs, delta.epochMs),
        clock.getNowMs(),
      );
    },

    async getStepCounts(ranges) {
      await loadNewSamples();
      const deltas = computeStepDeltas(samples);
      return ranges.map(range => sumStepDeltas(deltas, range));
    },

    async pruneHistory(beforeMs) {
      await loadNewSamples();
      const baseline = findPruneBaseline(samples, beforeMs);
      if (baseline && baseline !== samples[0]) {
        await stepCounter.deleteSamples(baseline.id);
        samples = samples.filter(sample => sample.id >= baseline.id);
      }
    },
  };
}
