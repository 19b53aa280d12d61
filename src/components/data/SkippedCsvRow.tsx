import { useTranslation } from 'react-i18next';
import { WEIGHT_LIMITS } from '../../domain/weight';
import type { SkippedRow } from '../../domain/weightCsv/weightCsvResult';
import { formatLimits } from '../../i18n/formatNumbers';
import { useProfile } from '../../store/hooks';
import { ListRow } from '../ListRow';

interface Props {
  row: SkippedRow;
}

export function SkippedCsvRow({ row: { lineNumber, value, reason } }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const range = formatLimits(WEIGHT_LIMITS[weightUnit], t(`units.${weightUnit}`));

  return (
    <ListRow
      title={t(`data.weights.skipReasons.${reason}`, { range })}
      subtitle={t(value ? 'data.weights.lineWithValue' : 'data.weights.line', {
        lineNumber,
        value,
      })}
    />
  );
}
