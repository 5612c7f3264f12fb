import { useCallback } from 'react';

import { useDialogs } from '../ui/DialogProvider';

type RunWrite = (write: () => Promise<{ kind: string }>) => Promise<boolean>;

/** Returns a function that runs a write, offers a retry on failure, and resolves true if saved. */
export function useWrite(): RunWrite {
  const { confirmAction } = useDialogs();
  return useCallback(
    async (write) => {
      let result = await write();
      while (result.kind === 'write_failed') {
        const shouldRetry = await confirmAction({
          title: 'Couldn’t save',
          message:
            'Your phone may be out of storage. Free some space and try again. What you saved earlier is safe.',
          confirmLabel: 'Try again',
          dismissLabel: 'Not now',
        });
        if (!shouldRetry) return false;
        result = await write();
      }
      return result.kind === 'saved';
    },
    [confirmAction],
  );
}
