import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormSheet } from '../FormSheet';
import { TextField } from '../TextField';
import { RequestErrorNotice } from './RequestErrorNotice';
import { useDisplayNameForm } from './useDisplayNameForm';

interface Props {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: Props) {
  const { t } = useTranslation();
  const form = useDisplayNameForm(displayName, onClose);

  return (
    <FormSheet
      hasUnsavedChanges={form.fieldProps.value !== displayName}
      title={t('account.name.editTitle')}
      message={t('account.name.editMessage')}
      footer={
        <>
          <RequestErrorNotice error={form.requestError} />
          <Button label={t('common.save')} isBusy={form.isSaving} onPress={form.saveName} />
        </>
      }
      onClose={onClose}
    >
      <TextField {...form.fieldProps} />
    </FormSheet>
  );
}
