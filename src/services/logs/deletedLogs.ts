import { millisecondsInDay } from 'date-fns/constants';

import { DELETED_LOG_RETENTION_DAYS } from '../../config/limits';
import { createLaterTimestamp } from '../../utils/timestamps';
import type { Services } from '../createServices';
import { saveLoadProgress } from '../loads/saveLoadProgress';
import type { UpdateResult } from '../storage/createCollectionStore';
import { loadActiveLog } from './activeLog';
import type { Log } from './logSchema';
import { finishTimer } from './logTransitions';
import { syncReminders } from './reminders';
import { updateLog } from './updateLog';

export type DeletedLog = Log & { deletedAt: string };

/** Deleting a log does not empty the tank, so its sheet takes the checked steps back. */
async function returnProgressToSheet(services: Services, logId: string): Promise<UpdateResult> {
  const log = await loadActiveLog(services);
  if (log?.id !== logId || !log.mixSheetId || !log.loadProgress) return { kind: 'saved' };
  return saveLoadProgress(services, { kind: 'sheet', id: log.mixSheetId }, log.loadProgress);
}

/** An active log is finished first, so that restoring it cannot create a second active log. */
export async function deleteLog(services: Services, logId: string): Promise<UpdateResult> {
  const progressResult = await returnProgressToSheet(services, logId);
  if (progressResult.kind !== 'saved') return progressResult;

  const result = await updateLog(services, logId, (log) => ({
    ...finishTimer(log),
    deletedAt: createLaterTimestamp(log.updatedAt),
  }));
  void syncReminders(services);
  return result;
}

export function restoreDeletedLog(services: Services, logId: string): Promise<UpdateResult> {
  return updateLog(services, logId, (log) => ({ ...log, deletedAt: null }));
}

function isDeletedLog(log: Log): log is DeletedLog {
  return log.deletedAt !== null;
}

/** Most recently deleted first. */
export function listDeletedLogs(logs: Iterable<Log>): DeletedLog[] {
  return [...logs]
    .filter(isDeletedLog)
    .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
}

export function countRemainingRetentionDays({ deletedAt }: DeletedLog): number {
  const elapsedDays = Math.floor((Date.now() - Date.parse(deletedAt)) / millisecondsInDay);
  return DELETED_LOG_RETENTION_DAYS - Math.max(0, elapsedDays);
}

function isExpiredLog(log: Log): boolean {
  return isDeletedLog(log) && countRemainingRetentionDays(log) <= 0;
}

/** Loads the history, then removes the deleted logs whose retention period has ended. */
export async function purgeExpiredLogs({ logs }: Services): Promise<void> {
  await logs.loadAllRecords();
  const expiredLogs = [...logs.state.getState().records.values()].filter(isExpiredLog);
  for (const { id } of expiredLogs) await logs.removeRecordIf(id, isExpiredLog);
}
