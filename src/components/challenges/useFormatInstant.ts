import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/dates';
import { useFormatTime } from '../../hooks/useFormatTime';
import { formatShortDate } from '../../i18n/formatDates';
import { useToday } from '../../store/hooks';

/** Returns a formatter that gives "17:58" for today and "Jan 7, 17:58" for another date. */
export function useFormatInstant(): (epochMs: number) => string {
  const { t } = useTranslation();
  const today = useToday();
  const formatTime = useFormatTime();

  return epochMs => {
    const date = toLocalDate(epochMs);
    const time = formatTime(epochMs);
    return date === today
      ? time
      : t('dates.dateAndTime', { date: formatShortDate(date, today), time });
  };
}
