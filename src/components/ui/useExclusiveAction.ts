import { Mutex } from 'async-mutex';
import { useState } from 'react';

/** Longer than the gap between the two taps of a double tap. */
export const DOUBLE_TAP_COOLDOWN_MS = 400;

type RunAction = (action: () => Promise<unknown>) => Promise<void>;

/** Returns a function that runs `action` unless another is running, so a double tap acts once. */
export function useExclusiveRunner(): RunAction {
  const [mutex] = useState(() => new Mutex());
  return async (action) => {
    if (!mutex.isLocked()) await mutex.runExclusive(action);
  };
}

interface ExclusiveAction {
  isRunning: boolean;
  runAction: RunAction;
}

/**
 * `useExclusiveRunner` with a state to render. `cooldownMs` is for a button whose meaning changes
 * after its action, such as Start to Pause.
 */
export function useExclusiveAction(cooldownMs = 0): ExclusiveAction {
  const runExclusively = useExclusiveRunner();
  const [isRunning, setIsRunning] = useState(false);

  const runAction: RunAction = (action) =>
    runExclusively(async () => {
      setIsRunning(true);
      try {
        await action();
        if (cooldownMs > 0) await new Promise((resolve) => setTimeout(resolve, cooldownMs));
      } finally {
        setIsRunning(false);
      }
    });

  return { isRunning, runAction };
}
