import { scaleLinear } from 'd3-scale';
import type { DateRange } from '../../domain/dates';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDate } from '../../i18n/formatDates';
import type { ColorName } from '../../theme';
import { ChartFrame } from './ChartFrame';
import { createDateScale, type DatedValue, getValueExtent, LINE_INSET } from './lineScales';
import { LineSeries } from './LineSeries';
import { listDateTicks, listValueTicks } from './ticks';
import { useChartLayout } from './useChartLayout';
import { XAxis } from './XAxis';
import { type ReferenceLine, YAxis } from './YAxis';

const MIN_VALUE_SPAN = 1;
/** More dots would merge into a thick line. */
const MAX_DOT_COUNT = 40;

/** Every series is in ascending date order and lies within `range`. */
interface Props {
  range: DateRange;
  /** The measured values, which get a dot and a tooltip. */
  points: DatedValue[];
  /** The line through `points`, for when it continues to the edges of `range`. */
  line?: DatedValue[];
  /** A smoothed line, which takes the emphasis from `line`. */
  trend?: DatedValue[];
  referenceLine?: ReferenceLine;
  /** What screen readers get in place of the drawing. */
  summary: string;
  /** Formats a value, with its unit, for the tooltip. */
  formatValue: (value: number) => string;
  /** Includes the axis labels. */
  height: number;
  color: ColorName;
}

export function LineChart({
  range,
  points,
  line = points,
  trend = [],
  referenceLine,
  summary,
  formatValue,
  height,
  color,
}: Props) {
  const layout = useChartLayout({ height, hasXAxis: true, hasYAxis: true });
  const dateTicks = listDateTicks(range, useIsNarrowScreen() ? 3 : 4);

  const values = [...line, ...trend, referenceLine].flatMap(item => item?.value ?? []);
  const ticks = listValueTicks(...getValueExtent(values, MIN_VALUE_SPAN));
  const getX = createDateScale(range, layout.plotWidth);
  const getY = scaleLinear(
    [Math.min(...ticks), Math.max(...ticks)],
    [layout.plotBottom - LINE_INSET, layout.plotTop],
  );
  const toPosition = ({ date, value }: DatedValue) => ({ x: getX(date), y: getY(value) });

  const marks = points.map(point => ({
    ...toPosition(point),
    key: point.date,
    getTooltipText: () => ({
      title: formatDate(point.date, 'monthDayYear'),
      value: formatValue(point.value),
    }),
  }));
  const labels = dateTicks.map(({ date, text }, index) =>
    index === 0 && dateTicks.length > 1
      ? { text, x: 0, isLeftAligned: true }
      : { text, x: getX(date) },
  );
  const linePositions = line.map(toPosition);
  const trendPositions = trend.map(toPosition);
  const dots = marks.length <= MAX_DOT_COUNT ? marks : [];
  const series =
    trend.length > 1
      ? {
          mainLine: trendPositions,
          secondaryLine: linePositions,
          dots,
          endMarker: trendPositions.at(-1),
        }
      : { mainLine: linePositions, dots: dots.slice(0, -1), endMarker: marks.at(-1) };

  return (
    <ChartFrame layout={layout} summary={summary} marks={marks}>
      <YAxis layout={layout} ticks={ticks} getY={getY} referenceLine={referenceLine} />
      <XAxis layout={layout} labels={labels} />
      <LineSeries key={range.startDate} layout={layout} color={color} {...series} />
    </ChartFrame>
  );
}
