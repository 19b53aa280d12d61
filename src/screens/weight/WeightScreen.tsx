import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LogWeightSheet } from '../../components/weight/LogWeightSheet';
import { useDeleteWeightEntry } from '../../components/weight/useDeleteWeightEntry';
import { WeightChartSection } from '../../components/weight/WeightChartSection';
import { WeightEmptyCard } from '../../components/weight/WeightEmptyCard';
import { WeightEntryList } from '../../components/weight/WeightEntryList';
import { WeightTargetCard } from '../../components/weight/WeightTargetCard';
import { WeightTargetSheet } from '../../components/weight/WeightTargetSheet';
import type { WeightEntry } from '../../domain/weight';
import type { ScreenProps } from '../../navigation/routes';
import {
  useGetWeightTargetQuery,
  useListRecentWeightsQuery,
} from '../../store/endpoints/weightEndpoints';

type Sheet = { type: 'log' } | { type: 'edit'; entry: WeightEntry } | { type: 'target' };

export function WeightScreen({ navigation, route }: ScreenProps<'Weight'>) {
  const { t } = useTranslation();
  const deleteEntry = useDeleteWeightEntry();
  const recentQuery = useListRecentWeightsQuery();
  const targetQuery = useGetWeightTargetQuery();
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const latestWeight = recentQuery.data?.at(-1) ?? null;
  const target = targetQuery.data ?? null;
  const isLogSheetRequested = route.params?.isLogSheetOpen ?? false;
  const closeSheet = () => setSheet(null);
  const editEntry = useCallback((entry: WeightEntry) => setSheet({ type: 'edit', entry }), []);

  useEffect(() => {
    if (isLogSheetRequested) {
      // An open sheet may hold typed text, so it stays.
      setSheet(openSheet => openSheet ?? { type: 'log' });
      navigation.setParams({ isLogSheetOpen: false });
    }
  }, [isLogSheetRequested, navigation]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('weight.title')} />}
      footer={<Button label={t('weight.logWeight')} onPress={() => setSheet({ type: 'log' })} />}
    >
      {recentQuery.data && targetQuery.data !== undefined ? (
        <WeightEntryList onEdit={editEntry} onDelete={deleteEntry}>
          {latestWeight === null ? <WeightEmptyCard /> : <WeightChartSection />}
          <WeightTargetCard
            target={target}
            latestWeight={latestWeight}
            onPress={() => setSheet({ type: 'target' })}
          />
        </WeightEntryList>
      ) : (
        <QueryFallback query={recentQuery.data ? targetQuery : recentQuery} />
      )}
      {sheet?.type === 'log' && <LogWeightSheet onClose={closeSheet} />}
      {sheet?.type === 'edit' && (
        <LogWeightSheet
          entry={sheet.entry}
          onDelete={() => {
            closeSheet();
            deleteEntry(sheet.entry);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'target' && (
        <WeightTargetSheet target={target} latestWeight={latestWeight} onClose={closeSheet} />
      )}
    </Screen>
  );
}
