import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import type { PermissionStatus } from '../../platform/permissions';
import { useRequestNotificationPermissionMutation } from '../../store/endpoints/permissionEndpoints';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface Props {
  status: Exclude<PermissionStatus, 'granted'>;
}

export function NotificationPermissionCard({ status }: Props) {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const isDenied = status === 'denied';

  return (
    <Card isLarge tint="food" style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={isDenied ? BellOff : Bell} color="food" size={48} />
        <View style={styles.text}>
          <AppText variant="subheading">{t(`reminders.permission.${status}.title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`reminders.permission.${status}.message`)}
          </AppText>
        </View>
      </View>
      <Button
        isCompact
        label={t(isDenied ? 'common.openSettings' : 'reminders.permission.allow')}
        onPress={() => (isDenied ? links.openSystemSettings() : requestPermission())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.insideCard },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.insideCard },
  text: { flex: 1, gap: 2 },
});
