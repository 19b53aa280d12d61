import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeightUnit } from '../../domain/units';
import type { DatedWeight } from '../../domain/weight';
import {
  calculateTargetFraction,
  isTargetReached,
  type WeightTarget,
} from '../../domain/weightTarget';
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

interface Props {
  target: WeightTarget | null;
  latestWeight: DatedWeight | null;
  onPress: () => void;
}

export function WeightTargetCard({ target, latestWeight, onPress }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const isPremium = useIsPremium();
  const { currentData: forecast } = useGetWeightForecastQuery(today, { skip: !isPremium });
  const icon = <IconTile icon={Flag} color="primary" />;
  const chevron = <ChevronRight size={18} color={colors.textTertiary} />;

  if (target === null) {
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

  const currentKg = latestWeight?.kg ?? target.startKg;
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        leading={icon}
        title={t('weight.target.title', {
          weight: formatWeight(target.targetKg, weightUnit),
        })}
        subtitle={describeProgress(t, target, currentKg, weightUnit)}
        trailing={chevron}
      />
      <View style={styles.progress}>
        <ProgressBar fraction={calculateTargetFraction(target, currentKg)} />
        {forecast?.targetDate && (
          <AppText variant="caption" color="textTertiary">
            {t('weight.target.forecast', { date: formatShortDate(forecast.targetDate, today) })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

function describeProgress(t: TFunction, target: WeightTarget, kg: number, unit: WeightUnit) {
  if (isTargetReached(target, kg)) {
    return t('weight.target.reached');
  }
  const remaining = formatWeight(Math.abs(target.targetKg - kg), unit);
  if (calculateTargetFraction(target, kg) === 0) {
    return t('weight.target.remaining', { remaining });
  }
  return t(
    kg < target.startKg ? 'weight.target.remainingAndLost' : 'weight.target.remainingAndGained',
    { remaining, progress: formatWeight(Math.abs(target.startKg - kg), unit) },
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  progress: { gap: spacing.sm, paddingBottom: spacing.insideCard },
});
