import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { formatRequestError } from '../../i18n/formatRequestError';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { QueryFallback } from '../QueryFallback';
import type { ServerQuery } from './useRefreshState';

interface Props {
  query: ServerQuery;
}

/** Rendered while nothing is cached: a spinner, or the request's error with Retry. */
export function ServerQueryFallback({ query: { error, isFetching, refetch } }: Props) {
  const { t } = useTranslation();

  if (!error || isFetching) {
    return <QueryFallback query={{ isError: false, refetch }} />;
  }
  return (
    <EmptyState
      illustration={<IconTile icon={CloudOff} color="achievement" size={64} />}
      title={t('common.loadFailedTitle')}
      message={formatRequestError(error.code)}
    >
      <Button label={t('common.retry')} variant="secondary" isCompact onPress={refetch} />
    </EmptyState>
  );
}
