import { useTranslation } from 'react-i18next';
import { formatWeightValue } from '../../i18n/formatNumbers';
import { useProfile } from '../../store/hooks';
import type { ColorName, TextVariant } from '../../theme';
import { Metric } from '../Metric';

interface Props {
  kg: number;
  variant?: TextVariant;
  color?: ColorName;
}

/** A weight in the user's unit. */
export function WeightMetric({ kg, ...metricProps }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();

  return (
    <Metric
      value={formatWeightValue(kg, weightUnit)}
      unit={t(`units.${weightUnit}`)}
      {...metricProps}
    />
  );
}
