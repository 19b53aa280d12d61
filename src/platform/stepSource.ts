import type { TimeRange } from '../domain/dates';
import type { PermissionStatus } from './permissions';
import type { Unsubscribe } from './subscription';

/** `unavailable` means that the phone has no step sensor. */
export type StepSourceStatus = PermissionStatus | 'unavailable';

export interface StepSource {
  getStatus(): Promise<StepSourceStatus>;
  requestPermission(): Promise<StepSourceStatus>;
  /** Keeps steps recorded while the app is closed. Idempotent; call it in the foreground. */
  startRecording(): Promise<void>;
  /** Returns the earliest instant for which the source can hold steps. */
  getHistoryStartMs(): Promise<number>;
  /** Returns one count for each range, in the order of `ranges`. */
  getStepCounts(ranges: TimeRange[]): Promise<number[]>;
  /** Reports the count since `startMs` whenever it changes. The count is for display only. */
  subscribeToLiveCount(startMs: number, listener: (stepCount: number) => void): Unsubscribe;
  /** Allows the source to discard its steps before `beforeMs`, which the app has stored. */
  pruneHistory(beforeMs: number): Promise<void>;
}
