import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meal } from '../../../domain/meals';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { formatRelativeDate } from '../../../i18n/formatDates';
import { useToday } from '../../../store/hooks';
import { colors } from '../../../theme';
import { DateAndTimePicker } from '../../DateAndTimePicker';
import { ListCard } from '../../ListCard';
import { ListRow } from '../../ListRow';

interface Props {
  meal: Meal;
  onChange: (eatenAtMs: number) => void;
}

export function EatenAtRow({ meal, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Clock size={20} color={colors.textTertiary} />}
          title={t('dates.dateAndTime', {
            date: formatRelativeDate(meal.date, today),
            time: formatTime(meal.eatenAtMs),
          })}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DateAndTimePicker
          title={t('food.review.eatenAt')}
          valueMs={meal.eatenAtMs}
          onConfirm={eatenAtMs => {
            onChange(eatenAtMs);
            setIsPickerOpen(false);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
