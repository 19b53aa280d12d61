import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { calculateWeightChange, createWeightTarget } from '../../domain/weight';
import { validateFields } from '../../hooks/useNumberField';
import { useToast } from '../../hooks/useToast';
import { formatWeight } from '../../i18n/formatNumbers';
import { useUpdateProfileMutation } from '../../store/endpoints/profileEndpoints';
import { useSaveWeightEntryMutation } from '../../store/endpoints/weightEndpoints';
import { useProfile, useToday } from '../../store/hooks';
import { Button } from '../Button';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { useWeightField } from './useWeightField';
import { WeightStepper } from './WeightStepper';

interface Props {
  /** With null, the sheet also asks for the current weight and logs it. */
  latestKg: number | null;
  onClose: () => void;
}

export function WeightTargetSheet({ latestKg, onClose }: Props) {
  const { t } = useTranslation();
  const { weightTarget, weightUnit } = useProfile();
  const today = useToday();
  const showToast = useToast();
  const [saveEntry, entryMutation] = useSaveWeightEntryMutation();
  const [updateProfile, profileMutation] = useUpdateProfileMutation();

  const [entryId] = useState(() => createUuid());
  const [refusedKg, setRefusedKg] = useState<number>();
  const currentField = useWeightField(latestKg);
  const targetField = useWeightField(weightTarget?.targetKg ?? currentField.kg);
  const isEdited = currentField.isEdited || targetField.isEdited;

  async function saveTarget() {
    if (weightTarget && !isEdited) {
      onClose();
      return;
    }
    validateFields([currentField, targetField]);
    if (currentField.kg === null || targetField.kg === null) {
      return;
    }
    // An equal target has no direction, and would count as reached at once.
    if (calculateWeightChange(currentField.kg, targetField.kg, weightUnit) === 0) {
      setRefusedKg(targetField.kg);
      return;
    }

    const entry = { id: entryId, date: today, kg: currentField.kg };
    if (latestKg === null && (await saveEntry({ entry })).error) {
      return;
    }
    const { error } = await updateProfile({
      weightTarget: createWeightTarget(targetField.kg, entry, weightTarget),
    });
    if (!error) {
      onClose();
    }
  }

  async function restoreTarget() {
    const { error } = await updateProfile({ weightTarget });
    if (error) {
      showToast({ message: t('common.saveFailed') });
    }
  }

  async function removeTarget() {
    const { error } = await updateProfile({ weightTarget: null });
    if (!error) {
      showToast({
        message: t('weight.target.removed'),
        action: { label: t('common.undo'), onPress: restoreTarget },
      });
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('weight.target.sheetTitle')}
      message={
        latestKg === null
          ? t('weight.target.firstMessage')
          : t('weight.target.latestMessage', { weight: formatWeight(latestKg, weightUnit) })
      }
      hasUnsavedChanges={isEdited}
      onClose={onClose}
    >
      {latestKg === null && (
        <WeightStepper label={t('weight.target.currentWeight')} field={currentField} step={0.1} />
      )}
      <WeightStepper
        label={t('weight.target.targetWeight')}
        isLabelHidden={latestKg !== null}
        field={targetField}
        step={0.5}
      />
      {targetField.kg === refusedKg && <Notice message={t('weight.target.equalsCurrent')} />}
      {(entryMutation.isError || profileMutation.isError) && (
        <Notice message={t('common.saveFailed')} />
      )}
      <Button label={t('weight.target.save')} onPress={saveTarget} />
      {weightTarget && (
        <Button label={t('weight.target.remove')} variant="destructive" onPress={removeTarget} />
      )}
    </FormSheet>
  );
}
