import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { TimeOfDay } from '../../domain/reminders/reminderSettings';
import { toInstantMs, toTimeOfDay } from '../../domain/reminders/timeOfDay';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatTime } from '../../hooks/useFormatTime';
import type { ColorName } from '../../theme';
import { SettingsRow } from '../settings/SettingsRow';

/** No clocks change on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2025-01-15';

interface Props {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeOfDayRow({ icon, color, title, time, onChange }: Props) {
  const { DateTimePicker } = useDependencies();
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const value = new Date(toInstantMs(REFERENCE_DATE, time));

  function confirmTime(pickedValue: Date) {
    setIsPickerOpen(false);
    onChange(toTimeOfDay(pickedValue));
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        color={color}
        title={title}
        value={formatTime(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          value={value}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
