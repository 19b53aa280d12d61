import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../hooks/useDependencies';
import { useToast } from '../hooks/useToast';

interface Props {
  title: string;
  valueMs: number;
  onConfirm: (valueMs: number) => void;
  onCancel: () => void;
}

/**
 * Asks for a date and then a time, for as long as it is mounted. Android's time picker has no
 * maximum, so a time in the future is confirmed as the current time, with a toast that says so.
 */
export function DateAndTimePicker({ title, valueMs, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useDependencies();
  const showToast = useToast();
  const [pickedDate, setPickedDate] = useState<Date | null>(null);

  function confirmStep(value: Date) {
    if (pickedDate === null) {
      setPickedDate(combineDateAndTime(value, new Date(valueMs)));
      return;
    }
    const pickedMs = combineDateAndTime(pickedDate, value).getTime();
    const nowMs = clock.getNowMs();
    if (pickedMs > nowMs) {
      showToast({ message: t('dates.futureTime') });
    }
    onConfirm(Math.min(pickedMs, nowMs));
  }

  // Both steps share one element, because iOS cannot present a modal while it dismisses another.
  return (
    <DateTimePicker
      mode={pickedDate === null ? 'date' : 'time'}
      title={title}
      value={pickedDate ?? new Date(valueMs)}
      maximumDate={new Date(clock.getNowMs())}
      onConfirm={confirmStep}
      onCancel={onCancel}
    />
  );
}

function combineDateAndTime(date: Date, time: Date): Date {
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}
