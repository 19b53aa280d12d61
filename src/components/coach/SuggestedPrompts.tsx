import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatKcal } from '../../i18n/formatNumbers';
import { useGetCoachConsentQuery } from '../../store/endpoints/coachEndpoints';
import { useGetTodaySummaryQuery } from '../../store/endpoints/stepEndpoints';
import { useProfile, useToday } from '../../store/hooks';
import { colors, getTint, radius, sizes, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

/** A smaller remainder would prompt the user to ask for a meal that is too small. */
const MIN_MEAL_KCAL = 300;

interface Props {
  /** Wrapped and centred in an empty chat; one scrolling row above the composer. */
  layout: 'wrapped' | 'row';
  isDisabled: boolean;
  onSelect: (prompt: string) => void;
}

export function SuggestedPrompts({ layout, isDisabled, onSelect }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const today = useToday();
  const { kcalTarget } = useProfile();
  const { data: hasConsent } = useGetCoachConsentQuery();
  const { data: summary } = useGetTodaySummaryQuery(today, { skip: !isFocused });
  const remainingKcal = summary?.eatenKcal ? kcalTarget - summary.eatenKcal : 0;

  const prompts = [
    remainingKcal >= MIN_MEAL_KCAL && t('coach.prompts.meal', { kcal: formatKcal(remainingKcal) }),
    hasConsent === true && t('coach.prompts.week'),
    t('coach.prompts.protein'),
    t('coach.prompts.steps'),
    t('coach.prompts.workout'),
  ].filter(prompt => prompt !== false);

  const buttons = prompts.map(prompt => (
    <AppPressable
      key={prompt}
      disabled={isDisabled}
      onPress={() => onSelect(prompt)}
      style={styles.prompt}
    >
      <AppText variant="captionStrong">{prompt}</AppText>
    </AppPressable>
  ));

  return layout === 'wrapped' ? (
    <View style={styles.wrapped}>{buttons}</View>
  ) : (
    <ScrollView
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  row: { marginHorizontal: -spacing.screenEdge },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screenEdge },
  prompt: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.insideCard,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: getTint('textPrimary', 0.14),
    backgroundColor: colors.background,
  },
});
