import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../platform/storage';

/** `service` names the keychain item. */
export function createTokenStorage(service: string): TokenStorage {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      await setGenericPassword('token', token, {
        service,
        // The background task can run while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
