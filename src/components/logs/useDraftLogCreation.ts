import { createDraftLog } from '../../services/logs/createLog';
import type { Sheet } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { useStackNavigation } from '../navigation/routes';
import { useActiveLogPrompt } from './useActiveLogPrompt';

/** Returns a function that saves a draft log and resolves to its id, or to null if none was saved. */
export function useDraftLogCreation(): (sheet: Sheet | null) => Promise<string | null> {
  const navigation = useStackNavigation();
  const { device, logs } = useServices();
  const runWrite = useWrite();
  const ensureNoActiveLog = useActiveLogPrompt();

  return async (sheet) => {
    // A sheet that was opened from a draft leads back to that draft.
    const params = navigation.getState().routes.find(({ name }) => name === 'Log')?.params;
    const openLog =
      params && 'logId' in params ? logs.state.getState().records.get(params.logId) : undefined;
    if (openLog?.status === 'draft' && openLog.mixSheetId === sheet?.id) return openLog.id;

    if (!(await ensureNoActiveLog())) return null;
    const log = createDraftLog(device.generateId(), device.region.getTimeZone(), sheet);
    return (await runWrite(() => logs.saveRecord(log))) ? log.id : null;
  };
}
