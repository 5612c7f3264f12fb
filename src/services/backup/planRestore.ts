import type { Services } from '../createServices';
import type { SheetProgress } from '../loads/loadProgressSchema';
import { findActiveLog } from '../logs/activeLog';
import { isActiveLog, type Log } from '../logs/logSchema';
import { finishTimer } from '../logs/logTransitions';
import type { CollectionStore } from '../storage/createCollectionStore';
import type { Backup } from './backupSchema';

export interface MergePlan<T> {
  /** The records that are absent from the phone or newer than its version. */
  recordsToWrite: T[];
  addedCount: number;
  unchangedCount: number;
}

type CollectionName =
  'logs' | 'sheets' | 'customProducts' | 'favorites' | 'loadProgress' | 'feedbackReports';

export type RestorePlan = { [Name in CollectionName]: MergePlan<Backup[Name][number]> };

interface MergeableRecord {
  id: string;
  /** A record without it is only ever added. */
  updatedAt?: string;
}

function isNewerRecord({ updatedAt }: MergeableRecord, localRecord: MergeableRecord): boolean {
  if (!updatedAt || !localRecord.updatedAt) return false;
  return Date.parse(updatedAt) > Date.parse(localRecord.updatedAt);
}

/** A restore never deletes one of the phone's logs, and never restarts a finished one. */
function canReplaceLog(log: Log, localLog: Log): boolean {
  const wouldDelete = log.deletedAt !== null && localLog.deletedAt === null;
  const wouldRestart = log.status !== 'finished' && localLog.status === 'finished';
  return isNewerRecord(log, localLog) && !wouldDelete && !wouldRestart;
}

function planMerge<T extends MergeableRecord>(
  store: CollectionStore<T>,
  records: readonly T[],
  canReplace: (record: T, localRecord: T) => boolean = isNewerRecord,
): MergePlan<T> {
  const localRecords = store.state.getState().records;
  const recordsToWrite = records.filter((record) => {
    const localRecord = localRecords.get(record.id);
    if (localRecord) return canReplace(record, localRecord);
    // An unreadable record that is not corrupt may be newer than the backup's version.
    const unreadableReason = store.getUnreadableReason(record.id);
    return unreadableReason === undefined || unreadableReason === 'corrupt';
  });
  return {
    recordsToWrite,
    addedCount: recordsToWrite.filter(({ id }) => !localRecords.has(id)).length,
    unchangedCount: records.length - recordsToWrite.length,
  };
}

/** Any active log other than the phone's own ends at the time of the backup. */
function keepOneLogActive(services: Services, logs: readonly Log[], backupTime: string): Log[] {
  const activeLog = findActiveLog(services.logs.state.getState().records) ?? logs.find(isActiveLog);
  return logs.map((log) => (log.id === activeLog?.id ? log : finishTimer(log, backupTime)));
}

/** True if one of the phone's logs has taken over `progress` since it was last changed. */
function isOwnedByLocalLog(services: Services, progress: SheetProgress): boolean {
  const logs = [...services.logs.state.getState().records.values()];
  return logs.some(
    (log) =>
      log.mixSheetId === progress.id && log.status !== 'draft' && !isNewerRecord(progress, log),
  );
}

/** Compares `backup` with the phone's records by id. Every collection must be loaded. */
export function planRestore(services: Services, backup: Backup): RestorePlan {
  const logs = planMerge(services.logs, backup.logs, canReplaceLog);
  return {
    logs: {
      ...logs,
      recordsToWrite: keepOneLogActive(services, logs.recordsToWrite, backup.createdAt),
    },
    sheets: planMerge(services.sheets, backup.sheets),
    customProducts: planMerge(services.customProducts, backup.customProducts),
    favorites: planMerge(services.favorites, backup.favorites),
    feedbackReports: planMerge(services.feedbackReports, backup.feedbackReports),
    loadProgress: planMerge(
      services.loadProgress,
      backup.loadProgress.filter((progress) => !isOwnedByLocalLog(services, progress)),
    ),
  };
}
