import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { Button, type ButtonProps } from './Button';
import { ListCard } from './Card';
import { Dialog, type DialogProps } from './Dialog';
import type { IconName } from './Icon';
import { Column } from './layout';
import { ListRow, RadioRow } from './ListRow';
import { DOUBLE_TAP_COOLDOWN_MS } from './useExclusiveAction';

interface DialogText extends Pick<DialogProps, 'title' | 'message' | 'dismissLabel'> {
  /** Ignores the backdrop and the back button. */
  isBlocking?: boolean;
}

interface ConfirmRequest extends DialogText {
  confirmLabel: string;
  isDangerous?: boolean;
}

export interface DialogOption<T> {
  value: T;
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface SelectRequest<T> extends DialogText {
  options: readonly DialogOption<T>[];
  /** When present, the options are radio buttons; otherwise they are a menu. */
  selectedValue?: T;
}

export interface Dialogs {
  showMessage(request: DialogText): Promise<void>;
  confirmAction(request: ConfirmRequest): Promise<boolean>;
  /** Resolves to undefined if the dialog is dismissed. */
  selectOption<const T>(request: SelectRequest<T>): Promise<T | undefined>;
}

/** Starts disabled, so that the second tap of a double tap cannot confirm an unread dialog. */
function ConfirmButton(props: ButtonProps): ReactNode {
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} isDisabled={isDisabled} />;
}

function createDialogs(queue: StoreApi<DialogProps[]>): Dialogs {
  function openDialog<T>(
    text: DialogText,
    renderContent?: (closeDialog: (result: T) => void) => ReactNode,
  ): Promise<T | undefined> {
    // A double tap requests the same dialog twice; the repeat counts as dismissed.
    if (queue.getState().some(({ title }) => title === text.title)) {
      return Promise.resolve(undefined);
    }

    Keyboard.dismiss();
    return new Promise((resolve) => {
      function closeDialog(result?: T): void {
        queue.setState((dialogs) => dialogs.filter((other) => other !== dialog), true);
        resolve(result);
      }
      const dialog = {
        ...text,
        onDismiss: (): void => (text.isBlocking ? undefined : closeDialog()),
        children: renderContent?.(closeDialog),
      };
      queue.setState((dialogs) => [...dialogs, dialog], true);
    });
  }

  return {
    showMessage: (text) =>
      openDialog<void>({ ...text, dismissLabel: null }, (closeDialog) => (
        <Button label={text.dismissLabel ?? 'OK'} onPress={closeDialog} />
      )),

    async confirmAction({ confirmLabel, isDangerous, ...text }) {
      const result = await openDialog<true>(text, (closeDialog) => (
        <ConfirmButton
          key={confirmLabel}
          variant={isDangerous ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => closeDialog(true)}
        />
      ));
      return result ?? false;
    },

    selectOption: ({ options, ...request }) =>
      openDialog(request, (closeDialog) => (
        <ListCard>
          {options.map(({ value, ...row }, index) =>
            'selectedValue' in request ? (
              <RadioRow
                key={index}
                {...row}
                isChecked={value === request.selectedValue}
                onPress={() => closeDialog(value)}
              />
            ) : (
              <ListRow key={index} {...row} onPress={() => closeDialog(value)} />
            ),
          )}
        </ListCard>
      )),
  };
}

const DialogContext = createContext<Dialogs | null>(null);

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue] = useState(() => createStore<DialogProps[]>(() => []));
  const [dialogs] = useState(() => createDialogs(queue));
  const [currentDialog] = useStore(queue);
  return (
    <DialogContext value={dialogs}>
      <Column isFlexible collapsable={false} aria-hidden={currentDialog !== undefined}>
        {children}
      </Column>
      {currentDialog && <Dialog {...currentDialog} />}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider ancestor');
  return dialogs;
}
