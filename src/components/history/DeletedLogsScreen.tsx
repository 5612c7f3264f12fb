import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DELETED_LOG_RETENTION_DAYS } from '../../config/limits';
import { SPACING } from '../../config/theme';
import {
  countRemainingRetentionDays,
  listDeletedLogs,
  restoreDeletedLog,
  type DeletedLog,
} from '../../services/logs/deletedLogs';
import { getLogTitle } from '../../services/logs/describeLog';
import { getStartTime } from '../../services/logs/logTimes';
import { formatCount, joinParts } from '../../utils/text';
import { formatDate } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { CollectionFallback } from '../app/RecordFallback';
import { useWrite } from '../app/useWrite';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useDialogs } from '../ui/DialogProvider';
import { EmptyState } from '../ui/EmptyState';
import { Column, Grid, SplitRow } from '../ui/layout';
import { FixedScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { useLogHistory } from './useLogHistory';

function DeletedLogCard({ log }: { log: DeletedLog }): ReactNode {
  const services = useServices();
  const runWrite = useWrite();
  const { confirmAction } = useDialogs();
  const title = getLogTitle(log);

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Erase ${title}?`,
      message: 'The log and its weather are removed for good.',
      confirmLabel: 'Erase',
      isDangerous: true,
    });
    if (isConfirmed) await runWrite(() => services.logs.removeRecord(log.id));
  }

  return (
    <View style={styles.item}>
      <Card>
        <Column>
          <SplitRow>
            <Text variant="title">{title}</Text>
            <Badge label={`${formatCount(countRemainingRetentionDays(log), 'day')} left`} />
          </SplitRow>
          <Text variant="secondary" color="textMuted">
            {joinParts([formatDate(getStartTime(log)), log.sheetCopy?.name])}
          </Text>
        </Column>
        <Grid columnCount={2}>
          <Button
            variant="secondary"
            isCompact
            label="Restore"
            accessibilityLabel={`Restore ${title}`}
            onPress={() => runWrite(() => restoreDeletedLog(services, log.id))}
          />
          <Button
            variant="dangerText"
            isCompact
            label="Erase"
            accessibilityLabel={`Erase ${title}`}
            onPress={confirmErasure}
          />
        </Grid>
      </Card>
    </View>
  );
}

export function DeletedLogsScreen(): ReactNode {
  const { logs } = useServices();
  const { records, loadStatus } = useLogHistory();
  const deletedLogs = listDeletedLogs(records.values()).filter(
    (log) => countRemainingRetentionDays(log) > 0,
  );

  if (deletedLogs.length === 0) {
    return (
      <CollectionFallback noun="logs" loadStatus={loadStatus} onRetry={logs.loadAllRecords}>
        <EmptyState
          icon="trash-can-outline"
          title="Nothing deleted"
          message={`A log that you delete waits here for ${DELETED_LOG_RETENTION_DAYS} days, in case you need it back.`}
        />
      </CollectionFallback>
    );
  }
  return (
    <FixedScreen>
      <VirtualList
        data={deletedLogs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeletedLogCard log={item} />}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
