import { defineRecord } from './defineRecord';

/** True from a failed attempt to delete the server account until an attempt succeeds. */
export const deletionDelayRecord = defineRecord('deletionDelay', false);
