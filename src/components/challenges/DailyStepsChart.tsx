import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaderboardEntry } from '../../../contract/challenges';
import { calculateDailyAverage, splitIntoWeeks } from '../../domain/challenges';
import { type DateRange, listDates } from '../../domain/dates';
import { formatStepTotal } from '../../i18n/formatChallenges';
import { formatDate, formatDateRange } from '../../i18n/formatDates';
import { formatNumber } from '../../i18n/formatNumbers';
import { useToday } from '../../store/hooks';
import { BarChart } from '../charts/BarChart';
import { MetricRow } from '../MetricRow';
import { PeriodPager } from '../PeriodPager';

interface Props {
  /** The dates of a challenge that has started. */
  range: DateRange;
  entry: LeaderboardEntry;
}

/** One participant's steps, seven days a page, starting on the latest page. */
export function DailyStepsChart({ range, entry: { dailySteps, totalSteps } }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const weeks = splitIntoWeeks(range).filter(({ startDate }) => startDate <= today);
  const [weekIndex, setWeekIndex] = useState(weeks.length - 1);
  const week = weeks[weekIndex] ?? range;
  const averageSteps = calculateDailyAverage(dailySteps, today);

  const bars = listDates(week).map(date => ({
    title: formatDate(date, 'shortWeekdayMonthDay'),
    value: dailySteps[date] ?? null,
    axisLabel: formatDate(date, 'shortWeekday'),
    isLabelHighlighted: date === today,
  }));
  const dayDescriptions = bars.flatMap(({ title, value }) =>
    value === null
      ? []
      : t('challenges.participant.chartDay', { date: title, steps: formatStepTotal(value) }),
  );

  return (
    <>
      <MetricRow
        metrics={[
          { label: t('challenges.participant.total'), value: formatNumber(totalSteps) },
          {
            label: t('challenges.participant.average'),
            value:
              averageSteps === null
                ? t('challenges.participant.noAverage')
                : formatNumber(averageSteps),
          },
          {
            label: t('challenges.participant.bestDay'),
            value: formatNumber(Math.max(0, ...Object.values(dailySteps))),
          },
        ]}
      />
      {weeks.length > 1 && (
        <PeriodPager
          label={formatDateRange(week, today)}
          hasPrevious={weekIndex > 0}
          hasNext={weekIndex < weeks.length - 1}
          onPage={direction => setWeekIndex(weekIndex + direction)}
        />
      )}
      <BarChart
        bars={bars}
        height={170}
        formatValue={formatStepTotal}
        summary={t('challenges.participant.chartSummary', { days: dayDescriptions.join(' ') })}
      />
    </>
  );
}
