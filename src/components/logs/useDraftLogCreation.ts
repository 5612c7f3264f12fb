import { createDraftLog } from '../../services/logs/createLog';
import type { Log } from '../../services/logs/logSchema';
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

  /** The draft for `sheetId` whose screen is lower in the stack, if there is one. */
  function findOpenDraft(sheetId: string): Log | undefined {
    const params = navigation.getState().routes.find(({ name }) => name === 'Log')?.params;
    if (!params || !('logId' in params)) return undefined;
    const log = logs.state.getState().records.get(params.logId);
    return log?.status === 'draft' && log.mixSheetId === sheetId ? log : undefined;
  }

  return async (sheet) => {
    const openDraft = sheet && findOpenDraft(sheet.id);
    if (openDraft) return openDraft.id;

    if (!(await ensureNoActiveLog())) return null;
    const log = createDraftLog(device.generateId(), device.region.getTimeZone(), sheet);
    return (await runWrite(() => logs.saveRecord(log))) ? log.id : null;
  };
}
