import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WidgetSnapshot } from '../../domain/widgetSnapshot';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatNumber } from '../../i18n/formatNumbers';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { WIDGET_COLORS } from './widgetColors';
import { WidgetProgressRow } from './WidgetProgressRow';
import { WidgetRing } from './WidgetRing';

/** The first bar shows the metric that the ring does not. */
function getFirstBar({ choice, eatenKcal, kcalTarget, stepCount, stepGoal }: WidgetSnapshot) {
  return choice === 'steps'
    ? ({ labelKey: 'widget.eaten', value: eatenKcal, goal: kcalTarget, color: 'food' } as const)
    : ({ labelKey: 'widget.steps', value: stepCount, goal: stepGoal, color: 'primary' } as const);
}

interface Props {
  snapshot: WidgetSnapshot;
}

export function MediumWidgetPreview({ snapshot }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { labelKey, value, goal, color } = getFirstBar(snapshot);
  const { choice, weekStepCount, weeklyStepGoal, streakDayCount } = snapshot;
  const weekPercent = Math.floor((weekStepCount * 100) / weeklyStepGoal);

  return (
    <View role="group" aria-label={t('widget.medium')}>
      <Card
        isLarge
        tint={WIDGET_COLORS[choice].tint}
        style={[styles.card, isNarrow && styles.narrowCard]}
      >
        <WidgetRing snapshot={snapshot} />
        <View style={styles.details}>
          <WidgetProgressRow
            label={t(labelKey)}
            valueText={t('widget.ratio', { value: formatNumber(value), goal: formatNumber(goal) })}
            fraction={value / goal}
            color={color}
          />
          <WidgetProgressRow
            label={t('widget.thisWeek')}
            valueText={t('widget.percent', { percent: formatNumber(weekPercent) })}
            fraction={weekStepCount / weeklyStepGoal}
            color="primary"
          />
          {streakDayCount > 0 && (
            <Pill
              icon={Flame}
              color="food"
              label={t('today.streak', { dayCount: formatNumber(streakDayCount) })}
            />
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 20, padding: 18 },
  narrowCard: { gap: spacing.insideCard, padding: spacing.insideCard },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.md },
});
