import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/FormCard';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { BodyFields } from '../../components/profile/BodyFields';
import { useBodyForm } from '../../components/profile/useBodyForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UNIT_SYSTEMS } from '../../domain/profile';
import { convertToKg } from '../../domain/units';
import { WEIGHT_LIMITS } from '../../domain/weight';
import { useNumberField, validateFields } from '../../hooks/useNumberField';
import { useCompleteOnboardingMutation } from '../../store/endpoints/profileEndpoints';
import { useListRecentWeightsQuery } from '../../store/endpoints/weightEndpoints';
import { useProfile } from '../../store/hooks';

export function AboutYouScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [completeOnboarding, { isError }] = useCompleteOnboardingMutation();
  const { data: importedWeights = [] } = useListRecentWeightsQuery();

  const [unitSystem, setUnitSystem] = useState<keyof typeof UNIT_SYSTEMS>(
    profile.weightUnit === 'kg' ? 'metric' : 'imperial',
  );
  const units = UNIT_SYSTEMS[unitSystem];
  const bodyForm = useBodyForm(units.lengthUnit);
  const weight = useNumberField({
    defaultValue: null,
    limits: WEIGHT_LIMITS[units.weightUnit],
    unit: t(`units.${units.weightUnit}`),
    isOptional: true,
  });

  async function saveAnswers() {
    if (!validateFields([weight, ...bodyForm.numberFields])) {
      return;
    }
    await completeOnboarding({
      profileChanges: { ...units, ...bodyForm.values },
      weightKg: weight.value === null ? null : convertToKg(weight.value, units.weightUnit),
    });
  }

  return (
    <OnboardingPage
      pageIndex={2}
      title={t('onboarding.aboutYou.title')}
      subtitle={t('onboarding.aboutYou.subtitle')}
      buttons={
        <>
          {isError && <Notice message={t('common.saveFailed')} />}
          <Button label={t('onboarding.aboutYou.finish')} onPress={saveAnswers} />
        </>
      }
    >
      <SegmentedControl
        label={t('onboarding.aboutYou.units')}
        variant="neutral"
        options={[
          { value: 'metric', label: t('onboarding.aboutYou.metric') },
          { value: 'imperial', label: t('onboarding.aboutYou.imperial') },
        ]}
        value={unitSystem}
        onChange={setUnitSystem}
      />
      <FormCard>
        {/* The weight becomes today's entry, which could replace an imported one. */}
        {importedWeights.length === 0 && (
          <NumberField label={t('onboarding.aboutYou.weight')} field={weight} />
        )}
        <BodyFields form={bodyForm} />
      </FormCard>
    </OnboardingPage>
  );
}
