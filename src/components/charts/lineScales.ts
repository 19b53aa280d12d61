import { scaleLinear } from 'd3-scale';
import { type DateRange, type LocalDate, toStartOfDay } from '../../domain/dates';

/** Keeps the end marker inside the drawing. */
export const LINE_INSET = 7;

export interface DatedValue {
  date: LocalDate;
  value: number;
}

/** Returns a function from a date to its x, proportional to time. A single date is centred. */
export function createDateScale({ startDate, endDate }: DateRange, plotWidth: number) {
  const scale = scaleLinear(
    [toStartOfDay(startDate), toStartOfDay(endDate)],
    [LINE_INSET, plotWidth - LINE_INSET],
  );
  return (date: LocalDate) => scale(toStartOfDay(date));
}

/** Widens the extent of `values` to `minSpan`, so that a tiny change does not fill the chart. */
export function getValueExtent(values: number[], minSpan: number): [min: number, max: number] {
  if (values.length === 0) {
    return [0, minSpan];
  }
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(minSpan - (max - min), 0) / 2;
  return [min - padding, max + padding];
}
