import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { LocalDate } from '../../domain/dates';
import type { WeightEntry } from '../../domain/weight';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useToast } from '../../hooks/useToast';
import { formatShortDate } from '../../i18n/formatDates';
import { formatWeight } from '../../i18n/formatNumbers';
import {
  useListRecentWeightsQuery,
  useSaveWeightEntryMutation,
} from '../../store/endpoints/weightEndpoints';
import { useProfile, useToday } from '../../store/hooks';
import { Button } from '../Button';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { ReplaceWeightStep } from './ReplaceWeightStep';
import { useWeightField } from './useWeightField';
import { WeightDateField } from './WeightDateField';
import { WeightStepper } from './WeightStepper';

interface Props {
  /** The entry to edit. Without it, the sheet logs a new one. */
  entry?: WeightEntry;
  onDelete?: () => void;
  onClose: () => void;
}

export function LogWeightSheet({ entry, onDelete, onClose }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const showToast = useToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { data: recentWeights } = useListRecentWeightsQuery();
  const [saveEntry, { isError }] = useSaveWeightEntryMutation();

  const [id] = useState(() => entry?.id ?? createUuid());
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [conflictingEntry, setConflictingEntry] = useState<WeightEntry | null>(null);
  const field = useWeightField(entry?.kg ?? recentWeights?.at(-1)?.kg ?? null);
  const date = pickedDate ?? entry?.date ?? today;
  const { kg } = field;

  async function saveWeight({ canReplace }: { canReplace: boolean }) {
    field.showError();
    if (kg === null || date > today) {
      return;
    }
    const result = await saveEntry({ entry: { id, date, kg }, canReplace });
    if (result.data) {
      setConflictingEntry(result.data);
    } else if (!result.error) {
      showToast({ message: t('weight.form.saved', { weight: formatWeight(kg, weightUnit) }) });
      onClose();
    }
  }

  const errorNotice = isError && <Notice message={t('common.saveFailed')} />;

  // Both steps return a `FormSheet`, so React keeps one modal open between them.
  if (conflictingEntry && kg !== null) {
    return (
      <FormSheet
        title={
          date === today
            ? t('weight.replace.todayTitle')
            : t('weight.replace.dateTitle', { date: formatShortDate(date, today) })
        }
        message={t('weight.replace.message')}
        hasUnsavedChanges={false}
        onClose={() => setConflictingEntry(null)}
      >
        {errorNotice}
        <ReplaceWeightStep
          storedKg={conflictingEntry.kg}
          replacementKg={kg}
          onReplace={() => saveWeight({ canReplace: true })}
          onKeep={onClose}
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={t(entry ? 'weight.form.editTitle' : 'weight.logWeight')}
      hasUnsavedChanges={field.isEdited || pickedDate !== null}
      footer={
        <>
          {errorNotice}
          <Button label={t('common.save')} onPress={() => saveWeight({ canReplace: false })} />
          {onDelete && !isKeyboardVisible && (
            <Button label={t('weight.form.delete')} variant="destructive" onPress={onDelete} />
          )}
        </>
      }
      onClose={onClose}
    >
      <WeightStepper label={t('weight.form.weight')} isLabelHidden field={field} step={0.1} />
      <WeightDateField date={date} onChange={setPickedDate} />
    </FormSheet>
  );
}
