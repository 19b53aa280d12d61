import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { MIN_ACTIVE_STEP_COUNT } from '../../domain/reminders/planReminders';
import { INACTIVITY_MIN_OPTIONS } from '../../domain/reminders/reminderSettings';
import { Chip } from '../Chip';
import { ChipField } from './ChipField';

interface Props {
  inactivityMin: number;
  onChange: (inactivityMin: number) => void;
}

export function InactivityWindowField({ inactivityMin, onChange }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'reminders.nudgeSettings' });

  return (
    <ChipField role="radiogroup" label={t('window', { stepCount: MIN_ACTIVE_STEP_COUNT })}>
      {INACTIVITY_MIN_OPTIONS.map(minuteCount => {
        const isWholeHours = minuteCount % minutesInHour === 0;
        const count = isWholeHours ? minuteCount / minutesInHour : minuteCount;
        return (
          <Chip
            key={minuteCount}
            label={t(isWholeHours ? 'hours' : 'minutes', { count })}
            fullLabel={t(isWholeHours ? 'fullHours' : 'fullMinutes', { count })}
            isSelected={minuteCount === inactivityMin}
            onPress={() => onChange(minuteCount)}
          />
        );
      })}
    </ChipField>
  );
}
