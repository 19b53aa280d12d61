import { useCountAllRecordsQuery } from '../../store/endpoints/dataEndpoints';
import { QueryFallback } from '../QueryFallback';
import { RecordCountsCard } from './RecordCountsCard';

export function StoredRecordCounts() {
  const query = useCountAllRecordsQuery(undefined, { refetchOnMountOrArgChange: true });
  return query.data ? <RecordCountsCard counts={query.data} /> : <QueryFallback query={query} />;
}
