import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WeightCsvOptions } from '../../domain/weightCsv/parseWeightCsv';
import type { WeightCsvResult } from '../../domain/weightCsv/weightCsvResult';
import { formatDate } from '../../i18n/formatDates';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionFootnote } from '../SectionFootnote';

const WEIGHT_UNITS = ['kg', 'lb'] as const;

interface Props {
  question: Extract<WeightCsvResult, { status: 'needsOption' }>;
  onAnswer: (answer: WeightCsvOptions) => void;
}

export function WeightCsvQuestion({ question, onAnswer }: Props) {
  const { t } = useTranslation();
  const { lineNumber, value } = question.example;

  return (
    <>
      <EmptyState
        illustration={
          <Card isLarge tint="weight" style={styles.example}>
            <AppText variant="title" color="weight" align="center">
              {value}
            </AppText>
          </Card>
        }
        title={t(`data.weights.${question.option}Question`)}
        message={t(`data.weights.${question.option}Message`, { lineNumber })}
      />
      <ListCard>
        {question.option === 'unit'
          ? WEIGHT_UNITS.map(unit => (
              <ListRow
                key={unit}
                title={t(`settings.units.${unit}`)}
                value={t('units.quantity', { value, unit: t(`units.${unit}`) })}
                onPress={() => onAnswer({ unit })}
              />
            ))
          : question.choices.map(({ dateOrder, date }) => (
              <ListRow
                key={dateOrder}
                title={t(`data.weights.dateOrders.${dateOrder}`)}
                value={formatDate(date, 'monthDayYear')}
                onPress={() => onAnswer({ dateOrder })}
              />
            ))}
      </ListCard>
      <SectionFootnote text={t('data.weights.questionNote')} />
    </>
  );
}

const styles = StyleSheet.create({
  example: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
});
