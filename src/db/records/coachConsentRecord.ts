import { defineRecord } from './defineRecord';

/** Whether the user agrees to attach their summary to coach requests. */
export const coachConsentRecord = defineRecord<boolean>('coachConsent', false);
