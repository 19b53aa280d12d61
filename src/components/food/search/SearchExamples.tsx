import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../IconTile';
import { ListCard } from '../../ListCard';
import { ListRow } from '../../ListRow';
import { SectionHeader } from '../../SectionHeader';

const EXAMPLES = [
  { kind: 'search', icon: Search, color: 'primary' },
  { kind: 'list', icon: List, color: 'weight' },
  { kind: 'kcal', icon: Zap, color: 'achievement' },
] as const;

interface Props {
  onSelect: (text: string) => void;
}

export function SearchExamples({ onSelect }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('food.search.examplesTitle')} />
      <ListCard>
        {EXAMPLES.map(({ kind, icon, color }) => {
          const text = t(`food.search.examples.${kind}.text`);
          return (
            <ListRow
              key={kind}
              leading={<IconTile icon={icon} color={color} />}
              title={t('food.search.quoted', { text })}
              subtitle={t(`food.search.examples.${kind}.detail`)}
              onPress={() => onSelect(text)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
