import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../ui/DialogProvider';

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Returns a function that disables the
 * guard, for navigating right after a save, before the form has re-rendered as saved.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isDisabledRef.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        dismissLabel: 'Keep editing',
        isDangerous: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
