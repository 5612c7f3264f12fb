import { haveSameAmounts, haveSameMix, reconcileProgress } from '../../services/loads/loadProgress';
import type { LoadProgress } from '../../services/loads/loadProgressSchema';
import type { ProgressOwner } from '../../services/loads/saveLoadProgress';
import { getLogPlan } from '../../services/logs/createLog';
import type { SheetPlan } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useRecord } from '../app/useRecords';
import { useActiveLog } from '../logs/useActiveLog';

export interface Checklist {
  owner: ProgressOwner;
  progress: LoadProgress;
  /** The owner's plan. Its amounts differ from `progress.plan` after an edit during loading. */
  latestPlan: SheetPlan;
  /** True if the owner is a log whose sheet now has other products or rates. */
  hasSheetDiverged: boolean;
}

interface ChecklistState {
  checklist: Checklist | null;
  isLoading: boolean;
}

/** A log fixes the products and rates at Start. The size of its loads still follows the sheet. */
function selectLatestPlan(
  sheet: SheetPlan | undefined,
  logPlan: SheetPlan | null,
): SheetPlan | null {
  return sheet && (!logPlan || haveSameMix(sheet, logPlan)) ? sheet : logPlan;
}

/** Resolves a sheet or log to its one progress record: that of the active log, if it has one. */
export function useLoadProgress(source: ProgressOwner): ChecklistState {
  const services = useServices();
  const activeLog = useActiveLog();
  const log =
    activeLog && [activeLog.id, activeLog.mixSheetId].includes(source.id) ? activeLog : null;
  const sheetId = source.kind === 'sheet' ? source.id : (log?.mixSheetId ?? null);
  const sheet = useRecord(services.sheets, sheetId);
  const sheetProgress = useRecord(services.loadProgress, log ? null : sheetId);

  const latestPlan = selectLatestPlan(sheet.record, log && getLogPlan(log));
  // Treating a failed read as no progress would repeat steps that are already in the tank.
  if (!latestPlan || sheetProgress.isLoading || sheetProgress.hasReadFailed) {
    return { checklist: null, isLoading: sheet.isLoading || sheetProgress.isLoading };
  }

  const savedProgress = log ? log.loadProgress : (sheetProgress.record?.progress ?? null);
  const checklist: Checklist = {
    owner: log ? { kind: 'log', id: log.id } : source,
    progress: reconcileProgress(savedProgress, latestPlan),
    latestPlan,
    hasSheetDiverged: sheet.record !== undefined && !haveSameAmounts(sheet.record, latestPlan),
  };
  return { checklist, isLoading: false };
}
