import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MAX_LOGS_PER_PDF } from '../../config/limits';
import {
  createExportContent,
  planLogExports,
  type ExportFormat,
} from '../../services/documents/exportLogs';
import type { ShareDestination } from '../../services/documents/shareContent';
import { formatDateRange } from '../../services/logs/logFilter';
import { LOG_FORMAT } from '../../services/logs/logSchema';
import { formatTotalArea } from '../../services/logs/logSummaries';
import { MISSING_VALUE_TEXT } from '../../utils/labeledValue';
import { formatCount, formatInteger } from '../../utils/text';
import { useServices } from '../app/contexts';
import { CollectionFallback } from '../app/RecordFallback';
import { UnreadableRecordsBanner } from '../app/UnreadableRecordsBanner';
import { useFormatOptions } from '../app/useFormatOptions';
import type { ScreenProps } from '../navigation/routes';
import { ShareButtons } from '../sharing/ShareButtons';
import { useShare } from '../sharing/useShare';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmphasisCard, ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { Grid } from '../ui/layout';
import { ListRow, RadioRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { TaskProgress } from '../ui/TaskProgress';
import { useProgress } from '../ui/useProgress';
import { useLogHistory } from './useLogHistory';

export function ExportLogsScreen({ navigation }: ScreenProps<'ExportLogs'>): ReactNode {
  const { logs, logFilter } = useServices();
  const options = useFormatOptions();
  const shareContent = useShare();
  const filter = useStore(logFilter);
  const { summaries, loadStatus } = useLogHistory();
  const { ratio, runWithProgress } = useProgress();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [partIndex, setPartIndex] = useState(0);

  const parts = useMemo(
    () => planLogExports(summaries, filter, format),
    [filter, format, summaries],
  );
  const selectedPart = parts[partIndex] ?? parts[0];
  const exportedSummaries = parts.flatMap((part) => part.summaries);
  const incompleteCount = exportedSummaries.filter(
    ({ missingDetailCount }) => missingDetailCount > 0,
  ).length;
  const openFilter = (): void => navigation.navigate('LogFilter');

  // A history that is still loading would export as if it were complete.
  if (loadStatus !== 'loaded' || !selectedPart) {
    return (
      <CollectionFallback noun="logs" loadStatus={loadStatus} onRetry={logs.loadAllRecords}>
        <EmptyState
          icon="export-variant"
          title="Nothing to export"
          message="No finished log matches the filter."
        >
          <Button label="Change the filter" onPress={openFilter} />
        </EmptyState>
      </CollectionFallback>
    );
  }

  const exportPart = async (destination: ShareDestination): Promise<void> => {
    const content = await runWithProgress((onProgress) =>
      createExportContent(selectedPart, format, options, onProgress),
    );
    await shareContent(content, destination);
  };

  const footer = (
    <>
      <TaskProgress label="Preparing the records" ratio={ratio} />
      <ShareButtons onShare={exportPart} />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmphasisCard>
        <Grid columnCount={2}>
          <Figure label="Finished records" value={formatInteger(exportedSummaries.length)} />
          <Figure
            label="Area treated"
            value={formatTotalArea(exportedSummaries, options) ?? MISSING_VALUE_TEXT}
          />
        </Grid>
      </EmphasisCard>
      <ListCard>
        <ListRow
          icon="tune-variant"
          title="Filter"
          subtitle={selectedPart.filterText || 'All finished records'}
          onPress={openFilter}
        />
      </ListCard>
      <UnreadableRecordsBanner keyPrefix={LOG_FORMAT.name} />
      {incompleteCount > 0 && (
        <Banner
          tone="warning"
          icon="clipboard-alert-outline"
          title={`${formatCount(incompleteCount, 'record')} with details missing`}
          message="They’re included, with each gap named."
        />
      )}
      <ListCard>
        <RadioRow
          icon="file-document-outline"
          title="PDF"
          subtitle="A summary, product totals and every record"
          isChecked={format === 'pdf'}
          onPress={() => setFormat('pdf')}
        />
        <RadioRow
          icon="table"
          title="Spreadsheet (CSV)"
          subtitle="One row for each product applied"
          isChecked={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
      </ListCard>
      {parts.length > 1 && (
        <Section title="Share each part" detail={`Up to ${MAX_LOGS_PER_PDF} records each`}>
          <ListCard>
            {parts.map((part, index) => (
              <RadioRow
                key={index}
                title={part.partLabel ?? ''}
                subtitle={formatDateRange(part.dateRange)}
                isChecked={part === selectedPart}
                onPress={() => setPartIndex(index)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
