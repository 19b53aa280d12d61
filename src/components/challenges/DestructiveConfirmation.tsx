import type { SerializedError } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { RequestErrorNotice } from '../account/RequestErrorNotice';
import { Button } from '../Button';

interface Props {
  confirmLabel: string;
  error: SerializedError | undefined;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

/** The last step of a sheet that is already open. iOS cannot present a second one over it. */
export function DestructiveConfirmation({ confirmLabel, error, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <RequestErrorNotice error={error} />
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
