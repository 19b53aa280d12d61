import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeightEntry } from '../../domain/weight';
import { useToast } from '../../hooks/useToast';
import { formatWeight } from '../../i18n/formatNumbers';
import {
  useRemoveWeightEntryMutation,
  useSaveWeightEntryMutation,
} from '../../store/endpoints/weightEndpoints';
import { useProfile } from '../../store/hooks';

/** Returns a function that deletes an entry, and reports the result in a toast with Undo. */
export function useDeleteWeightEntry(): (entry: WeightEntry) => Promise<void> {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const showToast = useToast();
  const [removeEntry] = useRemoveWeightEntryMutation();
  const [saveEntry] = useSaveWeightEntryMutation();

  const restoreEntry = useCallback(
    async (entry: WeightEntry): Promise<void> => {
      const { data: conflictingEntry, error } = await saveEntry({ entry });
      if (error) {
        showToast({
          message: t('common.saveFailed'),
          action: { label: t('common.retry'), onPress: () => restoreEntry(entry) },
        });
      } else if (conflictingEntry) {
        showToast({ message: t('weight.deletion.dateTaken') });
      }
    },
    [saveEntry, showToast, t],
  );

  return useCallback(
    async entry => {
      const { error } = await removeEntry(entry.id);
      if (error) {
        showToast({ message: t('weight.deletion.failed') });
        return;
      }
      showToast({
        message: t('weight.deletion.done', { weight: formatWeight(entry.kg, weightUnit) }),
        action: { label: t('common.undo'), onPress: () => restoreEntry(entry) },
      });
    },
    [removeEntry, restoreEntry, showToast, t, weightUnit],
  );
}
