import type { Account } from '../../contract/account';
import { accountRecord } from '../../src/db/records/accountRecord';
import type { FakeDependencies } from '../fakes/createFakeDependencies';

/** Adds Alex to the fake backend, and signs the phone in without a code. */
export async function seedSession({ api, storage }: FakeDependencies): Promise<Account> {
  const account = api.backend.addUser({ email: 'alex@example.com', displayName: 'Alex' });
  await api.account.signInAs(account);
  await accountRecord.write(storage, account);
  return account;
}
