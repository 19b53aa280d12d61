export const INVITE_CODE_LENGTH = 8;
/** Leaves out 0, O, 1, I and L, which are easily misread. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** `getRandomIndex` returns an integer from 0 to `length` − 1. */
export function generateInviteCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/**
 * Returns the upper-case code from a typed code, an invite link, or a pasted message that holds an
 * invite link. Returns null when `text` holds none.
 */
export function parseInviteCode(text: string): string | null {
  const codeInLink = /\/join\/([a-z\d]+)/i.exec(text)?.[1];
  const code = codeInLink ?? text.replace(/[\s-]/g, '');
  return code.length === INVITE_CODE_LENGTH && /^[a-z\d]+$/i.test(code) ? code.toUpperCase() : null;
}

/** `origin` is the server's, without a trailing slash. */
export function buildInviteUrl(origin: string, inviteCode: string): string {
  return `${origin}/join/${inviteCode}`;
}
