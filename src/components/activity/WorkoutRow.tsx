import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getWeekRange, shiftDate } from '../../domain/dates';
import type { Workout } from '../../domain/workouts';
import { formatDate, formatRelativeDate } from '../../i18n/formatDates';
import { formatDistance, formatNumber } from '../../i18n/formatNumbers';
import { formatMinutes } from '../../i18n/formatWorkouts';
import { joinDetails } from '../../i18n/joinDetails';
import { useProfile, useToday } from '../../store/hooks';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Metric } from '../Metric';
import { WORKOUT_ICONS } from './workoutIcons';

interface Props {
  workout: Workout;
}

export function WorkoutRow({ workout: { id, date, type, durationMin, distanceKm, kcal } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { distanceUnit, weekStartDay } = useProfile();

  // The week's header gives the year.
  function formatDay(): string {
    if (date >= shiftDate(today, -1)) {
      return formatRelativeDate(date, today);
    }
    const isThisWeek = date >= getWeekRange(today, weekStartDay).startDate;
    return formatDate(date, isThisWeek ? 'shortWeekday' : 'monthDay');
  }

  return (
    <ListRow
      leading={<IconTile {...WORKOUT_ICONS[type]} />}
      title={t(`activity.types.${type}`)}
      subtitle={joinDetails([
        formatDay(),
        formatMinutes(durationMin),
        distanceKm === null ? null : formatDistance(distanceKm, distanceUnit),
      ])}
      trailing={<Metric value={formatNumber(kcal)} unit={t('units.kcal')} variant="subheading" />}
      onPress={() => navigation.navigate('WorkoutForm', { workoutId: id })}
    />
  );
}
