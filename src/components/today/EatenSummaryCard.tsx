import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatKcalBalance } from '../../i18n/formatMeals';
import { formatNumber } from '../../i18n/formatNumbers';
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

  return (
    <SummaryCard
      title={t('today.eaten')}
      tint="food"
      caption={eatenKcal === null ? t('today.noMeals') : formatKcalBalance(kcal, kcalTarget)}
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
