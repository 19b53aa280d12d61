import { type ReactNode, useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface Props {
  header: ReactNode;
  isInvite: boolean;
  expiredEmail: string | null;
}

export function SignInFlow({ header, isInvite, expiredEmail }: Props) {
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  }
  return (
    <EmailStep
      header={header}
      initialEmail={email}
      isInvite={isInvite}
      isSessionExpired={expiredEmail !== null}
      onCodeSent={recipient => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
