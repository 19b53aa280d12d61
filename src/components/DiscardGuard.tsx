import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';

interface Props {
  hasUnsavedChanges: boolean;
  /** A form sets it before it leaves after a save, which happens before the next render. */
  isSavedRef: RefObject<boolean>;
  onDiscard?: () => unknown;
}

/** Asks before Back, a swipe or Close leaves a form with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges, isSavedRef, onDiscard }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmationSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={async () => {
        await onDiscard?.();
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
