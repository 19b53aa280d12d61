import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type LocalDate, shiftDate } from '../../../domain/dates';
import { useToday } from '../../../store/hooks';

/** The Food tab's date. It returns to today at midnight and when the user opens another tab. */
export function useSelectedDate() {
  const today = useToday();
  const tabIndex = useNavigationState(state => state.index);
  const [pagedDate, setPagedDate] = useState<LocalDate | null>(null);

  useEffect(() => setPagedDate(null), [tabIndex, today]);

  const selectedDate = pagedDate ?? today;
  return {
    selectedDate,
    pageDate: (direction: -1 | 1) => setPagedDate(shiftDate(selectedDate, direction)),
  };
}
