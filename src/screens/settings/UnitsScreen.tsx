import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionFootnote } from '../../components/SectionFootnote';
import { UnitCard } from '../../components/settings/UnitCard';
import { getWeekRange } from '../../domain/dates';
import { getStrideCm } from '../../domain/profile';
import { calculateDistanceKm } from '../../domain/steps';
import { formatDateRange } from '../../i18n/formatDates';
import { formatDistance, formatHeight, formatNumber, formatWeight } from '../../i18n/formatNumbers';
import { useUpdateProfileMutation } from '../../store/endpoints/profileEndpoints';
import { useListRecentWeightsQuery } from '../../store/endpoints/weightEndpoints';
import { useProfile, useToday } from '../../store/hooks';

export function UnitsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const latestWeight = useListRecentWeightsQuery().data?.at(-1);
  const [updateProfile, { isError }] = useUpdateProfileMutation();

  const goalDistanceKm = calculateDistanceKm(profile.stepGoal, getStrideCm(profile));

  return (
    <Screen header={<ScreenHeader title={t('settings.units.title')} />}>
      {isError && <Notice message={t('common.saveFailed')} />}
      <UnitCard
        title={t('settings.units.weight')}
        subtitle={
          latestWeight
            ? t('settings.units.latestWeight', {
                weight: formatWeight(latestWeight.kg, profile.weightUnit),
              })
            : t('settings.units.noWeight')
        }
        icon={Weight}
        color="weight"
        options={[
          { value: 'kg', label: t('settings.units.kg') },
          { value: 'lb', label: t('settings.units.lb') },
        ]}
        value={profile.weightUnit}
        onChange={weightUnit => updateProfile({ weightUnit })}
      />
      <UnitCard
        title={t('settings.units.distance')}
        subtitle={t('settings.units.goalDistance', {
          stepGoal: formatNumber(profile.stepGoal),
          distance: formatDistance(goalDistanceKm, profile.distanceUnit),
        })}
        icon={Footprints}
        color="primary"
        options={[
          { value: 'km', label: t('settings.units.km') },
          { value: 'mi', label: t('settings.units.mi') },
        ]}
        value={profile.distanceUnit}
        onChange={distanceUnit => updateProfile({ distanceUnit })}
      />
      <UnitCard
        title={t('settings.units.height')}
        subtitle={
          profile.heightCm === null
            ? t('settings.units.noHeight')
            : t('settings.units.ownHeight', {
                height: formatHeight(profile.heightCm, profile.lengthUnit),
              })
        }
        icon={Ruler}
        color="coach"
        options={[
          { value: 'cm', label: t('settings.units.cm') },
          { value: 'in', label: t('settings.units.in') },
        ]}
        value={profile.lengthUnit}
        onChange={lengthUnit => updateProfile({ lengthUnit })}
      />
      <UnitCard
        title={t('settings.units.weekStart')}
        subtitle={t('settings.units.currentWeek', {
          range: formatDateRange(getWeekRange(today, profile.weekStartDay), today),
        })}
        icon={CalendarDays}
        color="achievement"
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
