import type { ReactNode } from 'react';

import { DELETED_LOG_RETENTION_DAYS } from '../../config/limits';
import { deleteLog } from '../../services/logs/deletedLogs';
import { isActiveLog, type Log } from '../../services/logs/logSchema';
import { joinParts } from '../../utils/text';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { useStackNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/DialogProvider';

export function DeleteLogButton({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const services = useServices();
  const runWrite = useWrite();
  const { confirmAction } = useDialogs();

  async function confirmDeletion(): Promise<void> {
    const message = joinParts(
      [
        isActiveLog(log) && 'The timer stops.',
        `You can restore it, with its weather, for ${DELETED_LOG_RETENTION_DAYS} days from Recently deleted in Settings.`,
      ],
      ' ',
    );
    const isConfirmed = await confirmAction({
      title: 'Delete this log?',
      message,
      confirmLabel: 'Delete',
      isDangerous: true,
    });
    if (isConfirmed && (await runWrite(() => deleteLog(services, log.id)))) navigation.goBack();
  }

  return (
    <Button
      variant="dangerText"
      isCompact
      icon="trash-can-outline"
      label="Delete log"
      onPress={confirmDeletion}
    />
  );
}
