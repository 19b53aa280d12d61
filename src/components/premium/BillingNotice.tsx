import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import type { BillingStatus } from './useBillingActions';

interface Props {
  status: BillingStatus;
}

export function BillingNotice({ status }: Props) {
  const { t } = useTranslation();

  switch (status) {
    case 'pending':
      return (
        <Notice message={t('premium.outcomes.pending')} color="achievement" icon={Hourglass} />
      );
    case 'restored':
      return <Notice message={t('premium.outcomes.restored')} color="primary" icon={CircleCheck} />;
    case 'nothingToRestore':
      return <Notice message={t('premium.outcomes.nothingToRestore')} color="weight" icon={Info} />;
    case 'failed':
    case 'storeUnavailable':
      return <Notice message={t(`premium.outcomes.${status}`)} />;
    default:
      return null;
  }
}
