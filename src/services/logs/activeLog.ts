import { memoizeByReference } from '../../utils/collections';
import type { Services } from '../createServices';
import { isActiveLog, type Log } from './logSchema';

export const findActiveLog = memoizeByReference(
  (records: ReadonlyMap<string, Log>): Log | null =>
    [...records.values()].find(isActiveLog) ?? null,
);

/** Reads at most one log from storage, however long the history is. */
export async function loadActiveLog({ logs, lastStartedLogId }: Services): Promise<Log | null> {
  await lastStartedLogId.loadValue();
  const logId = lastStartedLogId.state.getState();
  if (logId !== null) await logs.loadRecord(logId);
  return findActiveLog(logs.state.getState().records);
}
