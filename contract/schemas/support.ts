import { z } from 'zod';
import { MAX_SUPPORT_MESSAGE_LENGTH, type SupportRequest } from '../support';
import { emailSchema, receiptSchema } from './common';

export const supportRequestSchema: z.ZodType<SupportRequest> = z.object({
  replyAddress: emailSchema,
  message: z.string().trim().min(1).max(MAX_SUPPORT_MESSAGE_LENGTH),
  receipt: receiptSchema,
});
