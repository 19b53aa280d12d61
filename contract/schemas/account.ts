import { z } from 'zod/v3';
import {
  MAX_DISPLAY_NAME_LENGTH,
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
  type Account,
  type Session,
  type SignInRequest,
} from '../account';
import { createNameSchema, createTextSchema, emailSchema, type Schema } from './common';

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema: Schema<SignInRequest> = z.object({
  email: emailSchema,
  code: createTextSchema(parseSignInCode, `must have ${SIGN_IN_CODE_LENGTH} digits`),
});

export const accountUpdateSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
});

export const accountSchema: Schema<Account> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
});

export const sessionSchema: Schema<Session> = z.object({
  token: z.string().min(1),
  account: accountSchema,
});
