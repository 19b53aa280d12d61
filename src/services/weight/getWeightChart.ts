import { listAllWeights, listWeightEntriesAround } from '../../db/weightEntries';
import { type DateRange, getDayRange, type LocalDate } from '../../domain/dates';
import { sampleWeights } from '../../domain/sampleWeights';
import type { DatedWeight } from '../../domain/weight';
import {
  getWeightPageIndex,
  getWeightPageRange,
  type PagedWeightPeriod,
  selectChangeWeights,
  type WeightPeriod,
} from '../../domain/weightPeriods';
import { calculateTrend, interpolateWeights } from '../../domain/weightTrend';
import type { Dependencies } from '../../platform/dependencies';
import { listDailyTrendWeights, listTrendEntries } from './weightTrend';

interface ChartRequest<Period = WeightPeriod> {
  period: Period;
  pageIndex: number;
  today: LocalDate;
}

interface ChartPage {
  range: DateRange;
  /** The entries in `range`. A long history is sampled. */
  points: DatedWeight[];
  /** `points`, continued to each edge of `range` that has an entry beyond it. */
  line: DatedWeight[];
  trend: DatedWeight[];
  /** The change over the period is from the first of these to the last. */
  changeWeights: DatedWeight[];
  /** Paging skips the periods without an entry. Null where there is no further page. */
  previousPageIndex: number | null;
  nextPageIndex: number | null;
}

export interface WeightChart extends ChartPage {
  period: WeightPeriod;
  /** The trend on the date of the last point. */
  trendKg: number | null;
}

export async function getWeightChart(
  dependencies: Dependencies,
  { period, pageIndex, today }: ChartRequest,
): Promise<WeightChart> {
  const page =
    period === 'all'
      ? await getAllTimePage(dependencies, today)
      : await getPeriodPage(dependencies, { period, pageIndex, today });
  const lastPoint = page.points.at(-1);
  const [lastTrend] = lastPoint
    ? await listDailyTrendWeights(dependencies, getDayRange(lastPoint.date))
    : [];
  return { ...page, period, trendKg: lastTrend?.kg ?? null };
}

async function getAllTimePage({ database }: Dependencies, today: LocalDate): Promise<ChartPage> {
  const weights = await listAllWeights(database);
  const points = sampleWeights(weights);
  const dates = points.map(({ date }) => date);
  return {
    range: { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today },
    points,
    line: points,
    trend: calculateTrend(weights, dates),
    changeWeights: points,
    previousPageIndex: null,
    nextPageIndex: null,
  };
}

async function getPeriodPage(
  dependencies: Dependencies,
  request: ChartRequest<PagedWeightPeriod>,
): Promise<ChartPage> {
  const { period, pageIndex, today } = request;
  const isDay = period === 'day';
  const pageRange = await resolvePageRange(dependencies, request);
  const entries = await listTrendEntries(dependencies, pageRange);
  const previousEntry = entries.filter(({ date }) => date < pageRange.startDate).at(-1);
  const nextEntry = entries.find(({ date }) => date > pageRange.endDate);

  const range =
    isDay && previousEntry ? { ...pageRange, startDate: previousEntry.date } : pageRange;
  const points = entries.filter(({ date }) => date >= range.startDate && date <= range.endDate);
  const dates = [...new Set([range.startDate, ...points.map(({ date }) => date), range.endDate])];
  const nextDate = nextEntry?.date ?? (pageIndex > 0 && !isDay ? today : null);

  return {
    range,
    points,
    line: interpolateWeights(entries, dates),
    trend: isDay ? [] : calculateTrend(entries, dates),
    changeWeights: selectChangeWeights(entries, pageRange),
    previousPageIndex: previousEntry ? getWeightPageIndex(period, previousEntry.date, today) : null,
    nextPageIndex: nextDate === null ? null : getWeightPageIndex(period, nextDate, today),
  };
}

/** For a day without an entry, returns the latest earlier day that has one. */
async function resolvePageRange(
  { database }: Dependencies,
  { period, pageIndex, today }: ChartRequest<PagedWeightPeriod>,
): Promise<DateRange> {
  const range = getWeightPageRange(period, pageIndex, today);
  if (period !== 'day') {
    return range;
  }
  const entries = await listWeightEntriesAround(database, range);
  const entry = entries.filter(({ date }) => date <= range.endDate).at(-1);
  return entry ? getDayRange(entry.date) : range;
}
