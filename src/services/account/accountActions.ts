import type { SignInRequest } from '../../../contract/account';
import { accountRecord } from '../../db/records/accountRecord';
import type { Dependencies } from '../../platform/dependencies';
import { finishAccountDeletion } from '../deletion/accountDeletion';
import { deleteAccountRecords, requireSession, writeIfSessionIsCurrent } from './session';

export async function requestSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  // A deletion that is still pending would later remove the account that the user signs in to.
  await finishAccountDeletion(dependencies);
  await dependencies.api.account.requestSignInCode(email);
}

export async function signIn(dependencies: Dependencies, request: SignInRequest): Promise<void> {
  // Before the request, so that the new token is never stored beside another account's records.
  await deleteAccountRecords(dependencies);
  const account = await dependencies.api.account.signIn(request);
  await accountRecord.write(dependencies.storage, account);
}

export async function setDisplayName(
  dependencies: Dependencies,
  displayName: string,
): Promise<void> {
  const session = await requireSession(dependencies);
  const account = await dependencies.api.account.setDisplayName(displayName);
  await writeIfSessionIsCurrent(dependencies, session, () =>
    accountRecord.write(dependencies.storage, account),
  );
}

export async function signOut(dependencies: Dependencies): Promise<void> {
  await deleteAccountRecords(dependencies);
  await dependencies.api.account.signOut();
}

export async function deleteAccount(dependencies: Dependencies): Promise<void> {
  await dependencies.api.account.deleteAccount();
  await deleteAccountRecords(dependencies);
}
