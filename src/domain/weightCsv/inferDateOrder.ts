import type { DateOrder } from './csvFormats';
import type { DateCandidate } from './parseCsvDate';
import type { Reading } from './parseReadings';
import type { DateOrderQuestion } from './weightCsvResult';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

export function selectDate(
  { dateCandidates }: Reading,
  dateOrder: DateOrder,
): DateCandidate | undefined {
  return dateCandidates.find(({ order }) => order === undefined || order === dateOrder);
}

/** Returns the order that the file's dates prove, or a question if they allow several. */
export function inferDateOrder(allReadings: Reading[]): DateOrder | DateOrderQuestion {
  const readings = allReadings.filter(reading => reading.dateCandidates[0]?.order);
  const fittingOrders = listFittingOrders(readings);
  // No order fits a file that mixes them, so only the user can tell which is meant.
  const orders = fittingOrders.length > 0 ? fittingOrders : DATE_ORDERS;

  for (const reading of readings) {
    const choices = orders.flatMap(dateOrder => {
      const candidate = selectDate(reading, dateOrder);
      return candidate ? [{ dateOrder, date: candidate.date }] : [];
    });
    if (new Set(choices.map(choice => choice.date)).size > 1) {
      const example = { lineNumber: reading.lineNumber, value: reading.dateText };
      return { status: 'needsOption', option: 'dateOrder', example, choices };
    }
  }
  return orders[0] ?? 'dayFirst';
}

/**
 * Most dates like "25/01/24" are also valid with the year first, which is rare. That order counts
 * only if it puts the readings closer together than the others do.
 */
function listFittingOrders(readings: Reading[]): DateOrder[] {
  const orders = DATE_ORDERS.filter(order => readings.every(reading => selectDate(reading, order)));
  const usualOrders = orders.filter(order => order !== 'yearFirst');
  const yearFirstSpanMs = measureSpanMs(readings, 'yearFirst');
  return usualOrders.every(order => yearFirstSpanMs < measureSpanMs(readings, order))
    ? orders
    : usualOrders;
}

function measureSpanMs(readings: Reading[], dateOrder: DateOrder): number {
  const timestampsMs = readings.flatMap(
    reading => selectDate(reading, dateOrder)?.timestampMs ?? [],
  );
  return Math.max(...timestampsMs) - Math.min(...timestampsMs);
}
