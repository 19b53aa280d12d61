import { useTranslation } from 'react-i18next';
import { getWeekRange, listDates, toStartOfDay } from '../../domain/dates';
import { formatDate } from '../../i18n/formatDates';
import { useProfile, useToday } from '../../store/hooks';
import { Chip } from '../Chip';
import { ChipField } from './ChipField';
import { useChipRowCount } from './useChipRowCount';

interface Props {
  days: number[];
  onChange: (days: number[]) => void;
}

export function ActiveDaysField({ days, onChange }: Props) {
  const { t } = useTranslation();
  const { weekStartDay } = useProfile();
  const today = useToday();
  const labelPattern = useChipRowCount() === 1 ? 'weekdayInitial' : 'shortWeekday';

  return (
    <ChipField role="group" label={t('reminders.nudgeSettings.days')}>
      {listDates(getWeekRange(today, weekStartDay)).map(date => {
        const day = toStartOfDay(date).getDay();
        const isActive = days.includes(day);
        return (
          <Chip
            key={day}
            role="checkbox"
            label={formatDate(date, labelPattern)}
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
