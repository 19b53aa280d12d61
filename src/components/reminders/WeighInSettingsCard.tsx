import Clock from 'lucide-react-native/icons/clock';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import type { TimeOfDay } from '../../domain/reminders/reminderSettings';
import { ListCard } from '../ListCard';
import { ReminderSwitchRow } from './ReminderSwitchRow';
import { TimeOfDayRow } from './TimeOfDayRow';

const INITIAL_WEIGH_IN_TIME = '07:30';

interface Props {
  time: TimeOfDay | null;
  onChange: (time: TimeOfDay | null) => void;
}

export function WeighInSettingsCard({ time, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ReminderSwitchRow
        icon={Weight}
        color="weight"
        title={t('reminders.weighInSettings.title')}
        subtitle={t('reminders.weighInSettings.subtitle')}
        isOn={time !== null}
        onChange={isOn => onChange(isOn ? INITIAL_WEIGH_IN_TIME : null)}
      />
      {time !== null && (
        <TimeOfDayRow
          icon={Clock}
          color="weight"
          title={t('reminders.weighInSettings.time')}
          time={time}
          onChange={onChange}
        />
      )}
    </ListCard>
  );
}
