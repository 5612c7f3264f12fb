import { useState } from 'react';

import type { ProgressListener } from '../../utils/batches';

interface Progress {
  /** 0 to 1 while a task runs, otherwise null. */
  ratio: number | null;
  runWithProgress<T>(task: (onProgress: ProgressListener) => Promise<T>): Promise<T>;
}

const PROGRESS_STEP_COUNT = 50;

export function useProgress(): Progress {
  const [ratio, setRatio] = useState<number | null>(null);

  async function runWithProgress<T>(
    task: (onProgress: ProgressListener) => Promise<T>,
  ): Promise<T> {
    setRatio(0);
    try {
      // Rounded, so that a task with thousands of steps renders a fixed number of times.
      return await task((exactRatio) =>
        setRatio(Math.round(exactRatio * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
      );
    } finally {
      setRatio(null);
    }
  }

  return { ratio, runWithProgress };
}
