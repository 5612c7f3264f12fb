import { verifyEntitlement } from './billing/entitlement';
import type { Services } from './createServices';
import { readRegionOptions } from './device/RegionService';
import { startFeedbackSync } from './feedback/startFeedbackSync';
import { loadActiveLog } from './logs/activeLog';
import { syncReminders } from './logs/reminders';

/** Reads what the first screen needs: a fixed number of keys, and never the history or the catalog. */
export async function loadLaunchState(services: Services): Promise<void> {
  const { settings, profile, entitlement, mix, recentProducts } = services;
  const stores = [settings, profile, entitlement, mix, recentProducts];
  await Promise.all([...stores.map((store) => store.loadValue()), loadActiveLog(services)]);
}

/** Starts the work that follows the first screen. Returns the function that stops it. */
export function startBackgroundTasks(services: Services): () => void {
  const { billing, files, region, system } = services.device;

  function reconcileWithSystem(): void {
    void syncReminders(services);
    void verifyEntitlement(services);
  }

  reconcileWithSystem();
  void files.deleteStaleExports();
  const unsubscribers = [
    system.subscribeToForeground(reconcileWithSystem),
    system.subscribeToForeground(() => services.regionOptions.setState(readRegionOptions(region))),
    billing.subscribeToChanges(() => void verifyEntitlement(services)),
    startFeedbackSync(services),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
