import type { TokenStorage } from '../platform/storage';

/** Leaves the stored token alone when another session has replaced `revokedToken`. */
export async function clearTokenIfCurrent(
  tokenStorage: TokenStorage,
  revokedToken: string,
): Promise<void> {
  if ((await tokenStorage.getToken()) === revokedToken) {
    await tokenStorage.clearToken();
  }
}
