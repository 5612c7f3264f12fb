import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Backup } from '../../services/backup/backupSchema';
import { formatDate } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { UnreadableRecordsBanner } from '../app/UnreadableRecordsBanner';
import { Button } from '../ui/Button';
import { EmphasisCard, ListCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { TaskProgress } from '../ui/TaskProgress';
import { useExclusiveAction } from '../ui/useExclusiveAction';
import { useProgress } from '../ui/useProgress';
import { RestorePreview } from './RestorePreview';
import { useBackupActions } from './useBackupActions';

export function BackupScreen(): ReactNode {
  const lastBackupAt = useStore(useServices().settings.state, (settings) => settings.lastBackupAt);
  const { shareBackup, pickBackup } = useBackupActions();
  const { isRunning, runAction } = useExclusiveAction();
  const { ratio, runWithProgress } = useProgress();
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);

  if (pickedBackup) {
    return <RestorePreview backup={pickedBackup} onClose={() => setPickedBackup(null)} />;
  }

  const footer = (
    <>
      <TaskProgress label="Reading the records" ratio={ratio} />
      <Button
        icon="export-variant"
        label="Back up now"
        isDisabled={isRunning}
        onPress={() => runAction(() => runWithProgress(shareBackup))}
      />
      <Button
        variant="secondary"
        label="Restore from a file"
        isDisabled={isRunning}
        onPress={() => runAction(async () => setPickedBackup(await runWithProgress(pickBackup)))}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmphasisCard>
        <Figure label="Last backup" value={lastBackupAt ? formatDate(lastBackupAt) : 'Never'} />
      </EmphasisCard>
      <UnreadableRecordsBanner />
      <ListCard>
        <ListRow
          icon="cellphone"
          title="This phone holds the only copy"
          subtitle="Save a backup to a cloud drive or e-mail it to yourself."
        />
        <ListRow
          icon="file-document-outline"
          title="One file has everything"
          subtitle="Logs, sheets, your products, favorites and profile. It isn’t encrypted."
        />
        <ListRow
          icon="call-merge"
          title="Restoring deletes nothing"
          subtitle="You see a preview first, and newer records on this phone stay."
        />
      </ListCard>
    </Screen>
  );
}
