import { createLaterTimestamp } from '../../utils/timestamps';
import type { Services } from '../createServices';
import type { UpdateResult } from '../storage/createCollectionStore';
import type { Log } from './logSchema';

/** Applies `update` to the stored log and advances `updatedAt`, unless it returns its argument. */
export function updateLog(
  services: Services,
  logId: string,
  update: (log: Log) => Log,
): Promise<UpdateResult> {
  return services.logs.updateRecord(logId, (log) => {
    const updatedLog = update(log);
    return updatedLog === log
      ? log
      : { ...updatedLog, updatedAt: createLaterTimestamp(log.updatedAt) };
  });
}

/** For the result of a slow request: it is dropped if the log was finished or deleted meanwhile. */
export function updateUnfinishedLog(
  services: Services,
  logId: string,
  update: (log: Log) => Log,
): Promise<UpdateResult> {
  return updateLog(services, logId, (log) =>
    log.status === 'finished' || log.deletedAt !== null ? log : update(log),
  );
}
