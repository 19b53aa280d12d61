import { memo } from 'react';
import type { ListedWeightEntry } from '../../db/weightEntries';
import { calculateWeightChange, type WeightEntry } from '../../domain/weight';
import { formatRelativeDate } from '../../i18n/formatDates';
import { formatSignedChange } from '../../i18n/formatWeightChange';
import { useProfile, useToday } from '../../store/hooks';
import { AppText } from '../AppText';
import { ListCardSegment } from '../ListCardSegment';
import { ListRow } from '../ListRow';
import { WeightMetric } from './WeightMetric';

/** The entry comes as separate props, so that reading the list again renders only changed rows. */
interface Props extends ListedWeightEntry {
  isFirst: boolean;
  isLast: boolean;
  onEdit: (entry: WeightEntry) => void;
  onDelete: (entry: WeightEntry) => void;
}

export const WeightEntryRow = memo(function WeightEntryRowView({
  previousKg,
  isFirst,
  isLast,
  onEdit,
  onDelete,
  ...entry
}: Props) {
  const { weightUnit } = useProfile();
  const today = useToday();

  return (
    <ListCardSegment isFirst={isFirst} isLast={isLast} onDelete={() => onDelete(entry)}>
      <ListRow
        title={formatRelativeDate(entry.date, today)}
        trailing={
          <>
            {previousKg !== null && (
              <AppText variant="caption" color="textTertiary">
                {formatSignedChange(calculateWeightChange(previousKg, entry.kg, weightUnit))}
              </AppText>
            )}
            <WeightMetric kg={entry.kg} variant="subheading" />
          </>
        }
        onPress={() => onEdit(entry)}
      />
    </ListCardSegment>
  );
});
