import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { convertFromKg } from '../../domain/units';
import { formatShortDate } from '../../i18n/formatDates';
import { formatWeight } from '../../i18n/formatNumbers';
import { formatSignedChange } from '../../i18n/formatWeightChange';
import { useGetWeightForecastQuery } from '../../store/endpoints/weightEndpoints';
import { useProfile, useToday } from '../../store/hooks';
import { InsightPanel } from './InsightPanel';
import { InsightValue } from './InsightValue';

export function WeightTrendPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { weightUnit } = useProfile();
  const forecastQuery = useGetWeightForecastQuery(today);
  const forecast = forecastQuery.data;

  return (
    <InsightPanel
      title={t('history.insights.panels.weightTrend')}
      tint="weight"
      query={forecastQuery}
      requirement={t('history.insights.noTrend')}
      onPress={() => navigation.navigate('Weight')}
    >
      {forecast && forecast.kgPerWeek !== null && forecast.trendKg !== null && (
        <InsightValue
          value={formatSignedChange(
            Number(convertFromKg(forecast.kgPerWeek, weightUnit).toFixed(1)),
          )}
          unit={t('history.insights.perWeek', { unit: t(`units.${weightUnit}`) })}
          caption={
            forecast.targetDate === null
              ? t('history.insights.trendWeight', {
                  weight: formatWeight(forecast.trendKg, weightUnit),
                })
              : t('history.insights.targetDate', {
                  date: formatShortDate(forecast.targetDate, today),
                })
          }
        />
      )}
    </InsightPanel>
  );
}
