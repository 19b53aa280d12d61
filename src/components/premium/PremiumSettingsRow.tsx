import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { SettingsRow } from '../settings/SettingsRow';

export function PremiumSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useAppSelector(state => state.entitlement?.plan ?? 'free');

  return (
    <SettingsRow
      icon={Crown}
      color="achievement"
      title={t('premium.title')}
      value={t(`premium.plans.${plan}`)}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
