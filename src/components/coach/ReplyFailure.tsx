import type { SerializedError } from '@reduxjs/toolkit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CoachBubble } from './CoachBubble';

const EXPLAINED_ERROR_CODES = ['network', 'premium_required', 'rate_limited'] as const;

interface Props {
  /** Undefined when the app has restarted since the question was asked. */
  error: SerializedError | undefined;
  onRetry: () => void;
}

export function ReplyFailure({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const errorCode = EXPLAINED_ERROR_CODES.find(code => code === error?.code) ?? 'other';
  const message = t(`coach.failures.${error ? errorCode : 'unanswered'}`);
  useAnnouncement(message);

  return (
    <CoachBubble>
      <AppText role="alert" color="error">
        {message}
      </AppText>
      <Button
        label={t('common.retry')}
        icon={RotateCcw}
        variant="secondary"
        isCompact
        onPress={onRetry}
        style={styles.retryButton}
      />
    </CoachBubble>
  );
}

const styles = StyleSheet.create({
  retryButton: { alignSelf: 'flex-start' },
});
