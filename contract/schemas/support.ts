import { z } from 'zod/v3';
import { MAX_SUPPORT_MESSAGE_LENGTH, type SupportRequest } from '../support';
import { emailSchema, receiptSchema, type Schema } from './common';

export const supportRequestSchema: Schema<SupportRequest> = z.object({
  replyAddress: emailSchema,
  message: z.string().trim().min(1).max(MAX_SUPPORT_MESSAGE_LENGTH),
  receipt: receiptSchema,
});
