export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export interface Account {
  id: string;
  email: string;
  /** Null until the user chooses one. Creating or joining a challenge requires it. */
  displayName: string | null;
}

export interface SignInRequest {
  email: string;
  code: string;
}

export interface Session {
  token: string;
  account: Account;
}

/** Returns the digits of a typed or pasted code, such as "123 456", or null when it is not one. */
export function parseSignInCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '');
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
