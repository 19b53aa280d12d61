import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatKcal, formatNumber } from '../../i18n/formatNumbers';
import { useProfile } from '../../store/hooks';
import { Metric } from '../Metric';
import { ProgressBar } from '../ProgressBar';
import { SummaryCard } from './SummaryCard';

interface Props {
  eatenKcal: number | null;
}

export function EatenSummaryCard({ eatenKcal }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kcalTarget } = useProfile();

  const kcal = eatenKcal ?? 0;
  const balance = t(kcal > kcalTarget ? 'today.kcalOver' : 'today.kcalLeft', {
    kcal: formatKcal(Math.abs(kcalTarget - kcal)),
  });

  return (
    <SummaryCard
      title={t('today.eaten')}
      tint="food"
      caption={eatenKcal === null ? t('today.noMeals') : balance}
      onPress={() => navigation.navigate('Tabs', { screen: 'Food' })}
    >
      <Metric
        value={formatNumber(kcal)}
        unit={t('units.outOf', { total: formatNumber(kcalTarget) })}
      />
      <ProgressBar fraction={kcal / kcalTarget} color="food" height={6} />
    </SummaryCard>
  );
}
