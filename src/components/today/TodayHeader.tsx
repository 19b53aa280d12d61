import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { formatDate } from '../../i18n/formatDates';
import { useToday } from '../../store/hooks';
import { IconButton } from '../IconButton';
import { TabHeader } from '../TabHeader';

export function TodayHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();

  return (
    <TabHeader
      title={t('today.title')}
      overline={formatDate(today, isNarrow ? 'shortWeekdayMonthDay' : 'weekdayMonthDay')}
    >
      <IconButton
        icon={Sparkles}
        color="coach"
        label={t('today.coach')}
        onPress={() => requirePremium({ reason: 'coach' }, () => navigation.navigate('Coach'))}
      />
      <IconButton
        icon={Users}
        label={t('today.challenges')}
        onPress={() => navigation.navigate('Challenges')}
      />
      <IconButton
        icon={Settings}
        label={t('today.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}
