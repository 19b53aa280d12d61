import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateRange } from '../../domain/dates';
import type { ComparedWeight } from '../../domain/weightCsv/compareWithStored';
import type { WeightCsvOptions } from '../../domain/weightCsv/parseWeightCsv';
import { formatDate } from '../../i18n/formatDates';
import { formatNumber } from '../../i18n/formatNumbers';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { MetricRow } from '../MetricRow';

const STATUSES = ['new', 'different', 'same'] as const;

interface Props {
  fileName: string;
  range: DateRange;
  weights: ComparedWeight[];
  answers: WeightCsvOptions;
  onChangeAnswers: () => void;
}

export function WeightCsvSummary({ fileName, range, weights, answers, onChangeAnswers }: Props) {
  const { t } = useTranslation();
  const answerLabels = [
    answers.unit && t(`settings.units.${answers.unit}`),
    answers.dateOrder && t(`data.weights.dateOrders.${answers.dateOrder}`),
  ].filter(Boolean);

  return (
    <Card isLarge tint="weight" style={styles.card}>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} color="weight" />}
        title={fileName}
        subtitle={t('dates.range', {
          start: formatDate(range.startDate, 'monthDayYear'),
          end: formatDate(range.endDate, 'monthDayYear'),
        })}
      />
      <MetricRow
        metrics={STATUSES.map(status => ({
          label: t(`data.weights.statuses.${status}`),
          value: formatNumber(weights.filter(weight => weight.status === status).length),
        }))}
      />
      {answerLabels.length > 0 && (
        <Button
          label={t('data.weights.changeAnswers', { answers: answerLabels.join(', ') })}
          variant="secondary"
          isCompact
          onPress={onChangeAnswers}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  button: { marginTop: spacing.sm },
});
