import Link from 'lucide-react-native/icons/link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { MAX_PARTICIPANT_COUNT } from '../../../contract/challenges';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const BENEFITS = [
  { name: 'invite', icon: Link, color: 'primary' },
  { name: 'leaderboard', icon: Trophy, color: 'achievement' },
  { name: 'privacy', icon: ShieldCheck, color: 'weight' },
] as const;

export function SignInBenefits() {
  const { t } = useTranslation();

  return (
    <ListCard>
      {BENEFITS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} color={color} />}
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.detail`, { maxCount: MAX_PARTICIPANT_COUNT })}
        />
      ))}
    </ListCard>
  );
}
