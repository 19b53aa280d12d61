import { z } from 'zod/v3';
import { ERROR_STATUSES, type ErrorResponse, type ServerErrorCode } from '../errors';
import type { StoreReceipt } from '../premium';
import { parseEmail, parseName } from '../text';

const MAX_RECEIPT_FIELD_LENGTH = 16_384;

/** A schema that parses any input to `Output`. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Wraps a parser that returns null for invalid text, so that forms and the server share it. */
export function createTextSchema(parseText: (text: string) => string | null, message: string) {
  return z.string().transform(parseText).pipe(z.string({ message }));
}

export function createNameSchema(maxLength: number) {
  return createTextSchema(
    text => parseName(text, maxLength),
    `must have 1 to ${maxLength} characters`,
  );
}

export const emailSchema = createTextSchema(parseEmail, 'must be one email address');

export const quantitySchema = z.number().finite().min(0);

// ISO 8601 has a year 0, which PostgreSQL refuses.
export const dateSchema = z
  .string()
  .date()
  .refine(date => date >= '1970', 'must be in 1970 or later');

// A pipe stops at the length error. The pattern would overflow the stack on several megabytes.
const receiptFieldSchema = z
  .string()
  .max(MAX_RECEIPT_FIELD_LENGTH, `must have at most ${MAX_RECEIPT_FIELD_LENGTH} characters`)
  .pipe(z.string().regex(/^[!-~]+$/, 'must be printable ASCII'));

export const receiptSchema: Schema<StoreReceipt | null> = z
  .discriminatedUnion('store', [
    z.object({
      store: z.literal('apple'),
      signedTransaction: receiptFieldSchema,
      signedRenewalInfo: receiptFieldSchema.nullable(),
    }),
    z.object({ store: z.literal('google'), purchaseToken: receiptFieldSchema }),
  ])
  .nullable()
  .default(null);

export const emptyResponseSchema = z.void();

export const errorResponseSchema: Schema<ErrorResponse> = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as [ServerErrorCode]),
    message: z.string(),
  }),
});
