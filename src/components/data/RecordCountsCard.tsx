import Award from 'lucide-react-native/icons/award';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import type { RecordCounts } from '../../domain/backup/backup';
import { formatNumber } from '../../i18n/formatNumbers';
import { ListCard } from '../ListCard';
import { SettingsRow } from '../settings/SettingsRow';

const ROWS = [
  { kind: 'stepDays', icon: Footprints, color: 'primary' },
  { kind: 'meals', icon: Utensils, color: 'food' },
  { kind: 'workouts', icon: Dumbbell, color: 'primary' },
  { kind: 'weightEntries', icon: Weight, color: 'weight' },
  { kind: 'badges', icon: Award, color: 'achievement' },
  { kind: 'coachMessages', icon: Sparkles, color: 'coach' },
] as const;

interface Props {
  counts: RecordCounts;
}

export function RecordCountsCard({ counts }: Props) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {ROWS.map(({ kind, icon, color }) => (
        <SettingsRow
          key={kind}
          icon={icon}
          color={color}
          title={t(`data.records.${kind}`)}
          value={formatNumber(counts[kind])}
        />
      ))}
    </ListCard>
  );
}
