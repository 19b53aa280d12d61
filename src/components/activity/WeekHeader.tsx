import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange, shiftDate } from '../../domain/dates';
import { calculateWorkoutTotals, type WorkoutWeek } from '../../domain/workouts';
import { formatDateRange } from '../../i18n/formatDates';
import { formatMinutes } from '../../i18n/formatWorkouts';
import { joinDetails } from '../../i18n/joinDetails';
import { useProfile, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { SectionHeader } from '../SectionHeader';

interface Props {
  week: WorkoutWeek;
}

export function WeekHeader({ week: { range, workouts } }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStartDay } = useProfile();

  function getTitle(): string {
    const currentStartDate = getWeekRange(today, weekStartDay).startDate;
    if (range.startDate === currentStartDate) {
      return t('activity.thisWeek');
    }
    const isLastWeek = shiftDate(range.endDate, 1) === currentStartDate;
    return isLastWeek ? t('activity.lastWeek') : formatDateRange(range, today);
  }

  return (
    <View style={styles.header}>
      <SectionHeader
        title={getTitle()}
        detail={joinDetails([
          t('activity.workoutCount', { count: workouts.length }),
          formatMinutes(calculateWorkoutTotals(workouts).durationMin),
        ])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
});
