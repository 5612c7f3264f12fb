import type { Services } from '../createServices';
import type { SheetPlan } from '../sheets/sheetSchema';
import type { UpdateResult } from '../storage/createCollectionStore';
import { findActiveLog, loadActiveLog } from './activeLog';
import { copySheetToLog } from './createLog';
import { captureLocation } from './logLocation';
import type { Log } from './logSchema';
import { finishTimer, startTimer } from './logTransitions';
import { syncReminders } from './reminders';
import { updateLog } from './updateLog';

export type StartResult = UpdateResult | { kind: 'other_log_active' };

/** The log holds the progress from Start on. Finish repeats this, in case of a kill at Start. */
async function removeSheetProgress(services: Services, logId: string): Promise<void> {
  const log = services.logs.state.getState().records.get(logId);
  if (log?.mixSheetId) await services.loadProgress.removeRecord(log.mixSheetId);
}

async function activateDraft(
  services: Services,
  logId: string,
  plan?: SheetPlan,
): Promise<UpdateResult> {
  const storedLog = await services.logs.loadRecord(logId);
  const sheetId = storedLog.kind === 'found' ? storedLog.record.mixSheetId : null;
  const sheet = sheetId ? await services.sheets.loadRecord(sheetId) : null;
  const sheetProgress = sheetId ? await services.loadProgress.loadRecord(sheetId) : null;
  // Starting without the progress would remove it, and its loads would be dosed again.
  if (sheetProgress?.kind === 'unreadable' && sheetProgress.reason === 'read_failed') {
    return { kind: 'write_failed' };
  }

  // The id is written first: after a kill it points at a draft, whereas the reverse order would
  // leave a running log that launch cannot find.
  const result = await services.lastStartedLogId.updateValue(() => logId);
  if (result.kind !== 'saved') return result;

  return updateLog(services, logId, (draft) => {
    if (draft.status !== 'draft' || draft.deletedAt !== null) return draft;
    const log = copySheetToLog(
      draft,
      sheet?.kind === 'found' ? { ...sheet.record, ...plan } : null,
    );
    return startTimer({
      ...log,
      timeZone: services.device.region.getTimeZone(),
      details: { ...log.details, ...services.profile.state.getState() },
      loadProgress: sheetProgress?.kind === 'found' ? sheetProgress.record.progress : null,
    });
  });
}

async function setUpActiveLog(services: Services, logId: string): Promise<void> {
  await removeSheetProgress(services, logId);
  // In sequence, because Android shows one permission prompt at a time.
  await services.device.reminders.requestPermission();
  await syncReminders(services);
  await captureLocation(services, logId);
}

/**
 * Resolves once the timer runs; reminders and the location fix follow without delaying it. The log
 * copies `plan` if given, and otherwise its sheet as it is now.
 */
export function startLog(
  services: Services,
  logId: string,
  plan?: SheetPlan,
): Promise<StartResult> {
  return services.logActivationMutex.runExclusive(async (): Promise<StartResult> => {
    const activeLog = await loadActiveLog(services);
    if (activeLog) return { kind: activeLog.id === logId ? 'saved' : 'other_log_active' };

    const result = await activateDraft(services, logId, plan);
    const isActivated = findActiveLog(services.logs.state.getState().records)?.id === logId;
    if (isActivated) void setUpActiveLog(services, logId);
    return result;
  });
}

export async function finishLog(
  services: Services,
  logId: string,
  timestamp?: string,
): Promise<UpdateResult> {
  const result = await updateLog(services, logId, (log) => finishTimer(log, timestamp));
  if (result.kind !== 'saved') return result;
  await removeSheetProgress(services, logId);
  void syncReminders(services);
  return result;
}

function isEmptyDraft(log: Log): boolean {
  return (
    log.status === 'draft' &&
    log.notes === '' &&
    log.locationFix === null &&
    log.weatherSnapshots.length === 0
  );
}

/** Removes a draft that was opened and left without adding anything. */
export async function discardEmptyDraft(services: Services, logId: string): Promise<void> {
  await services.logActivationMutex.runExclusive(() =>
    services.logs.removeRecordIf(logId, isEmptyDraft),
  );
}
