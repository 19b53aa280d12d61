import type { SerializedError } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { RequestErrorNotice } from './RequestErrorNotice';

interface Props {
  action: 'signOut' | 'deletion';
  sendRequest: () => Promise<{ error?: SerializedError }>;
  onClose: () => void;
}

/** Confirms signing out or deleting the account. */
export function EndSessionSheet({ action, sendRequest, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [error, setError] = useState<SerializedError>();

  async function endSession() {
    const result = await sendRequest();
    setError(result.error);
    if (!result.error) {
      showToast({ message: t(`account.${action}.done`) });
      onClose();
    } else if (result.error.code === 'unauthorized') {
      // The signed-out screen replaces this sheet, and would look like a completed deletion.
      showToast({ message: t('account.deletion.sessionExpired') });
    }
  }

  return (
    <ConfirmationSheet
      title={t(`account.${action}.title`)}
      message={t(`account.${action}.message`)}
      confirmLabel={t(`account.${action}.confirm`)}
      isDestructive={action === 'deletion'}
      onConfirm={endSession}
      onCancel={onClose}
    >
      <RequestErrorNotice error={error} />
    </ConfirmationSheet>
  );
}
