import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CoachSummary, CoachSummaryDay } from '../../../contract/coach';
import { formatDate } from '../../i18n/formatDates';
import { formatNumber, formatWeightValue } from '../../i18n/formatNumbers';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../AppText';

/** Five digits fill a cell at this scale. */
const MAX_CELL_FONT_SCALE = 1.5;

interface Props {
  summary: CoachSummary;
}

export function SummaryTable({ summary: { days, weightUnit } }: Props) {
  const { t } = useTranslation();
  const noData = t('coach.summary.noData');
  const headings = [
    t('coach.summary.date'),
    t('coach.summary.steps'),
    t('coach.summary.eaten'),
    t('coach.summary.trend', { unit: t(`units.${weightUnit}`) }),
  ];

  const formatDay = ({ date, stepCount, eatenKcal, trendWeightKg }: CoachSummaryDay) => [
    formatDate(date, 'monthDay'),
    stepCount === null ? noData : formatNumber(stepCount),
    eatenKcal === null ? noData : formatNumber(eatenKcal),
    trendWeightKg === null ? noData : formatWeightValue(trendWeightKg, weightUnit),
  ];

  const renderRow = (cells: string[], cellRole: 'columnheader' | 'cell') => (
    <View key={cells[0]} accessible role="row" style={styles.row}>
      {cells.map((cell, columnIndex) => (
        <AppText
          key={columnIndex}
          role={cellRole}
          variant="caption"
          color={cellRole === 'cell' && columnIndex > 0 ? 'textPrimary' : 'textTertiary'}
          align={columnIndex === 0 ? 'left' : 'right'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );

  return (
    <View role="table" style={styles.table}>
      {renderRow(headings, 'columnheader')}
      {days.map(day => renderRow(formatDay(day), 'cell'))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
