import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../ListCard';
import { SettingsRow } from '../settings/SettingsRow';

const BENEFITS = [
  { name: 'scans', icon: ScanLine, color: 'food' },
  { name: 'coach', icon: Sparkles, color: 'coach' },
  { name: 'insights', icon: TrendingUp, color: 'weight' },
  { name: 'support', icon: BadgeCheck, color: 'primary' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();

  return (
    <ListCard>
      {BENEFITS.map(({ name, icon, color }) => (
        <SettingsRow key={name} icon={icon} color={color} title={t(`premium.benefits.${name}`)} />
      ))}
    </ListCard>
  );
}
