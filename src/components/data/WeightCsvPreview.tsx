import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { DatedWeight } from '../../domain/weight';
import { type ComparedWeight, compareWithStored } from '../../domain/weightCsv/compareWithStored';
import type { WeightCsvOptions } from '../../domain/weightCsv/parseWeightCsv';
import type { SkippedRow } from '../../domain/weightCsv/weightCsvResult';
import { useListStoredWeightsQuery } from '../../store/endpoints/dataEndpoints';
import { spacing } from '../../theme';
import { ListCardSegment } from '../ListCardSegment';
import { QueryFallback } from '../QueryFallback';
import { SegmentedControl } from '../SegmentedControl';
import { ComparedWeightRow } from './ComparedWeightRow';
import { ImportPage } from './ImportPage';
import { ImportWeightsButton } from './ImportWeightsButton';
import { SkippedCsvRow } from './SkippedCsvRow';
import { WeightCsvSummary } from './WeightCsvSummary';

interface Props {
  fileName: string;
  /** Oldest first. */
  entries: DatedWeight[];
  skippedRows: SkippedRow[];
  answers: WeightCsvOptions;
  onChangeAnswers: () => void;
  onImported: (weightCount: number) => void;
  onChooseAnother: () => void;
}

export function WeightCsvPreview({
  fileName,
  entries,
  skippedRows,
  answers,
  onChangeAnswers,
  onImported,
  onChooseAnother,
}: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'data.weights' });
  const [isShowingSkipped, setIsShowingSkipped] = useState(false);
  const range = { startDate: entries[0]?.date ?? '', endDate: entries.at(-1)?.date ?? '' };
  const query = useListStoredWeightsQuery(range);
  const storedEntries = query.currentData;
  const weights = useMemo(
    () => storedEntries && compareWithStored(entries, storedEntries).reverse(),
    [entries, storedEntries],
  );

  if (!weights) {
    return (
      <ImportPage onChooseAnother={onChooseAnother}>
        <QueryFallback query={query} />
      </ImportPage>
    );
  }

  const rows: (ComparedWeight | SkippedRow)[] = isShowingSkipped ? skippedRows : weights;
  return (
    <ImportPage
      isScrollable={false}
      action={<ImportWeightsButton weights={weights} onImported={onImported} />}
      onChooseAnother={onChooseAnother}
    >
      <FlatList
        data={rows}
        focusable
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <WeightCsvSummary
              fileName={fileName}
              range={range}
              weights={weights}
              answers={answers}
              onChangeAnswers={onChangeAnswers}
            />
            {skippedRows.length > 0 && (
              <SegmentedControl
                label={t('list')}
                variant="neutral"
                options={[
                  { value: false, label: t('weightsTab', { count: weights.length }) },
                  { value: true, label: t('skippedTab', { count: skippedRows.length }) },
                ]}
                value={isShowingSkipped}
                onChange={setIsShowingSkipped}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {'reason' in item ? <SkippedCsvRow row={item} /> : <ComparedWeightRow weight={item} />}
          </ListCardSegment>
        )}
      />
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.lg },
  header: { gap: spacing.betweenCards, marginBottom: spacing.betweenCards },
});
