import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_CHALLENGE_DAY_COUNT } from '../../../contract/challengeDates';
import { getChallengeRange, getDayNumber } from '../../domain/challenges';
import { type DateRange, toLocalDate, toStartOfDay } from '../../domain/dates';
import { useDependencies } from '../../hooks/useDependencies';
import { formatDate, formatRelativeDate } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';
import { SettingsRow } from '../settings/SettingsRow';

const QUICK_DAY_COUNTS = [3, 7, 14, 30];
const DATE_FIELDS = [
  { name: 'startDate', icon: CalendarDays, color: 'weight' },
  { name: 'endDate', icon: Flag, color: 'achievement' },
] as const;

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function ChallengeDateFields({ range, onChange }: Props) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const today = useToday();
  const [openField, setOpenField] = useState<keyof DateRange | null>(null);
  const { startDate } = range;
  const dayCount = Math.max(1, getDayNumber(range, range.endDate));
  const latestEndDate = getChallengeRange(startDate, MAX_CHALLENGE_DAY_COUNT).endDate;
  const isPickingStart = openField === 'startDate';

  function confirmDate(value: Date) {
    const date = toLocalDate(value);
    setOpenField(null);
    // Moving the start keeps the duration.
    onChange(isPickingStart ? getChallengeRange(date, dayCount) : { startDate, endDate: date });
  }

  return (
    <>
      <SectionHeader
        title={t('challenges.create.duration')}
        detail={t('challenges.days', { count: dayCount })}
      />
      <View role="radiogroup" aria-label={t('challenges.create.duration')} style={styles.chips}>
        {QUICK_DAY_COUNTS.map(count => (
          <Chip
            key={count}
            label={t('challenges.days', { count })}
            isSelected={count === dayCount}
            onPress={() => onChange(getChallengeRange(startDate, count))}
          />
        ))}
      </View>
      <ListCard>
        {DATE_FIELDS.map(({ name, icon, color }) => (
          <SettingsRow
            key={name}
            icon={icon}
            color={color}
            title={t(`challenges.create.${name}`)}
            value={joinDetails([
              formatDate(range[name], 'shortWeekday'),
              formatRelativeDate(range[name], today),
            ])}
            onPress={() => {
              Keyboard.dismiss();
              setOpenField(name);
            }}
          />
        ))}
      </ListCard>
      {openField && (
        <DateTimePicker
          mode="date"
          title={t(`challenges.create.${openField}`)}
          value={toStartOfDay(range[openField])}
          minimumDate={toStartOfDay(isPickingStart ? today : startDate)}
          maximumDate={isPickingStart ? undefined : toStartOfDay(latestEndDate)}
          onConfirm={confirmDate}
          onCancel={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
