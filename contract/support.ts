import type { StoreReceipt } from './premium';

export const MAX_SUPPORT_MESSAGE_LENGTH = 4000;

export interface SupportRequest {
  replyAddress: string;
  message: string;
  /** A verified receipt flags the request as priority. */
  receipt: StoreReceipt | null;
}
