import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { StepSourceStatus } from '../../platform/stepSource';
import { Pill } from '../Pill';

interface Props {
  status: StepSourceStatus;
}

export function PermissionStatusPill({ status }: Props) {
  const { t } = useTranslation();

  if (status === 'undetermined') {
    return null;
  }
  const label = t(`onboarding.permissions.status.${status}`);
  return status === 'granted' ? (
    <Pill icon={Check} color="primary" label={label} />
  ) : (
    <Pill color="textSecondary" label={label} />
  );
}
