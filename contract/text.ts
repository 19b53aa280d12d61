const MAX_EMAIL_LENGTH = 254;
// Excludes every character that could add a second address or a header to a mail.
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~.-]+@([a-z\d-]+\.)+[a-z\d-]{2,}$/;

/** Returns the trimmed, lower-case address, or null when `text` is not one email address. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/**
 * Returns a display or challenge name as one trimmed line, or null when it is empty or longer than
 * `maxLength`. Direction controls are removed because they reorder the text around the name.
 */
export function parseName(text: string, maxLength: number): string | null {
  const name = text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return name.length > 0 && name.length <= maxLength ? name : null;
}
