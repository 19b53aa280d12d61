import { ApiError } from '../../api/apiError';
import { deletionDelayRecord } from '../../db/records/deletionDelayRecord';
import type { Dependencies } from '../../platform/dependencies';

/** Signs the phone out, and keeps the token for `finishAccountDeletion` alone. */
export async function queueAccountDeletion({
  deletionTokenStorage,
  tokenStorage,
}: Dependencies): Promise<void> {
  const token = await tokenStorage.getToken();
  if (token !== null) {
    await deletionTokenStorage.setToken(token);
    await tokenStorage.clearToken();
  }
}

/** Deletes the queued account, if any. It stays queued when this rejects with an `ApiError`. */
export function finishAccountDeletion(dependencies: Dependencies): Promise<void> {
  const { api, deletionTokenStorage, locks, storage } = dependencies;
  return locks.runExclusive('accountDeletion', async () => {
    const token = await deletionTokenStorage.getToken();
    if (token === null) {
      return;
    }
    try {
      await api.account.deleteAccount(token);
    } catch (error) {
      // An earlier request can have deleted the account without its response arriving.
      const isAlreadyDeleted = error instanceof ApiError && error.code === 'unauthorized';
      if (!isAlreadyDeleted) {
        await deletionDelayRecord.write(storage, true);
        throw error;
      }
    }
    await storage.removeItem(deletionDelayRecord.key);
    await deletionTokenStorage.clearToken();
  });
}

export function isAccountDeletionDelayed({ storage }: Dependencies): Promise<boolean> {
  return deletionDelayRecord.read(storage);
}
