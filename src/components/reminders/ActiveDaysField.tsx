import { useTranslation } from 'react-i18next';
import { getWeekRange, listDates, toStartOfDay } from '../../domain/dates';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDate } from '../../i18n/formatDates';
import { useProfile, useToday } from '../../store/hooks';
import { Chip } from '../Chip';
import { ChipField } from './ChipField';

interface Props {
  days: number[];
  onChange: (days: number[]) => void;
}

export function ActiveDaysField({ days, onChange }: Props) {
  const { t } = useTranslation();
  const { weekStartDay } = useProfile();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();

  return (
    <ChipField role="group" label={t('reminders.nudgeSettings.days')}>
      {listDates(getWeekRange(today, weekStartDay)).map(date => {
        const day = toStartOfDay(date).getDay();
        const isActive = days.includes(day);
        return (
          <Chip
            key={day}
            role="checkbox"
            label={formatDate(date, isNarrow ? 'shortWeekday' : 'weekdayInitial')}
            fullLabel={formatDate(date, 'weekday')}
            isSelected={isActive}
            onPress={() =>
              onChange(isActive ? days.filter(other => other !== day) : [...days, day])
            }
          />
        );
      })}
    </ChipField>
  );
}
