import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOAL_LIMITS, type GoalName } from '../../domain/goals';
import { useNumberField } from '../../hooks/useNumberField';
import { formatNumber } from '../../i18n/formatNumbers';
import { useUpdateProfileMutation } from '../../store/endpoints/profileEndpoints';
import { useProfile } from '../../store/hooks';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { NumberField } from '../NumberField';
import { KcalSuggestionCard } from './KcalSuggestionCard';

const STEP_PRESETS = {
  stepGoal: [5000, 8000, 10_000, 12_000],
  weeklyStepGoal: [35_000, 56_000, 70_000, 100_000],
};

interface Props {
  goalName: GoalName;
  onClose: () => void;
}

export function GoalEditorSheet({ goalName, onClose }: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [updateProfile, { isError }] = useUpdateProfileMutation();
  const title = t(`goals.${goalName}.title`);
  const field = useNumberField({
    defaultValue: profile[goalName],
    limits: GOAL_LIMITS[goalName],
    unit: t(goalName === 'kcalTarget' ? 'units.kcal' : 'units.steps'),
  });
  const setValue = (value: number) => field.setText(String(value));

  async function saveGoal() {
    if (field.value === null) {
      field.showError();
      return;
    }
    const { error } = await updateProfile({ [goalName]: field.value });
    if (!error) {
      onClose();
    }
  }

  return (
    <FormSheet
      hasUnsavedChanges={field.value !== profile[goalName]}
      title={title}
      message={t(`goals.${goalName}.message`)}
      footer={
        <>
          {isError && <Notice message={t('common.saveFailed')} />}
          <Button label={t('common.save')} onPress={saveGoal} />
        </>
      }
      onClose={onClose}
    >
      <NumberField
        label={t(`goals.${goalName}.fieldLabel`)}
        isLabelHidden
        field={field}
        inputStyle={styles.input}
      />
      {goalName === 'kcalTarget' ? (
        <KcalSuggestionCard onUse={setValue} />
      ) : (
        <View role="radiogroup" style={styles.presets}>
          {STEP_PRESETS[goalName].map(preset => (
            <Chip
              key={preset}
              label={formatNumber(preset)}
              isSelected={field.value === preset}
              onPress={() => setValue(preset)}
            />
          ))}
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontSize: 28, fontWeight: '700' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
