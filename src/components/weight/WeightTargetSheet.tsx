import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { DatedWeight } from '../../domain/weight';
import { createWeightTarget, isAtTarget, type WeightTarget } from '../../domain/weightTarget';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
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
  target: WeightTarget | null;
  /** With null, the sheet also asks for the current weight and logs it. */
  latestWeight: DatedWeight | null;
  onClose: () => void;
}

export function WeightTargetSheet({ target, latestWeight, onClose }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const showToast = useToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [saveEntry, entryMutation] = useSaveWeightEntryMutation();
  const [updateProfile, profileMutation] = useUpdateProfileMutation();

  const [entryId] = useState(() => createUuid());
  const [refusedKg, setRefusedKg] = useState<number>();
  const currentField = useWeightField(latestWeight?.kg ?? null);
  const targetField = useWeightField(target?.targetKg ?? currentField.kg);
  const isEdited = currentField.isEdited || targetField.isEdited;

  async function saveTarget() {
    if (target && !isEdited) {
      onClose();
      return;
    }
    validateFields([currentField, targetField]);
    if (currentField.kg === null || targetField.kg === null) {
      return;
    }
    // An equal target has no direction, and would count as reached at once.
    if (isAtTarget(currentField.kg, targetField.kg)) {
      setRefusedKg(targetField.kg);
      return;
    }

    const entry = { id: entryId, date: today, kg: currentField.kg };
    if (latestWeight === null && (await saveEntry({ entry })).error) {
      return;
    }
    const { error } = await updateProfile({
      weightTarget: createWeightTarget({
        targetKg: targetField.kg,
        latestWeight: latestWeight ?? entry,
        previousTarget: target,
        today,
      }),
    });
    if (!error) {
      onClose();
    }
  }

  async function restoreTarget() {
    const { error } = await updateProfile({ weightTarget: target });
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
        latestWeight === null
          ? t('weight.target.firstMessage')
          : t('weight.target.latestMessage', { weight: formatWeight(latestWeight.kg, weightUnit) })
      }
      hasUnsavedChanges={isEdited}
      footer={
        <>
          {targetField.kg === refusedKg && <Notice message={t('weight.target.equalsCurrent')} />}
          {(entryMutation.isError || profileMutation.isError) && (
            <Notice message={t('common.saveFailed')} />
          )}
          <Button label={t('weight.target.save')} onPress={saveTarget} />
          {target && !isKeyboardVisible && (
            <Button
              label={t('weight.target.remove')}
              variant="destructive"
              onPress={removeTarget}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      {latestWeight === null && (
        <WeightStepper label={t('weight.target.currentWeight')} field={currentField} step={0.1} />
      )}
      <WeightStepper
        label={t('weight.target.targetWeight')}
        isLabelHidden={latestWeight !== null}
        field={targetField}
        step={0.5}
      />
    </FormSheet>
  );
}
