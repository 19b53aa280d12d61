import { useTranslation } from 'react-i18next';
import type { ListedWeightEntry } from '../../db/weightEntries';
import { calculateWeightChange } from '../../domain/weight';
import { formatRelativeDate } from '../../i18n/formatDates';
import { formatWeightValue } from '../../i18n/formatNumbers';
import { formatSignedChange } from '../../i18n/formatWeightChange';
import { useProfile, useToday } from '../../store/hooks';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Metric } from '../Metric';

interface Props {
  entry: ListedWeightEntry;
  onPress: () => void;
}

export function WeightEntryRow({ entry: { date, kg, previousKg }, onPress }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const today = useToday();

  return (
    <ListRow
      title={formatRelativeDate(date, today)}
      trailing={
        <>
          {previousKg !== null && (
            <AppText variant="caption" color="textTertiary">
              {formatSignedChange(calculateWeightChange(previousKg, kg, weightUnit))}
            </AppText>
          )}
          <Metric
            value={formatWeightValue(kg, weightUnit)}
            unit={t(`units.${weightUnit}`)}
            variant="subheading"
          />
        </>
      }
      onPress={onPress}
    />
  );
}
