import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { WidgetSnapshot } from '../../domain/widgetSnapshot';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatNumber } from '../../i18n/formatNumbers';
import { AppText } from '../AppText';
import { GoalRing } from '../GoalRing';

const MIN_SIX_DIGIT_VALUE = 100_000;
/** The ring has a fixed size, so larger text would be clipped. */
const FITTED_TEXT_PROPS = {
  adjustsFontSizeToFit: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
};

function getRingContent(snapshot: WidgetSnapshot, t: TFunction) {
  const { choice, stepCount, stepGoal, eatenKcal, kcalTarget } = snapshot;
  if (choice === 'steps') {
    const caption = t('widget.ofStepGoal', { stepGoal: formatNumber(stepGoal) });
    return { value: stepCount, caption, fraction: stepCount / stepGoal };
  }
  return {
    value: Math.abs(kcalTarget - eatenKcal),
    caption: t(eatenKcal > kcalTarget ? 'widget.kcalOver' : 'widget.kcalLeft'),
    fraction: eatenKcal / kcalTarget,
  };
}

interface Props {
  snapshot: WidgetSnapshot;
}

export function WidgetRing({ snapshot }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { value, caption, fraction } = getRingContent(snapshot, t);

  return (
    <GoalRing
      fraction={fraction}
      size={isNarrow ? 110 : 128}
      strokeWidth={isNarrow ? 9 : 12}
      color={snapshot.choice === 'calories' ? 'food' : undefined}
    >
      <AppText
        variant={isNarrow || value >= MIN_SIX_DIGIT_VALUE ? 'heading' : 'metric'}
        {...FITTED_TEXT_PROPS}
      >
        {formatNumber(value)}
      </AppText>
      <AppText variant="footnote" color="textSecondary" {...FITTED_TEXT_PROPS}>
        {caption}
      </AppText>
    </GoalRing>
  );
}
