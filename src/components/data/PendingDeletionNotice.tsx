import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsAccountDeletionDelayedQuery } from '../../store/endpoints/dataEndpoints';
import { Notice } from '../Notice';

export function PendingDeletionNotice() {
  const { t } = useTranslation();
  const { data: isDelayed } = useIsAccountDeletionDelayedQuery();

  return isDelayed ? (
    <Notice icon={CloudOff} color="achievement" message={t('data.deletion.pending')} />
  ) : null;
}
