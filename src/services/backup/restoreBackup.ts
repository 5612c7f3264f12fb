import type { ProgressListener } from '../../utils/batches';
import type { Services } from '../createServices';
import { enqueueFeedback } from '../feedback/feedbackQueue';
import { isActiveLog } from '../logs/logSchema';
import { syncReminders } from '../logs/reminders';
import { isProfileEmpty } from '../settings/profileSchema';
import type { WriteResult } from '../storage/createRecordStorage';
import { runWrites } from '../storage/runWrites';
import type { Backup } from './backupSchema';
import { loadAllCollections } from './loadAllCollections';
import { planRestore } from './planRestore';

async function mergeBackup(
  services: Services,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<WriteResult> {
  if (!(await loadAllCollections(services))) return { kind: 'write_failed' };

  const plan = planRestore(services, backup);
  const activeLog = plan.logs.recordsToWrite.find(isActiveLog);
  const hasNoRecords = [services.sheets, services.logs].every(
    ({ state }) => state.getState().records.size === 0,
  );
  const restoredSettings = { unitSystem: backup.unitSystem, lastBackupAt: backup.createdAt };

  return runWrites([
    // Single values have no timestamp to compare, so they only fill what is empty.
    () =>
      services.settings.updateValue((settings) =>
        hasNoRecords ? { ...settings, ...restoredSettings } : settings,
      ),
    () =>
      services.profile.updateValue((profile) =>
        isProfileEmpty(profile) ? backup.profile : profile,
      ),
    () => services.mix.updateValue((products) => (products.length === 0 ? backup.mix : products)),
    () =>
      services.recentProducts.updateValue((products) =>
        products.length === 0 ? backup.recentProducts : products,
      ),
    () => services.lastStartedLogId.updateValue((logId) => activeLog?.id ?? logId),
    () => services.customProducts.saveRecords(plan.customProducts.recordsToWrite),
    () => services.favorites.saveRecords(plan.favorites.recordsToWrite),
    () => services.loadProgress.saveRecords(plan.loadProgress.recordsToWrite),
    () => services.sheets.saveRecords(plan.sheets.recordsToWrite),
    () => services.logs.saveRecords(plan.logs.recordsToWrite, onProgress),
    ...plan.feedbackReports.recordsToWrite.map((report) => () => enqueueFeedback(services, report)),
  ]);
}

/** Only adds records or replaces older versions, so it is safe to repeat after a failure. */
export async function restoreBackup(
  services: Services,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<WriteResult> {
  const result = await services.logActivationMutex.runExclusive(() =>
    mergeBackup(services, backup, onProgress),
  );
  void syncReminders(services);
  return result;
}
