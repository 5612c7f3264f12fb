import { useEffect } from 'react';

import { purgeExpiredLogs } from '../../services/logs/deletedLogs';
import type { Log } from '../../services/logs/logSchema';
import { listLogSummaries, type LogSummary } from '../../services/logs/logSummaries';
import type { CollectionState } from '../../services/storage/createCollectionStore';
import { useServices } from '../app/contexts';
import { useCollection } from '../app/useRecords';

/** Loads the history. Expired deleted logs are removed here, since launch does not read it. */
export function useLogHistory(): CollectionState<Log> & { summaries: LogSummary[] } {
  const services = useServices();
  const collection = useCollection(services.logs);
  useEffect(() => void purgeExpiredLogs(services), [services]);
  return { ...collection, summaries: listLogSummaries(collection.records) };
}
