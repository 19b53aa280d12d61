import type { LocalDate } from '../dates';
import { STEP_INTERVAL_MS, type StepDay, type StepInterval } from '../steps';

/** A date's steps in about a tenth of the JSON that one object for each interval would take. */
export interface PackedStepDay {
  date: LocalDate;
  stepGoal: number;
  /** The start of the date's first interval with steps. */
  startMs: number;
  /** One count for each consecutive interval from `startMs`, with 0 where there were no steps. */
  stepCounts: number[];
}

/** The intervals of each date must be in ascending order. */
export function packStepDays(days: StepDay[], intervals: StepInterval[]): PackedStepDay[] {
  const intervalsByDate: Record<LocalDate, StepInterval[]> = {};
  for (const interval of intervals) {
    (intervalsByDate[interval.date] ??= []).push(interval);
  }
  return days.map(({ date, stepGoal }) => ({
    date,
    stepGoal,
    ...packIntervals(intervalsByDate[date] ?? []),
  }));
}

function packIntervals(intervals: StepInterval[]): Pick<PackedStepDay, 'startMs' | 'stepCounts'> {
  const startMs = intervals[0]?.startMs ?? 0;
  const sparseCounts: (number | undefined)[] = [];
  for (const interval of intervals) {
    sparseCounts[(interval.startMs - startMs) / STEP_INTERVAL_MS] = interval.stepCount;
  }
  return { startMs, stepCounts: Array.from(sparseCounts, stepCount => stepCount ?? 0) };
}

export function unpackStepDay({ date, startMs, stepCounts }: PackedStepDay): StepInterval[] {
  return stepCounts
    .map((stepCount, index) => ({ startMs: startMs + index * STEP_INTERVAL_MS, date, stepCount }))
    .filter(interval => interval.stepCount > 0);
}
