import type { ReactNode } from 'react';
import { useGetAccountStateQuery } from '../../store/endpoints/accountEndpoints';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DisplayNameStep } from './DisplayNameStep';
import { SignInFlow } from './SignInFlow';

interface Props {
  /** True when the user came with an invite. */
  isInvite?: boolean;
  /** A whole screen. */
  children: ReactNode;
}

/** Shows sign-in in place of `children` until there is a session with a display name. */
export function SignInGate({ isInvite = false, children }: Props) {
  const accountQuery = useGetAccountStateQuery();
  const header = <ScreenHeader exit={isInvite ? 'close' : 'back'} />;

  if (!accountQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }
  const { account, expiredEmail } = accountQuery.data;
  if (!account) {
    return <SignInFlow header={header} isInvite={isInvite} expiredEmail={expiredEmail} />;
  }
  return account.displayName === null ? <DisplayNameStep header={header} /> : children;
}
