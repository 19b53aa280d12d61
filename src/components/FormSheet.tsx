import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface Props {
  title: string;
  message?: string;
  hasUnsavedChanges: boolean;
  /** The form's buttons, which stay above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
  /** Unmounted during the question, so the form's state belongs in the parent. */
  children: ReactNode;
}

/** A `BottomSheet` that asks, as a step of the same sheet, before it discards unsaved changes. */
export function FormSheet({ title, message, hasUnsavedChanges, footer, onClose, children }: Props) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const resumeEditing = () => setIsConfirmingDiscard(false);

  function requestClose() {
    // The iOS number pad has no return key, so a tap outside the sheet is how users hide it.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (hasUnsavedChanges) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return isConfirmingDiscard ? (
    <BottomSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      onClose={resumeEditing}
    >
      <Button label={t('common.discard')} variant="destructive" onPress={onClose} />
      <Button label={t('common.keepEditing')} variant="secondary" onPress={resumeEditing} />
    </BottomSheet>
  ) : (
    <BottomSheet title={title} message={message} footer={footer} onClose={requestClose}>
      {children}
    </BottomSheet>
  );
}
