import { randomInt } from 'node:crypto';
import type { Request } from 'express';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  type SignInRequest,
} from '../../../contract/account';
import { MINUTE_MS } from '../constants';
import type { AppContext } from '../dependencies';
import { hashWithSecret } from '../utils/hashWithSecret';

const MAX_ATTEMPT_COUNT = 5;

const ACTION_TEXTS = {
  signIn: 'sign in to Stepmint',
  accountDeletion: 'delete your Stepmint account',
};

/** A code works only for the purpose that its mail states. */
type CodePurpose = keyof typeof ACTION_TEXTS;

interface EmailCode extends SignInRequest {
  purpose: CodePurpose;
}

function hashEmailCode(secret: string, { email, code, purpose }: EmailCode) {
  return {
    emailHash: hashWithSecret(secret, email),
    codeHash: hashWithSecret(secret, `${purpose} ${email} ${code}`),
  };
}

/** Replaces any earlier code. It behaves alike whether or not the address has an account. */
export async function sendEmailCode(
  { pool, mailer, clock, config, rateLimiter }: AppContext,
  request: Request,
  { email, purpose }: Omit<EmailCode, 'code'>,
): Promise<void> {
  await rateLimiter.countByIp('codeRequestsPerIp', request);
  await rateLimiter.countByKey('codeRequestsPerEmail', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const { emailHash, codeHash } = hashEmailCode(config.hashSecret, { email, code, purpose });
  const nowMs = clock.getNowMs();
  const expiresAt = new Date(nowMs + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS);

  await pool.query('DELETE FROM email_codes WHERE expires_at <= $1', [new Date(nowMs)]);
  await pool.query(
    `INSERT INTO email_codes (email_hash, code_hash, remaining_attempt_count, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = $2, remaining_attempt_count = $3, expires_at = $4`,
    [emailHash, codeHash, MAX_ATTEMPT_COUNT, expiresAt],
  );
  await mailer.sendMail({
    to: email,
    subject: `${code} is your Stepmint code`,
    text: [
      `Enter this code to ${ACTION_TEXTS[purpose]}:`,
      code,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. If you didn't ask for it, you can ignore this email.`,
    ].join('\n\n'),
  });
}

/** Returns false for a code that is wrong, expired, already used or out of attempts. */
export async function redeemEmailCode(
  { pool, clock, config, rateLimiter }: AppContext,
  request: Request,
  emailCode: EmailCode,
): Promise<boolean> {
  await rateLimiter.countByIp('codeAttemptsPerIp', request);
  await rateLimiter.countByKey('codeAttemptsPerEmail', emailCode.email);

  const { emailHash, codeHash } = hashEmailCode(config.hashSecret, emailCode);
  // One statement compares and counts, so concurrent requests cannot share an attempt.
  const { rows } = await pool.query<{ isMatch: boolean }>(
    `UPDATE email_codes
     SET remaining_attempt_count =
       CASE WHEN code_hash = $2 THEN 0 ELSE remaining_attempt_count - 1 END
     WHERE email_hash = $1 AND remaining_attempt_count > 0 AND expires_at > $3
     RETURNING code_hash = $2 AS "isMatch"`,
    [emailHash, codeHash, new Date(clock.getNowMs())],
  );
  return rows[0]?.isMatch ?? false;
}
