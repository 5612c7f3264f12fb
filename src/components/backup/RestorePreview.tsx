import { useState, type ReactNode } from 'react';

import type { Backup } from '../../services/backup/backupSchema';
import { planRestore, type MergePlan } from '../../services/backup/planRestore';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { formatInteger, joinParts } from '../../utils/text';
import { formatDateTime } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { Button } from '../ui/Button';
import { EmphasisCard } from '../ui/Card';
import { useDialogs } from '../ui/DialogProvider';
import { Figure } from '../ui/Figure';
import { WrapRow } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { TaskProgress } from '../ui/TaskProgress';
import { Text } from '../ui/Text';
import { useProgress } from '../ui/useProgress';
import { ValueList } from '../ui/ValueList';

function describeMerge({ recordsToWrite, addedCount, unchangedCount }: MergePlan<unknown>): string {
  const updatedCount = recordsToWrite.length - addedCount;
  const text = joinParts([
    addedCount > 0 && `${formatInteger(addedCount)} new`,
    updatedCount > 0 && `${formatInteger(updatedCount)} updated`,
    unchangedCount > 0 && `${formatInteger(unchangedCount)} already here`,
  ]);
  return text || 'None';
}

interface RestorePreviewProps {
  backup: Backup;
  onClose(): void;
}

export function RestorePreview({ backup, onClose }: RestorePreviewProps): ReactNode {
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const { showMessage } = useDialogs();
  const { ratio, runWithProgress } = useProgress();
  const [plan] = useState(() => planRestore(services, backup));

  async function startRestore(): Promise<void> {
    const isRestored = await runWrite(() =>
      runWithProgress((onProgress) => restoreBackup(services, backup, onProgress)),
    );
    if (!isRestored) return;
    onClose();
    await showMessage({
      title: 'Backup restored',
      message: 'Your records are on the Sheets and Logs tabs.',
    });
  }

  const footer = (
    <>
      <TaskProgress label="Restoring" ratio={ratio} />
      <WrapRow>
        <Button
          variant="secondary"
          label="Cancel"
          isDisabled={ratio !== null}
          flexGrow={1}
          onPress={onClose}
        />
        <Button label="Restore" isBusy={ratio !== null} flexGrow={3} onPress={startRestore} />
      </WrapRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <EmphasisCard>
        <Figure label="Backup made" value={formatDateTime(backup.createdAt, options)} />
      </EmphasisCard>
      <Section title="What restoring would do">
        <ValueList
          items={[
            { label: 'Logs', value: describeMerge(plan.logs) },
            { label: 'Sheets', value: describeMerge(plan.sheets) },
            { label: 'Your products', value: describeMerge(plan.customProducts) },
            { label: 'Favorites', value: describeMerge(plan.favorites) },
          ]}
        />
      </Section>
      <Text variant="secondary" color="textMuted">
        Nothing is deleted, and a record that is newer on this phone stays as it is. If a log is
        open here, another open log in the backup arrives finished. The weather unlock is restored
        from the store, not from a backup.
      </Text>
    </Screen>
  );
}
