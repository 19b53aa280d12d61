import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type LocalDate, toLocalDate, toStartOfDay } from '../../domain/dates';
import { useDependencies } from '../../hooks/useDependencies';
import { formatRelativeDate } from '../../i18n/formatDates';
import { useToday } from '../../store/hooks';
import { colors } from '../../theme';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

interface Props {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function WeightDateField({ date, onChange }: Props) {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useDependencies();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Calendar size={20} color={colors.weight} />}
          title={t('weight.form.date')}
          value={formatRelativeDate(date, today)}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
      </ListCard>
      {date > today && <Notice message={t('weight.form.futureDate')} />}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('weight.form.date')}
          value={toStartOfDay(date)}
          maximumDate={new Date(clock.getNowMs())}
          onConfirm={value => {
            setIsPickerOpen(false);
            onChange(toLocalDate(value));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
