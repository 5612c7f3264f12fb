import { useEffect } from 'react';

import { useDialogs } from '../ui/DialogProvider';
import { useServices } from './contexts';
import { useWrite } from './useWrite';

/** Shows the notice on each launch until it has been accepted. */
export function LabelNotice(): null {
  const { settings } = useServices();
  const { showMessage } = useDialogs();
  const runWrite = useWrite();

  useEffect(() => {
    async function showNotice(): Promise<void> {
      await showMessage({
        title: 'The label comes first',
        message:
          'Tankside’s mixing order and precautions are a guideline. Read and follow each product’s label to confirm rates and compatibility, and jar test a mix that’s new to you.',
        dismissLabel: 'I understand',
        isBlocking: true,
      });
      await runWrite(() =>
        settings.updateValue((current) => ({ ...current, hasAcceptedLabelNotice: true })),
      );
    }
    if (!settings.state.getState().hasAcceptedLabelNotice) void showNotice();
  }, [runWrite, settings, showMessage]);

  return null;
}
