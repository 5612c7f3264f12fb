import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { describeLogFilter, EMPTY_LOG_FILTER } from '../../services/logs/logFilter';
import { LOG_FORMAT } from '../../services/logs/logSchema';
import type { LogSummary } from '../../services/logs/logSummaries';
import { useServices } from '../app/contexts';
import { CollectionFallback } from '../app/RecordFallback';
import { UnreadableRecordsBanner } from '../app/UnreadableRecordsBanner';
import { useStackNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { useDialogs } from '../ui/DialogProvider';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { screenStyles, TabScreen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { LogList } from './LogList';
import { useLogHistory } from './useLogHistory';

interface SearchableLogsProps {
  summaries: readonly LogSummary[];
  isLoading: boolean;
}

function SearchableLogs({ summaries, isLoading }: SearchableLogsProps): ReactNode {
  const navigation = useStackNavigation();
  const { logFilter } = useServices();
  const filter = useStore(logFilter);
  const deferredFilter = useDeferredValue(filter);
  const filterText = describeLogFilter({ ...filter, query: '' });
  return (
    <>
      <View style={screenStyles.listControls}>
        <SearchField
          label="Search logs"
          placeholder="Field, product or note"
          value={filter.query}
          onChangeText={(query) => logFilter.setState({ query })}
          trailing={
            <IconButton
              icon="tune-variant"
              accessibilityLabel="Filter logs"
              onPress={() => navigation.navigate('LogFilter')}
            />
          }
        />
        {filterText !== '' && (
          <ChipGroup>
            <Chip
              icon="close"
              label={filterText}
              accessibilityLabel={`Clear filter: ${filterText}`}
              onPress={() => logFilter.setState({ ...EMPTY_LOG_FILTER, query: filter.query })}
            />
          </ChipGroup>
        )}
      </View>
      <LogList summaries={summaries} filter={deferredFilter} isLoading={isLoading} />
    </>
  );
}

export function LogsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { logs } = useServices();
  const { selectOption } = useDialogs();
  const { summaries, loadStatus } = useLogHistory();
  const hasLogs = summaries.length > 0 && loadStatus !== 'failed';

  async function selectNewLogKind(): Promise<void> {
    const isPastJob = await selectOption({
      title: 'New log',
      options: [
        {
          value: false,
          icon: 'timer-outline',
          title: 'Start a spray log',
          subtitle: 'Time the job as you do it',
        },
        {
          value: true,
          icon: 'history',
          title: 'Enter a past job',
          subtitle: 'Record one that’s already done',
        },
      ],
    });
    if (isPastJob !== undefined) navigation.navigate('NewLog', { isPastJob });
  }

  const actions = (
    <>
      <IconButton
        icon="export-variant"
        color="primary"
        accessibilityLabel="Export records"
        onPress={() => navigation.navigate('ExportLogs')}
      />
      <Button
        variant="secondary"
        isCompact
        icon="plus"
        label="New"
        accessibilityLabel="New log"
        onPress={selectNewLogKind}
      />
    </>
  );

  return (
    <TabScreen
      title="Logs"
      actions={hasLogs && actions}
      banner={<UnreadableRecordsBanner keyPrefix={LOG_FORMAT.name} />}
    >
      {hasLogs ? (
        <SearchableLogs summaries={summaries} isLoading={loadStatus !== 'loaded'} />
      ) : (
        <CollectionFallback noun="logs" loadStatus={loadStatus} onRetry={logs.loadAllRecords}>
          <EmptyState
            title="No spray logs yet"
            message="Time each job, and keep its products, place and weather as a record."
          >
            <Button
              icon="play"
              label="Start a spray log"
              onPress={() => navigation.navigate('NewLog', { isPastJob: false })}
            />
            <Button
              variant="text"
              label="Enter a past job"
              onPress={() => navigation.navigate('NewLog', { isPastJob: true })}
            />
          </EmptyState>
        </CollectionFallback>
      )}
    </TabScreen>
  );
}
