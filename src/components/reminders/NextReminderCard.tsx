import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toLocalDate } from '../../domain/dates';
import { useFormatTime } from '../../hooks/useFormatTime';
import { formatRelativeDate } from '../../i18n/formatDates';
import type { NextReminder } from '../../services/reminders/getReminderOverview';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface Props {
  reminder: NextReminder | null;
}

export function NextReminderCard({ reminder }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const formatTime = useFormatTime();
  const color = reminder ? 'primary' : 'textTertiary';
  const title = reminder
    ? t('dates.dateAndTime', {
        date: formatRelativeDate(toLocalDate(reminder.dueAtMs), today),
        time: formatTime(reminder.dueAtMs),
      })
    : t('reminders.next.noneTitle');

  return (
    <Card isLarge tint={reminder ? 'hero' : undefined} style={styles.card}>
      <IconTile icon={reminder ? BellRing : BellOff} color={color} size={48} />
      <View accessible style={styles.text}>
        <AppText variant="label" color={color}>
          {t('reminders.next.label')}
        </AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`reminders.next.${reminder?.type ?? 'noneMessage'}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.insideCard },
  text: { flex: 1, gap: 2 },
});
