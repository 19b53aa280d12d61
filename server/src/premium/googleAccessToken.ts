import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../constants';
import type { ExpiringValue } from '../utils/expiringCache';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** The fields of the JSON key file that Google Cloud issues. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Exchanges a JWT signed by the service account for an OAuth access token. */
export async function fetchAccessToken(
  serviceAccount: ServiceAccount,
  nowMs: number,
  signal: AbortSignal,
): Promise<ExpiringValue<string>> {
  const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + HOUR_MS))
    .sign(serviceAccount.private_key);

  const response = await fetch(serviceAccount.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal,
  });
  const token = tokenResponseSchema.parse(await response.json());
  return { value: token.access_token, expiresAtMs: nowMs + token.expires_in * 1000 - MINUTE_MS };
}
