import { MAX_LOGS_PER_PDF } from '../../config/limits';
import { splitIntoBatches, type ProgressListener } from '../../utils/batches';
import type { FormatOptions } from '../../utils/FormatOptions';
import { formatCount, joinParts } from '../../utils/text';
import { describeLogFilter, filterLogs, formatDateRange, type LogFilter } from '../logs/logFilter';
import type { LogSummary } from '../logs/logSummaries';
import { renderLogsCsv } from './logsCsv';
import { renderLogsHtml, type LogExport } from './logsPdf';
import type { ShareContent } from './shareContent';

export type ExportFormat = 'pdf' | 'csv';

/** Splits the finished logs that pass `filter` into files. A WebView cannot print a huge PDF. */
export function planLogExports(
  allSummaries: readonly LogSummary[],
  filter: LogFilter,
  format: ExportFormat,
): LogExport[] {
  const finishedSummaries = filterLogs(allSummaries, filter)
    .filter(({ log }) => log.status === 'finished')
    .reverse();
  const parts = splitIntoBatches(
    finishedSummaries,
    format === 'pdf' ? MAX_LOGS_PER_PDF : Number.MAX_SAFE_INTEGER,
  );
  return parts.map((summaries, index) => ({
    summaries,
    dateRange: {
      startDate: summaries[0]?.calendarDate ?? '',
      endDate: summaries.at(-1)?.calendarDate ?? '',
    },
    filterText: describeLogFilter(filter),
    partLabel: parts.length > 1 ? `Part ${index + 1} of ${parts.length}` : null,
  }));
}

export async function createExportContent(
  logExport: LogExport,
  format: ExportFormat,
  options: FormatOptions,
  onProgress?: ProgressListener,
): Promise<ShareContent> {
  const { summaries, dateRange, partLabel } = logExport;
  const partSuffix = partLabel ? ` ${partLabel.toLowerCase()}` : '';
  const name = `Application records ${dateRange.startDate} to ${dateRange.endDate}${partSuffix}.${format}`;
  const message = {
    subject: joinParts([`Application records, ${formatDateRange(dateRange)}`, partLabel]),
    body: `The attached file holds ${formatCount(summaries.length, 'application record')}.`,
  };
  if (format === 'pdf') {
    return { message, file: { name, html: await renderLogsHtml(logExport, options, onProgress) } };
  }

  const text = await renderLogsCsv(
    summaries.map(({ log }) => log),
    options,
    onProgress,
  );
  return { message, file: { name, mimeType: 'text/csv', text } };
}
