import Crown from 'lucide-react-native/icons/crown';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '../../store/hooks';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const TIERS = {
  priority: { icon: Crown, color: 'achievement' },
  standard: { icon: LifeBuoy, color: 'coach' },
} as const;

export function SupportTierCard() {
  const { t } = useTranslation();
  const tier = useIsPremium() ? 'priority' : 'standard';
  const { icon, color } = TIERS[tier];

  return (
    <ListCard tint={color}>
      <ListRow
        leading={<IconTile icon={icon} color={color} />}
        title={t(`support.${tier}Title`)}
        subtitle={t(`support.${tier}Detail`)}
      />
    </ListCard>
  );
}
