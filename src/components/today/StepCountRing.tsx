import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/formatNumbers';
import { AppText } from '../AppText';
import { MAX_RING_FONT_SCALE, StepRing } from './StepRing';

const MIN_SIX_DIGIT_COUNT = 100_000;

interface Props {
  stepCount: number;
  stepGoal: number;
}

export function StepCountRing({ stepCount, stepGoal }: Props) {
  const { t } = useTranslation();
  const isGoalReached = stepCount >= stepGoal;
  const labels = { stepCount: formatNumber(stepCount), stepGoal: formatNumber(stepGoal) };

  return (
    <View accessible role="img" aria-label={t('today.ringLabel', labels)}>
      <StepRing fraction={stepCount / stepGoal}>
        <AppText
          variant="label"
          color={isGoalReached ? 'achievement' : 'primary'}
          maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
        >
          {t(isGoalReached ? 'today.goalReached' : 'today.steps')}
        </AppText>
        <AppText
          variant={stepCount < MIN_SIX_DIGIT_COUNT ? 'display' : 'largeTitle'}
          adjustsFontSizeToFit
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
        >
          {labels.stepCount}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
        >
          {t('today.ofGoal', labels)}
        </AppText>
      </StepRing>
    </View>
  );
}
