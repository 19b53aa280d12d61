import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CoachBubble } from './CoachBubble';
import { TypingDot } from './TypingDot';

const DOT_DELAYS_MS = [0, 160, 320];

export function TypingIndicator() {
  const { t } = useTranslation();
  useAnnouncement(t('coach.waiting'));

  return (
    <CoachBubble>
      <View accessible role="progressbar" aria-label={t('coach.waiting')} style={styles.dots}>
        {DOT_DELAYS_MS.map(delayMs => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </CoachBubble>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 5, paddingVertical: 7 },
});
