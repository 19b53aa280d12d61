import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormCard } from '../FormCard';
import { TextField } from '../TextField';
import { RequestErrorNotice } from './RequestErrorNotice';
import { SignInPage } from './SignInPage';
import { useDisplayNameForm } from './useDisplayNameForm';

interface Props {
  header: ReactNode;
}

export function DisplayNameStep({ header }: Props) {
  const { t } = useTranslation();
  const form = useDisplayNameForm('');

  return (
    <SignInPage
      header={header}
      icon={UserRound}
      title={t('account.name.title')}
      message={t('account.name.message')}
      footer={
        <>
          <RequestErrorNotice error={form.requestError} />
          <Button label={t('common.continue')} isBusy={form.isSaving} onPress={form.saveName} />
        </>
      }
    >
      <FormCard>
        <TextField {...form.fieldProps} />
      </FormCard>
    </SignInPage>
  );
}
