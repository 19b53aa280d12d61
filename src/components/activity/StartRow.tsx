import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatTime } from '../../hooks/useFormatTime';
import { formatRelativeDate } from '../../i18n/formatDates';
import { useToday } from '../../store/hooks';
import { DateAndTimePicker } from '../DateAndTimePicker';
import { ListRow } from '../ListRow';
import type { WorkoutStart } from './useWorkoutForm';

interface Props {
  start: WorkoutStart;
  onChange: (startMs: number) => void;
}

export function StartRow({ start, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('activity.form.started')}
        value={t('dates.dateAndTime', {
          date: formatRelativeDate(start.date, today),
          time: formatTime(start.startedAtMs),
        })}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DateAndTimePicker
          title={t('activity.form.started')}
          valueMs={start.startedAtMs}
          onConfirm={startMs => {
            onChange(startMs);
            setIsPickerOpen(false);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
