import { useCallback, useSyncExternalStore, type ReactNode } from 'react';

import type { Log } from '../../services/logs/logSchema';
import { calculateDurationSec } from '../../services/logs/logTimes';
import { formatStopwatch } from '../../utils/formatDuration';
import { Text, type TextProps } from '../ui/Text';

/** Well under a second, so that timer drift never skips a digit. */
const POLL_INTERVAL_MS = 200;

/** The only component that renders on a tick. The time comes from timestamps, not from counting. */
export function StopwatchDigits({ log, ...props }: TextProps & { log: Log }): ReactNode {
  const isRunning = log.status === 'running';
  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      const timer = isRunning ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isRunning],
  );
  const durationSec = useSyncExternalStore(subscribeToTicks, () =>
    calculateDurationSec(log.segments),
  );
  return (
    <Text role="timer" color="onEmphasis" {...props}>
      {formatStopwatch(durationSec)}
    </Text>
  );
}
