import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../platform/storage';

const KEYCHAIN_ITEM = { service: 'app.stepmint.token' };

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword(KEYCHAIN_ITEM);
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword('token', token, {
      ...KEYCHAIN_ITEM,
      // The background task can run while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
