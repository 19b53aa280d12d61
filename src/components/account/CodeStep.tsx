import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '../../../contract/account';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import {
  useRequestSignInCodeMutation,
  useSignInMutation,
} from '../../store/endpoints/accountEndpoints';
import { spacing, textVariants } from '../../theme';
import { Button } from '../Button';
import { FormCard } from '../FormCard';
import { Notice } from '../Notice';
import { ScreenHeader } from '../ScreenHeader';
import { TextField } from '../TextField';
import { TextLink } from '../TextLink';
import { RequestErrorNotice } from './RequestErrorNotice';
import { SignInPage } from './SignInPage';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const [signIn, signInRequest] = useSignInMutation();
  const [requestCode, resendRequest] = useRequestSignInCodeMutation();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const isCodeRefused = signInRequest.error?.code === 'invalid_code';
  // After a success, this step stays on screen until the session has been read back.
  const isSigningIn = signInRequest.isLoading || signInRequest.isSuccess;

  async function submitCode(codeText: string) {
    const code = parseSignInCode(codeText);
    if (code === null) {
      setFieldError(t('account.code.incomplete', { length: SIGN_IN_CODE_LENGTH }));
    } else if (!isSigningIn) {
      Keyboard.dismiss();
      resendRequest.reset();
      const { error } = await signIn({ email, code });
      setFieldError(error?.code === 'invalid_code' ? t('account.code.refused') : null);
    }
  }

  function changeText(nextText: string) {
    setText(nextText);
    setFieldError(null);
    if (parseSignInCode(nextText) !== null) {
      submitCode(nextText);
    }
  }

  const { runAction: resendCode } = useExclusiveAction(async () => {
    changeText('');
    signInRequest.reset();
    await requestCode(email);
  });

  return (
    <SignInPage
      header={<ScreenHeader onExit={onChangeEmail} />}
      icon={MailCheck}
      title={t('account.code.title')}
      message={t('account.code.message', {
        email,
        length: SIGN_IN_CODE_LENGTH,
        lifetimeMin: SIGN_IN_CODE_LIFETIME_MIN,
      })}
      footer={
        <>
          {resendRequest.isSuccess && (
            <Notice color="primary" icon={MailCheck} message={t('account.code.resent')} />
          )}
          {!isCodeRefused && (
            <RequestErrorNotice error={signInRequest.error ?? resendRequest.error} />
          )}
          <Button
            label={t('account.code.submit')}
            isBusy={isSigningIn || resendRequest.isLoading}
            onPress={() => submitCode(text)}
          />
        </>
      }
    >
      <FormCard>
        <TextField
          label={t('account.code.label')}
          value={text}
          error={fieldError}
          onChangeText={changeText}
          placeholder={'•'.repeat(SIGN_IN_CODE_LENGTH)}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          inputStyle={styles.input}
        />
      </FormCard>
      <View style={styles.links}>
        <TextLink label={t('account.code.resend')} onPress={resendCode} />
        <TextLink
          label={t('account.code.changeEmail')}
          color="textSecondary"
          onPress={onChangeEmail}
        />
      </View>
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: textVariants.title.fontSize,
    fontWeight: '700',
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
