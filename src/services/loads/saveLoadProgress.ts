import { createTimestamp } from '../../utils/timestamps';
import type { Services } from '../createServices';
import { isActiveLog, type Log } from '../logs/logSchema';
import { updateLog } from '../logs/updateLog';
import type { UpdateResult } from '../storage/createCollectionStore';
import type { LoadProgress } from './loadProgressSchema';

/** The sheet owns the progress until a log starts from it; then the log does. */
export interface ProgressOwner {
  kind: 'sheet' | 'log';
  id: string;
}

/** A draft has not taken over its sheet's progress yet. */
export function getProgressSource({ id, status, mixSheetId }: Log): ProgressOwner {
  return status === 'draft' && mixSheetId ? { kind: 'sheet', id: mixSheetId } : { kind: 'log', id };
}

export function saveLoadProgress(
  services: Services,
  { kind, id }: ProgressOwner,
  progress: LoadProgress,
): Promise<UpdateResult> {
  if (kind === 'sheet') {
    return services.loadProgress.saveRecord({ id, progress, updatedAt: createTimestamp() });
  }
  return updateLog(services, id, (log) =>
    isActiveLog(log) ? { ...log, loadProgress: progress } : log,
  );
}
