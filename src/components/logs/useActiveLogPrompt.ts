import { formatPartialLoadWarning } from '../../services/loads/loadProgress';
import { loadActiveLog } from '../../services/logs/activeLog';
import { getLogTitle } from '../../services/logs/describeLog';
import { finishLog } from '../../services/logs/logLifecycle';
import { joinParts } from '../../utils/text';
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
      message: joinParts(
        ['Only one log runs at a time.', formatPartialLoadWarning(activeLog.loadProgress)],
        ' ',
      ),
      options: [
        { value: 'open', icon: 'timer-outline', title: 'Open that log' },
        { value: 'finish', icon: 'flag-checkered', title: 'Finish it and continue' },
      ],
    });
    if (action === 'open') navigation.navigate('Log', { logId: activeLog.id }, { pop: true });
    return action === 'finish' && runWrite(() => finishLog(services, activeLog.id));
  };
}
