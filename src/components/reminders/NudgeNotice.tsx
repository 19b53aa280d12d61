import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { StepSourceStatus } from '../../platform/stepSource';
import type { ReminderOverview } from '../../services/reminders/getReminderOverview';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../Notice';

function findMessageKey(
  { settings, hasNudgeTime }: ReminderOverview,
  stepStatus: StepSourceStatus,
) {
  if (!settings.isNudgeEnabled) {
    return null;
  }
  if (stepStatus !== 'granted') {
    return stepStatus === 'unavailable' ? 'noSensor' : 'stepsOff';
  }
  if (!hasNudgeTime) {
    return settings.days.length === 0 ? 'noDays' : 'noNudgeTime';
  }
  return settings.quietStart === settings.quietEnd ? 'noQuietHours' : null;
}

interface Props {
  overview: ReminderOverview;
}

/** Explains why nudges that are switched on will not arrive as the user expects. */
export function NudgeNotice({ overview }: Props) {
  const { t } = useTranslation();
  const stepStatus = useAppSelector(state => state.steps.sourceStatus);
  const messageKey = findMessageKey(overview, stepStatus);

  return (
    messageKey && (
      <Notice
        color="achievement"
        icon={Info}
        message={t(`reminders.nudgeSettings.${messageKey}`)}
      />
    )
  );
}
