import type { Backup } from '../../services/backup/backupSchema';
import { collectBackup, serializeBackup } from '../../services/backup/createBackup';
import { loadAllCollections } from '../../services/backup/loadAllCollections';
import { parseBackup } from '../../services/backup/parseBackup';
import { importPickedFile } from '../../services/backup/transferFile';
import { yieldToEventLoop, type ProgressListener } from '../../utils/batches';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { useShare } from '../sharing/useShare';
import { useDialogs } from '../ui/DialogProvider';

interface BackupActions {
  shareBackup(onProgress: ProgressListener): Promise<void>;
  /** Resolves to null if no valid backup was picked. */
  pickBackup(onProgress: ProgressListener): Promise<Backup | null>;
}

const READ_FAILURE_MESSAGE = {
  title: 'Couldn’t read your records',
  message: 'The phone’s storage didn’t answer. Nothing was changed. Try again.',
};

export function useBackupActions(): BackupActions {
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const shareContent = useShare();
  const { confirmAction, showMessage } = useDialogs();

  async function shareBackup(onProgress: ProgressListener): Promise<void> {
    const backup = await collectBackup(services);
    if (!backup) return showMessage(READ_FAILURE_MESSAGE);

    for (const file of await serializeBackup(backup, { onProgress })) {
      const message = { subject: file.name, body: '' };
      if (!(await shareContent({ message, file }, 'system_sheet'))) return;
      // The system reports a canceled share as a success, so only the user knows.
      const isSaved = await confirmAction({
        title: 'Did you save the backup?',
        message: `Keep “${file.name}” somewhere other than this phone.`,
        confirmLabel: 'Yes, it’s saved',
        dismissLabel: 'Not yet',
      });
      if (!isSaved) return;
      // iOS would present the next share sheet on the dialog, unless that has unmounted.
      await yieldToEventLoop();
    }
    await runWrite(() =>
      services.settings.updateValue((settings) => ({
        ...settings,
        lastBackupAt: backup.createdAt,
      })),
    );
  }

  async function pickBackup(onProgress: ProgressListener): Promise<Backup | null> {
    const result = await importPickedFile(services.device.files, (text) =>
      parseBackup(text, options, onProgress),
    );
    if (!result) return null;
    if (result.kind === 'valid' && (await loadAllCollections(services))) return result.value;

    void showMessage(
      result.kind === 'invalid'
        ? { title: 'Can’t restore this file', message: result.message }
        : READ_FAILURE_MESSAGE,
    );
    return null;
  }

  return { shareBackup, pickBackup };
}
