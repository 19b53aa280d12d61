import { useIsFocused, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useGetReminderOverviewQuery } from '../../store/endpoints/reminderEndpoints';
import { SettingsRow } from '../settings/SettingsRow';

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
      value={overview && t(overview.nextReminder ? 'reminders.on' : 'reminders.off')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
