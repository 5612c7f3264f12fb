import type { Log } from '../../services/logs/logSchema';
import { pauseTimer, resumeTimer } from '../../services/logs/logTransitions';
import { updateLog } from '../../services/logs/updateLog';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import type { IconName } from '../ui/Icon';

interface TimerToggle {
  label: string;
  icon: IconName;
  toggleTimer(): Promise<boolean>;
}

export function useTimerToggle(log: Log): TimerToggle {
  const services = useServices();
  const runWrite = useWrite();
  const isRunning = log.status === 'running';
  return {
    label: isRunning ? 'Pause' : 'Resume',
    icon: isRunning ? 'pause' : 'play',
    toggleTimer: () =>
      runWrite(() => updateLog(services, log.id, isRunning ? pauseTimer : resumeTimer)),
  };
}
