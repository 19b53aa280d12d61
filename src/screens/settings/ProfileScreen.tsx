import Weight from 'lucide-react-native/icons/weight';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormCard } from '../../components/FormCard';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { BodyFields } from '../../components/profile/BodyFields';
import { useBodyForm } from '../../components/profile/useBodyForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { estimateStrideCm, STRIDE_LIMITS } from '../../domain/profile';
import { convertFromCm, convertToCm } from '../../domain/units';
import { useNumberField, validateFields } from '../../hooks/useNumberField';
import { formatNumber } from '../../i18n/formatNumbers';
import type { ScreenProps } from '../../navigation/routes';
import { useUpdateProfileMutation } from '../../store/endpoints/profileEndpoints';
import { useProfile } from '../../store/hooks';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { customStrideCm, lengthUnit } = useProfile();
  const [updateProfile, { isError }] = useUpdateProfileMutation();
  const isSavedRef = useRef(false);

  const bodyForm = useBodyForm(lengthUnit);
  const stride = useNumberField({
    defaultValue: customStrideCm === null ? null : convertFromCm(customStrideCm, lengthUnit),
    limits: STRIDE_LIMITS[lengthUnit],
    unit: t(`units.${lengthUnit}`),
    isOptional: true,
  });
  const estimatedStride = convertFromCm(estimateStrideCm(bodyForm.values), lengthUnit);

  async function saveProfile() {
    if (!validateFields([...bodyForm.numberFields, stride])) {
      return;
    }
    const { error } = await updateProfile({
      ...bodyForm.values,
      customStrideCm: stride.value === null ? null : convertToCm(stride.value, lengthUnit),
    });
    if (!error) {
      isSavedRef.current = true;
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile.title')} />}
      footer={
        <>
          {isError && <Notice message={t('common.saveFailed')} />}
          <Button label={t('common.save')} onPress={saveProfile} />
        </>
      }
    >
      <FormCard>
        <BodyFields form={bodyForm} />
      </FormCard>
      <FormCard>
        <NumberField
          label={t('settings.profile.stride')}
          field={stride}
          placeholder={formatNumber(estimatedStride, 1)}
          hint={t('settings.profile.strideHint', { range: stride.hint })}
        />
      </FormCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Weight} color="weight" />}
          title={t('settings.profile.weight')}
          subtitle={t('settings.profile.weightDetail')}
          onPress={() => navigation.navigate('Weight')}
        />
      </ListCard>
      <DiscardGuard
        hasUnsavedChanges={bodyForm.isEdited || stride.isEdited}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
