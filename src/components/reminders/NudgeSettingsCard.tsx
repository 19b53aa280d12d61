import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import { ListCard } from '../ListCard';
import { ActiveDaysField } from './ActiveDaysField';
import { InactivityWindowField } from './InactivityWindowField';
import { ReminderSwitchRow } from './ReminderSwitchRow';
import { TimeOfDayRow } from './TimeOfDayRow';

interface Props {
  settings: ReminderSettings;
  onChange: (changes: Partial<ReminderSettings>) => void;
}

export function NudgeSettingsCard({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const isOn = settings.isNudgeEnabled;

  return (
    <ListCard>
      <ReminderSwitchRow
        icon={Footprints}
        color="primary"
        title={t('reminders.nudgeSettings.title')}
        subtitle={t('reminders.nudgeSettings.subtitle')}
        isOn={isOn}
        onChange={isNudgeEnabled => onChange({ isNudgeEnabled })}
      />
      {isOn && (
        <InactivityWindowField
          inactivityMin={settings.inactivityMin}
          onChange={inactivityMin => onChange({ inactivityMin })}
        />
      )}
      {isOn && <ActiveDaysField days={settings.days} onChange={days => onChange({ days })} />}
      {isOn && (
        <TimeOfDayRow
          icon={Moon}
          color="coach"
          title={t('reminders.nudgeSettings.quietStart')}
          time={settings.quietStart}
          onChange={quietStart => onChange({ quietStart })}
        />
      )}
      {isOn && (
        <TimeOfDayRow
          icon={Sunrise}
          color="achievement"
          title={t('reminders.nudgeSettings.quietEnd')}
          time={settings.quietEnd}
          onChange={quietEnd => onChange({ quietEnd })}
        />
      )}
    </ListCard>
  );
}
