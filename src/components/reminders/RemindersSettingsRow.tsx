import { useIsFocused, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import type { ReminderOverview } from '../../services/reminders/getReminderOverview';
import { useGetReminderOverviewQuery } from '../../store/endpoints/reminderEndpoints';
import { SettingsRow } from '../settings/SettingsRow';

function hasEnabledReminder({ permissionStatus, settings }: ReminderOverview): boolean {
  return (
    permissionStatus === 'granted' && (settings.isNudgeEnabled || settings.weighInTime !== null)
  );
}

export function RemindersSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: overview } = useGetReminderOverviewQuery(undefined, { skip: !isFocused });

  return (
    <SettingsRow
      icon={Bell}
      color="food"
      title={t('reminders.title')}
      value={overview && t(hasEnabledReminder(overview) ? 'reminders.on' : 'reminders.off')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
