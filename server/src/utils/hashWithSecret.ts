import { createHmac } from 'node:crypto';

/** Codes and addresses are few enough to enumerate, so an unkeyed hash would not hide them. */
export function hashWithSecret(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}
