import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WEIGHT_PERIODS, type WeightPeriod } from '../../domain/weightPeriods';
import { useGetWeightChartQuery } from '../../store/endpoints/weightEndpoints';
import { useToday } from '../../store/hooks';
import { QueryFallback } from '../QueryFallback';
import { SegmentedControl } from '../SegmentedControl';
import { WeightChartCard } from './WeightChartCard';

export function WeightChartSection() {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<WeightPeriod>('month');
  const [pageIndex, setPageIndex] = useState(0);
  const chartQuery = useGetWeightChartQuery({ period, pageIndex, today });

  return (
    <>
      <SegmentedControl
        label={t('weight.periodLabel')}
        options={WEIGHT_PERIODS.map(value => ({ value, label: t(`weight.periods.${value}`) }))}
        value={period}
        onChange={nextPeriod => {
          setPeriod(nextPeriod);
          setPageIndex(0);
        }}
      />
      {chartQuery.data && !chartQuery.isError ? (
        <WeightChartCard chart={chartQuery.data} onPageChange={setPageIndex} />
      ) : (
        <QueryFallback query={chartQuery} />
      )}
    </>
  );
}
