import { z } from 'zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
  type Account,
  type Session,
  type SignInRequest,
} from '../account';
import { createNameSchema, createTextSchema, emailSchema } from './common';

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema: z.ZodType<SignInRequest> = z.object({
  email: emailSchema,
  code: createTextSchema(parseSignInCode, `must have ${SIGN_IN_CODE_LENGTH} digits`),
});

export const accountUpdateSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
});

export const accountSchema: z.ZodType<Account> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
});

export const sessionSchema: z.ZodType<Session> = z.object({
  token: z.string().min(1),
  account: accountSchema,
});
