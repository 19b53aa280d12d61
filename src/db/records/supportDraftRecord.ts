import type { SupportRequest } from '../../../contract/support';
import { defineRecord } from './defineRecord';

export type SupportDraft = Omit<SupportRequest, 'receipt'>;

/** A request that failed to send. After a success, only its reply address remains. */
export const supportDraftRecord = defineRecord<SupportDraft>('supportDraft', {
  replyAddress: '',
  message: '',
});
