import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme';
import { clamp } from '../../utils/math';
import { BarSeries } from './BarSeries';
import { ChartFrame } from './ChartFrame';
import { listValueTicks } from './ticks';
import { useChartLayout } from './useChartLayout';
import { XAxis } from './XAxis';
import { YAxis } from './YAxis';

const BAR_TO_COLUMN_RATIO = 0.64;
const MIN_BAR_WIDTH = 1;
const MAX_BAR_WIDTH = 32;

export interface Bar {
  /** Names the bar in its tooltip, such as "Mon, Jan 4". */
  title: string;
  /** Null is unknown, and draws no bar. */
  value: number | null;
  /** With many bars, give only every few a label. */
  axisLabel?: string;
  isLabelHighlighted?: boolean;
  /** By default, a bar is dimmed when it is below `goal`. */
  isDimmed?: boolean;
}

interface Props {
  bars: Bar[];
  /** What screen readers get in place of the drawing. */
  summary: string;
  /** Formats a value, with its unit, for the tooltip. */
  formatValue: (value: number) => string;
  /** Includes the axis labels. */
  height: number;
  color?: ColorName;
  /** Drawn as a dashed line on the y-axis. */
  goal?: number;
  hasYAxis?: boolean;
  /** Replaces compact labels such as "12k". */
  formatTick?: (value: number) => string;
  /** Every tick is a multiple of it, such as 30 for minutes. */
  tickUnit?: number;
}

export function BarChart({
  bars,
  summary,
  formatValue,
  height,
  color = 'primary',
  goal = 0,
  hasYAxis = true,
  formatTick,
  tickUnit,
}: Props) {
  const { t } = useTranslation();
  const layout = useChartLayout({ height, hasXAxis: true, hasYAxis });

  const maxValue = Math.max(1, goal, ...bars.map(bar => bar.value ?? 0));
  const ticks = hasYAxis ? listValueTicks(0, maxValue, tickUnit) : [];
  const getY = scaleLinear([0, Math.max(maxValue, ...ticks)], [layout.plotBottom, layout.plotTop]);
  const columnWidth = layout.plotWidth / bars.length;

  const marks = bars.map((bar, index) => ({
    ...bar,
    key: `${index} ${bar.title}`,
    x: (index + 0.5) * columnWidth,
    y: getY(bar.value ?? 0),
    isDimmed: bar.isDimmed ?? (bar.value ?? 0) < goal,
    getTooltipText: () => ({
      title: bar.title,
      value: bar.value === null ? t('charts.noData') : formatValue(bar.value),
    }),
  }));
  const labels = marks.flatMap(({ axisLabel, x, isLabelHighlighted }) =>
    axisLabel === undefined ? [] : { text: axisLabel, x, isHighlighted: isLabelHighlighted },
  );

  return (
    <ChartFrame layout={layout} summary={summary} marks={marks}>
      {hasYAxis && (
        <YAxis
          layout={layout}
          ticks={ticks}
          getY={getY}
          referenceLine={goal > 0 ? { value: goal, color: 'textSecondary' } : undefined}
          formatTick={formatTick}
        />
      )}
      <XAxis layout={layout} labels={labels} />
      <BarSeries
        // Another period or metric replays the animation; a live value does not.
        key={`${color} ${marks.at(-1)?.key}`}
        layout={layout}
        bars={marks.filter(mark => mark.value !== null)}
        barWidth={clamp(columnWidth * BAR_TO_COLUMN_RATIO, MIN_BAR_WIDTH, MAX_BAR_WIDTH)}
        color={color}
      />
    </ChartFrame>
  );
}
