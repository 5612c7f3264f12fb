import { loadActiveLog } from '../../services/logs/activeLog';
import { createDraftLog } from '../../services/logs/createLog';
import { getLogTitle } from '../../services/logs/describeLog';
import { finishLog } from '../../services/logs/logLifecycle';
import type { Sheet } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { useStackNavigation } from '../navigation/routes';
import { useDialogs } from '../ui/DialogProvider';

/** Returns a function that offers to open or finish the active log, and resolves true if none remains. */
export function useActiveLogPrompt(): () => Promise<boolean> {
  const navigation = useStackNavigation();
  const services = useServices();
  const runWrite = useWrite();
  const { selectOption } = useDialogs();

  return async () => {
    const activeLog = await loadActiveLog(services);
    if (!activeLog) return true;

    const action = await selectOption({
      title: `${getLogTitle(activeLog)} is still open`,
      message: 'Only one log runs at a time.',
      options: [
        { value: 'open', icon: 'timer-outline', title: 'Open that log' },
        { value: 'finish', icon: 'flag-checkered', title: 'Finish it and continue' },
      ],
    });
    if (action === 'open') navigation.navigate('Log', { logId: activeLog.id }, { pop: true });
    return action === 'finish' && runWrite(() => finishLog(services, activeLog.id));
  };
}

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
