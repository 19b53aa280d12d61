import { useTranslation } from 'react-i18next';
import type { ComparedWeight } from '../../domain/weightCsv/compareWithStored';
import { formatDate } from '../../i18n/formatDates';
import { formatWeight } from '../../i18n/formatNumbers';
import { useProfile } from '../../store/hooks';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

const COLOR_BY_STATUS = {
  new: 'textPrimary',
  same: 'textTertiary',
  different: 'achievement',
} as const;

interface Props {
  weight: ComparedWeight;
}

export function ComparedWeightRow({ weight }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();

  return (
    <ListRow
      title={formatDate(weight.date, 'monthDayYear')}
      subtitle={
        weight.status === 'new'
          ? undefined
          : t('data.weights.storedWeight', { weight: formatWeight(weight.storedKg, weightUnit) })
      }
      trailing={
        <AppText variant="bodyStrong" color={COLOR_BY_STATUS[weight.status]}>
          {formatWeight(weight.kg, weightUnit)}
        </AppText>
      }
    />
  );
}
