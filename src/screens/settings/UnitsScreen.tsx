import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionFootnote } from '../../components/SectionFootnote';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUpdateProfileMutation } from '../../store/endpoints/profileEndpoints';
import { useProfile } from '../../store/hooks';

export function UnitsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [updateProfile, { isError }] = useUpdateProfileMutation();

  return (
    <Screen header={<ScreenHeader title={t('settings.units.title')} />}>
      {isError && <Notice message={t('common.saveFailed')} />}
      <SectionHeader title={t('settings.units.weight')} />
      <SegmentedControl
        label={t('settings.units.weight')}
        options={[
          { value: 'kg', label: t('settings.units.kg') },
          { value: 'lb', label: t('settings.units.lb') },
        ]}
        value={profile.weightUnit}
        onChange={weightUnit => updateProfile({ weightUnit })}
      />
      <SectionHeader title={t('settings.units.distance')} />
      <SegmentedControl
        label={t('settings.units.distance')}
        options={[
          { value: 'km', label: t('settings.units.km') },
          { value: 'mi', label: t('settings.units.mi') },
        ]}
        value={profile.distanceUnit}
        onChange={distanceUnit => updateProfile({ distanceUnit })}
      />
      <SectionHeader title={t('settings.units.height')} />
      <SegmentedControl
        label={t('settings.units.height')}
        options={[
          { value: 'cm', label: t('settings.units.cm') },
          { value: 'in', label: t('settings.units.in') },
        ]}
        value={profile.lengthUnit}
        onChange={lengthUnit => updateProfile({ lengthUnit })}
      />
      <SectionHeader title={t('settings.units.weekStart')} />
      <SegmentedControl
        label={t('settings.units.weekStart')}
        options={[
          { value: 6, label: t('settings.units.saturday') },
          { value: 0, label: t('settings.units.sunday') },
          { value: 1, label: t('settings.units.monday') },
        ]}
        value={profile.weekStartDay}
        onChange={weekStartDay => updateProfile({ weekStartDay })}
      />
      <SectionFootnote text={t('settings.units.note')} />
    </Screen>
  );
}
