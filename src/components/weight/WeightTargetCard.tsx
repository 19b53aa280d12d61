import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { convertToKg } from '../../domain/units';
import { calculateTargetFraction, isTargetReached, type WeightTarget } from '../../domain/weight';
import { formatShortDate } from '../../i18n/formatDates';
import { formatWeight } from '../../i18n/formatNumbers';
import { useGetWeightForecastQuery } from '../../store/endpoints/weightEndpoints';
import { useIsPremium, useProfile, useToday } from '../../store/hooks';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';

const SMALLEST_DISPLAYED_VALUE = 0.1;

interface Props {
  latestKg: number | null;
  onPress: () => void;
}

export function WeightTargetCard({ latestKg, onPress }: Props) {
  const { t } = useTranslation();
  const { weightTarget, weightUnit } = useProfile();
  const today = useToday();
  const isPremium = useIsPremium();
  const { currentData: forecast } = useGetWeightForecastQuery(today, { skip: !isPremium });
  const icon = <IconTile icon={Flag} color="primary" />;
  const chevron = <ChevronRight size={18} color={colors.textTertiary} />;

  function describeProgress(target: WeightTarget, kg: number): string {
    if (isTargetReached(target, kg)) {
      return t('weight.target.reached');
    }
    const smallestKg = convertToKg(SMALLEST_DISPLAYED_VALUE, weightUnit);
    const formatDistanceTo = (otherKg: number) =>
      formatWeight(Math.max(Math.abs(otherKg - kg), smallestKg), weightUnit);
    const remaining = formatDistanceTo(target.targetKg);
    if (calculateTargetFraction(target, kg) === 0) {
      return t('weight.target.remaining', { remaining });
    }
    return t(
      kg < target.startKg ? 'weight.target.remainingAndLost' : 'weight.target.remainingAndGained',
      { remaining, progress: formatDistanceTo(target.startKg) },
    );
  }

  if (weightTarget === null) {
    return (
      <Card onPress={onPress} style={styles.card}>
        <ListRow
          leading={icon}
          title={t('weight.target.set')}
          subtitle={t('weight.target.setCaption')}
          trailing={chevron}
        />
      </Card>
    );
  }

  const currentKg = latestKg ?? weightTarget.startKg;
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        leading={icon}
        title={t('weight.target.title', {
          weight: formatWeight(weightTarget.targetKg, weightUnit),
        })}
        subtitle={describeProgress(weightTarget, currentKg)}
        trailing={chevron}
      />
      <View style={styles.progress}>
        <ProgressBar fraction={calculateTargetFraction(weightTarget, currentKg)} />
        {forecast?.targetDate && (
          <AppText variant="caption" color="textTertiary">
            {t('weight.target.forecast', { date: formatShortDate(forecast.targetDate, today) })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  progress: { gap: spacing.sm, paddingBottom: spacing.insideCard },
});
