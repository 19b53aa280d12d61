import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** The free tier's ad. It advertises Premium, so no ad network sees the user. */
export function PremiumBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        leading={<Crown size={20} color={colors.achievement} />}
        title={t('premium.bannerTitle')}
        subtitle={t('premium.bannerSubtitle')}
        onPress={() => navigation.navigate('Paywall', { reason: 'ads' })}
      />
    </ListCard>
  );
}
