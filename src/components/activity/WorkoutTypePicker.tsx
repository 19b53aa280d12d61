import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WORKOUT_TYPES, type WorkoutType } from '../../../contract/analysis';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, radius, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { WORKOUT_ICONS } from './workoutIcons';

interface Props {
  value: WorkoutType;
  onChange: (type: WorkoutType) => void;
}

export function WorkoutTypePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View role="radiogroup" aria-label={t('activity.form.type')} style={styles.row}>
      {WORKOUT_TYPES.map(type => {
        const Icon = WORKOUT_ICONS[type].icon;
        const isSelected = type === value;
        return (
          <AppPressable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              !isNarrowScreen && styles.equalWidth,
              isSelected && styles.selectedOption,
            ]}
          >
            <Icon size={22} color={isSelected ? colors.onPrimary : colors.textSecondary} />
            <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'textPrimary'}>
              {t(`activity.types.${type}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalWidth: { flexBasis: 0, paddingHorizontal: 0 },
  selectedOption: { backgroundColor: colors.primary },
});
