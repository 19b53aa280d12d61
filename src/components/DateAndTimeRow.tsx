import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { LocalDate } from '../domain/dates';
import { useFormatTime } from '../hooks/useFormatTime';
import { formatRelativeDate } from '../i18n/formatDates';
import { useToday } from '../store/hooks';
import { DateAndTimePicker } from './DateAndTimePicker';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  /** The record's stored date, which a time-zone change does not move with `valueMs`. */
  date: LocalDate;
  valueMs: number;
  onChange: (valueMs: number) => void;
}

export function DateAndTimeRow({ title, date, valueMs, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        value={t('dates.dateAndTime', {
          date: formatRelativeDate(date, today),
          time: formatTime(valueMs),
        })}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DateAndTimePicker
          title={title}
          valueMs={valueMs}
          onConfirm={pickedMs => {
            onChange(pickedMs);
            setIsPickerOpen(false);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
