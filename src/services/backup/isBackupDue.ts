import { millisecondsInDay } from 'date-fns/constants';

import { BACKUP_REMINDER_DAYS } from '../../config/limits';
import type { LogSummary } from '../logs/logSummaries';

/** True if a log was created or changed after the last backup, and at least 30 days ago. */
export function isBackupDue(
  summaries: readonly LogSummary[],
  lastBackupAt: string | null,
  nowMs: number,
): boolean {
  const lastBackupMs = lastBackupAt === null ? 0 : Date.parse(lastBackupAt);
  const thresholdMs = nowMs - BACKUP_REMINDER_DAYS * millisecondsInDay;
  if (lastBackupMs >= thresholdMs) return false;

  const isOverdue = (timestamp: string): boolean =>
    Date.parse(timestamp) > lastBackupMs && Date.parse(timestamp) <= thresholdMs;
  return summaries.some(({ log }) => isOverdue(log.createdAt) || isOverdue(log.updatedAt));
}
