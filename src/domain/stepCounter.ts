import { sumBy } from '../utils/math';
import type { TimeRange } from './dates';

/** A sprinter's cadence, which nobody sustains. */
const MAX_STEPS_PER_SECOND = 5;
/** The sensor holds steps back until it is sure of a walk, then reports them together. */
const MAX_BURST_STEP_COUNT = 100;

export interface SensorEventTime {
  bootCount: number;
  /** Time since boot. Unlike `epochMs`, it is not affected by a clock change. */
  elapsedMs: number;
  epochMs: number;
}

/** A raw reading of Android's step counter, which is cumulative since boot. */
export interface CounterSample extends SensorEventTime {
  counterValue: number;
}

interface StepDelta {
  epochMs: number;
  stepCount: number;
}

interface AcceptedSample<Sample> {
  sample: Sample;
  stepCount: number;
}

function getPlausibleIncrease(previous: CounterSample, sample: CounterSample): number | null {
  const increase = sample.counterValue - previous.counterValue;
  const elapsedSeconds = Math.max(sample.elapsedMs - previous.elapsedMs, 0) / 1000;
  const maxIncrease = MAX_BURST_STEP_COUNT + MAX_STEPS_PER_SECOND * elapsedSeconds;
  return increase >= 0 && increase <= maxIncrease ? increase : null;
}

/**
 * A reading that falls, or rises impossibly fast, is an outlier and counts nothing. If the next
 * reading continues from the outlier, the sensor was reset and counting resumes from there.
 * A later sample never changes the result for an earlier one, because stored counts are final.
 */
function acceptSamples<Sample extends CounterSample>(samples: Sample[]): AcceptedSample<Sample>[] {
  const [firstSample, ...laterSamples] = samples;
  if (!firstSample) {
    return [];
  }

  const acceptedSamples = [{ sample: firstSample, stepCount: 0 }];
  let baseline: CounterSample = firstSample;
  let outlier: CounterSample | null = null;

  for (const sample of laterSamples) {
    if (sample.bootCount !== baseline.bootCount) {
      baseline = { ...sample, counterValue: 0, elapsedMs: 0 };
      outlier = null;
    }
    if (sample.counterValue === outlier?.counterValue) {
      continue;
    }

    const origins: CounterSample[] = outlier ? [baseline, outlier] : [baseline];
    const increases = origins.flatMap(origin => getPlausibleIncrease(origin, sample) ?? []);
    if (increases.length === 0) {
      outlier = sample;
    } else {
      acceptedSamples.push({ sample, stepCount: Math.min(...increases) });
      baseline = sample;
      outlier = null;
    }
  }
  return acceptedSamples;
}

/** `samples` are in the order that they were logged. The first one is only a baseline. */
export function computeStepDeltas(samples: CounterSample[]): StepDelta[] {
  return acceptSamples(samples)
    .filter(({ stepCount }) => stepCount > 0)
    .map(({ sample, stepCount }) => ({ epochMs: sample.epochMs, stepCount }));
}

export function sumStepDeltas(deltas: StepDelta[], { startMs, endMs }: TimeRange): number {
  return sumBy(deltas, ({ epochMs, stepCount }) =>
    epochMs >= startMs && epochMs < endMs ? stepCount : 0,
  );
}

/**
 * Adds the detected steps that the counter, which lags, has not reported yet. `range` needs an end,
 * because a clock that was set back leaves samples with future dates.
 */
export function computeLiveStepCount(
  samples: CounterSample[],
  detectedSteps: SensorEventTime[],
  range: TimeRange,
): { stepCount: number; unreportedSteps: SensorEventTime[] } {
  const lastSample = acceptSamples(samples).pop()?.sample;
  const unreportedSteps = detectedSteps.filter(
    step =>
      step.epochMs >= range.startMs &&
      (step.bootCount !== lastSample?.bootCount || step.elapsedMs > lastSample.elapsedMs),
  );
  const reportedCount = sumStepDeltas(computeStepDeltas(samples), range);
  return { stepCount: reportedCount + unreportedSteps.length, unreportedSteps };
}

/**
 * Returns the latest sample that can start the log without changing any delta at or after
 * `beforeMs`. An outlier never can.
 */
export function findPruneBaseline<Sample extends CounterSample>(
  samples: Sample[],
  beforeMs: number,
): Sample | undefined {
  const firstRecentIndex = samples.findIndex(sample => sample.epochMs >= beforeMs);
  const oldSamples = firstRecentIndex === -1 ? samples : samples.slice(0, firstRecentIndex);
  return acceptSamples(oldSamples).pop()?.sample;
}
