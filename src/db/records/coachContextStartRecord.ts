import { defineRecord } from './defineRecord';

/** The id of the first question since the summary was last sent. Null until there is one. */
export const coachContextStartRecord = defineRecord<string | null>('coachContextStart', null);
