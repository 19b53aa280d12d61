import { defineRecord } from './defineRecord';

interface StepSyncState {
  /** Earlier steps are never stored: the first sync's midnight, or the time of a data deletion. */
  cutoffMs: number;
  trackingStartedAtMs: number;
  lastSyncedAtMs: number;
}

/** Null before the first sync. */
export const stepSyncRecord = defineRecord<StepSyncState | null>('stepSync', null);
