import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearCoachChatMutation } from '../../store/endpoints/coachEndpoints';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';

/** Rendered only while the chat has messages, so a successful clear also closes its sheet. */
export function ClearChatButton() {
  const { t } = useTranslation();
  const [clearChat, { isError }] = useClearCoachChatMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('coach.clear.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('coach.clear.title')}
          message={t('coach.clear.message')}
          confirmLabel={t('coach.clear.confirm')}
          isDestructive
          onConfirm={clearChat}
          onCancel={() => setIsConfirming(false)}
        >
          {isError && <Notice message={t('common.saveFailed')} />}
        </ConfirmationSheet>
      )}
    </>
  );
}
