import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Runs `action` unless another is running, so that a double tap acts once. */
  runAction(action: () => Promise<unknown>): Promise<void>;
}

/** Longer than the gap between the two taps of a double tap. */
export const DOUBLE_TAP_COOLDOWN_MS = 400;

/** `cooldownMs` is for a button whose meaning changes after its action, such as Start to Pause. */
export function useExclusiveAction(cooldownMs = 0): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // State alone misses a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
      if (cooldownMs > 0) await new Promise((resolve) => setTimeout(resolve, cooldownMs));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
