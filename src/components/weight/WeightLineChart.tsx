import { useTranslation } from 'react-i18next';
import { convertFromKg, convertToKg } from '../../domain/units';
import type { DatedWeight } from '../../domain/weight';
import { formatWeight } from '../../i18n/formatNumbers';
import type { WeightChart } from '../../services/weight/getWeightChart';
import { useIsPremium, useProfile } from '../../store/hooks';
import { LineChart } from '../charts/LineChart';

const CHART_HEIGHT = 184;

interface Props {
  chart: WeightChart;
}

export function WeightLineChart({ chart: { range, points, line, trend } }: Props) {
  const { t } = useTranslation();
  const { weightTarget, weightUnit } = useProfile();
  const isPremium = useIsPremium();

  const toValues = (weights: DatedWeight[]) =>
    weights.map(({ date, kg }) => ({ date, value: convertFromKg(kg, weightUnit) }));
  const formatPoint = (point?: DatedWeight) => (point ? formatWeight(point.kg, weightUnit) : '');
  const summary = t('weight.chart.summary', {
    count: points.length,
    first: formatPoint(points[0]),
    last: formatPoint(points.at(-1)),
  });

  return (
    <LineChart
      range={range}
      points={toValues(points)}
      line={toValues(line)}
      trend={isPremium ? toValues(trend) : undefined}
      referenceLine={
        weightTarget
          ? {
              value: convertFromKg(weightTarget.targetKg, weightUnit),
              color: 'primary',
              title: t('weight.chart.target'),
            }
          : undefined
      }
      summary={
        weightTarget
          ? t('weight.chart.summaryWithTarget', {
              summary,
              target: formatWeight(weightTarget.targetKg, weightUnit),
            })
          : summary
      }
      formatValue={value => formatWeight(convertToKg(value, weightUnit), weightUnit)}
      height={CHART_HEIGHT}
      color="weight"
    />
  );
}
