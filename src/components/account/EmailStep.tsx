import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { parseEmail } from '../../../contract/text';
import { useParsedField } from '../../hooks/useParsedField';
import { useRequestSignInCodeMutation } from '../../store/endpoints/accountEndpoints';
import { Button } from '../Button';
import { FormCard } from '../FormCard';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { TextLink } from '../TextLink';
import { RequestErrorNotice } from './RequestErrorNotice';
import { SignInBenefits } from './SignInBenefits';
import { SignInPage } from './SignInPage';

interface Props {
  header: ReactNode;
  initialEmail: string;
  isInvite: boolean;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ header, initialEmail, isInvite, isSessionExpired, onCodeSent }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestCode, { error, isLoading }] = useRequestSignInCodeMutation();
  const emailField = useParsedField({
    initialText: initialEmail,
    parseText: parseEmail,
    errorMessage: t('account.email.invalid'),
  });

  async function submitEmail() {
    const email = emailField.validateText();
    if (email === null || isLoading) {
      return;
    }
    // The next step's screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    const result = await requestCode(email);
    if (!result.error) {
      onCodeSent(email);
    }
  }

  return (
    <SignInPage
      header={header}
      icon={Users}
      title={t(isInvite ? 'account.email.inviteTitle' : 'account.email.title')}
      message={t(isInvite ? 'account.email.inviteMessage' : 'account.email.message')}
      footer={
        <>
          <RequestErrorNotice error={error} />
          <Button
            label={t(error ? 'common.retry' : 'account.email.submit')}
            isBusy={isLoading}
            onPress={submitEmail}
          />
        </>
      }
    >
      {isSessionExpired && <Notice color="achievement" message={t('account.sessionExpired')} />}
      <FormCard>
        <TextField
          {...emailField.inputProps}
          label={t('account.email.label')}
          placeholder={t('account.email.placeholder')}
          hint={t('account.email.hint')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submitEmail}
        />
      </FormCard>
      <SignInBenefits />
      <TextLink
        label={t('account.email.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SignInPage>
  );
}
