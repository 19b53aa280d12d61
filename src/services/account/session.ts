import type { Account, Session } from '../../../contract/account';
import { ApiError } from '../../api/apiError';
import { accountRecord } from '../../db/records/accountRecord';
import { challengeCacheRecord, pruneLeaderboardRecords } from '../../db/records/challengeRecords';
import type { Dependencies } from '../../platform/dependencies';

interface AccountState {
  /** Null while signed out. */
  account: Account | null;
  /** Set when the server, not the user, ended the last session. */
  expiredEmail: string | null;
}

/** A token alone is not a session: the iOS keychain keeps it after the app is uninstalled. */
export async function getSession({ storage, tokenStorage }: Dependencies): Promise<Session | null> {
  const account = await accountRecord.read(storage);
  if (!account) {
    return null;
  }
  const token = await tokenStorage.getToken();
  return token === null ? null : { token, account };
}

export async function requireSession(dependencies: Dependencies): Promise<Session> {
  const session = await getSession(dependencies);
  if (!session) {
    throw new ApiError('unauthorized', 'The request requires a session, and none is stored');
  }
  return session;
}

export async function getAccountState(dependencies: Dependencies): Promise<AccountState> {
  const session = await getSession(dependencies);
  if (session) {
    return { account: session.account, expiredEmail: null };
  }
  const expiredAccount = await accountRecord.read(dependencies.storage);
  return { account: null, expiredEmail: expiredAccount?.email ?? null };
}

/** Drops a response that arrives after a sign-out, a change of account or a data deletion. */
export function writeIfSessionIsCurrent(
  dependencies: Dependencies,
  session: Session,
  writeRecords: () => Promise<void>,
): Promise<void> {
  return dependencies.locks.runExclusive('account', async () => {
    const currentSession = await getSession(dependencies);
    if (currentSession?.token === session.token) {
      await writeRecords();
    }
  });
}

export function deleteAccountRecords({ locks, storage }: Dependencies): Promise<void> {
  return locks.runExclusive('account', async () => {
    await storage.removeItem(accountRecord.key);
    await storage.removeItem(challengeCacheRecord.key);
    await pruneLeaderboardRecords(storage, []);
  });
}
