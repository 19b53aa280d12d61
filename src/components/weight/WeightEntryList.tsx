import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { WeightEntry } from '../../domain/weight';
import { useListWeightEntriesInfiniteQuery } from '../../store/endpoints/weightEndpoints';
import { spacing } from '../../theme';
import { QueryFallback } from '../QueryFallback';
import { SectionHeader } from '../SectionHeader';
import { WeightEntryRow } from './WeightEntryRow';

interface Props {
  onEdit: (entry: WeightEntry) => void;
  onDelete: (entry: WeightEntry) => void;
  /** Scrolls with the list, above the entries. */
  children: ReactNode;
}

export function WeightEntryList({ onEdit, onDelete, children }: Props) {
  const { t } = useTranslation();
  const entriesQuery = useListWeightEntriesInfiniteQuery();
  const entries = entriesQuery.data?.pages.flat() ?? [];

  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item: entry, index }) => (
        <WeightEntryRow
          {...entry}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onEdit={onEdit}
          onDelete={onDelete}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {entries.length > 0 && <SectionHeader title={t('weight.entries')} />}
        </View>
      }
      ListFooterComponent={entriesQuery.isError ? <QueryFallback query={entriesQuery} /> : null}
      onEndReached={() => {
        if (entriesQuery.hasNextPage) {
          entriesQuery.fetchNextPage();
        }
      }}
      onEndReachedThreshold={1}
      // The chart fills the first screen, so few rows are needed to open it.
      initialNumToRender={4}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.lg },
  header: { gap: spacing.betweenCards, paddingBottom: spacing.betweenCards },
});
