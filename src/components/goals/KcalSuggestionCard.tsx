import { useTranslation } from 'react-i18next';
import { formatKcal } from '../../i18n/formatNumbers';
import { useGetKcalSuggestionQuery } from '../../store/endpoints/goalEndpoints';
import { useToday } from '../../store/hooks';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

interface Props {
  onUse: (kcal: number) => void;
}

export function KcalSuggestionCard({ onUse }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'goals.suggestion' });
  const { data: suggestion } = useGetKcalSuggestionQuery(useToday());

  if (suggestion === undefined) {
    return null;
  }
  return (
    <ListCard tint="food">
      {suggestion === null ? (
        <ListRow title={t('unavailableTitle')} subtitle={t('unavailableMessage')} />
      ) : (
        <ListRow
          title={t('title', { kcal: formatKcal(suggestion.kcal) })}
          subtitle={t(suggestion.plan)}
          trailing={
            <Button
              label={t('use')}
              variant="secondary"
              isCompact
              onPress={() => onUse(suggestion.kcal)}
            />
          }
        />
      )}
    </ListCard>
  );
}
