import {
  convertAmount,
  formatCompoundAmount,
  getUnitFamily,
  type Amount,
} from '../../utils/amounts';
import { mapInBatches, type ProgressListener } from '../../utils/batches';
import { groupItems } from '../../utils/collections';
import { compareStrings } from '../../utils/compareStrings';
import { ExactDecimal } from '../../utils/decimal';
import type { FormatOptions } from '../../utils/FormatOptions';
import { MISSING_VALUE_TEXT } from '../../utils/labeledValue';
import { formatCount, formatInteger, joinParts } from '../../utils/text';
import { createTimestamp, formatDateTime } from '../../utils/timestamps';
import { formatDateRange, type DateRange } from '../logs/logFilter';
import type { LogLine } from '../logs/logSchema';
import { formatTotalArea, type LogSummary } from '../logs/logSummaries';
import { calculateLineTotal } from '../logs/logTotals';
import type { Document, TableCell } from './Document';
import { buildLogDocument } from './logDocument';
import { renderArticle, renderHtmlPage } from './renderHtml';

/** The logs of one exported file, oldest first. */
export interface LogExport {
  summaries: readonly LogSummary[];
  dateRange: DateRange;
  filterText: string;
  /** "Part 2 of 3", or null for a complete export. */
  partLabel: string | null;
}

interface ProductUse {
  line: LogLine;
  summary: LogSummary;
}

/** `amounts` must share a dimension. Returns null if there are none. */
function sumAmounts(amounts: readonly Amount[]): Amount | null {
  if (!amounts[0]) return null;
  const unit = getUnitFamily(amounts[0].unit).smallUnit;
  return { value: ExactDecimal.sum(...amounts.map((amount) => convertAmount(amount, unit))), unit };
}

function buildProductTotalRow(uses: readonly ProductUse[], options: FormatOptions): TableCell[] {
  const product = uses[0]?.line.product;
  const amounts = uses.flatMap(
    ({ line, summary }) => calculateLineTotal(line, summary.log.details) ?? [],
  );
  const total = sumAmounts(amounts);
  const unknownCount = uses.length - amounts.length;
  const registrationNumbers = new Set(uses.map(({ line }) => line.registrationNumber));
  return [
    { text: product?.name ?? '', details: [product?.isRestrictedUse && 'Restricted use'] },
    { text: joinParts([...registrationNumbers], ', ') || '–' },
    { text: formatInteger(uses.length) },
    {
      text:
        formatTotalArea(
          uses.map(({ summary }) => summary),
          options,
        ) ?? MISSING_VALUE_TEXT,
    },
    {
      text: total ? formatCompoundAmount(total, options) : MISSING_VALUE_TEXT,
      details: [
        total && unknownCount > 0 && `Plus ${formatCount(unknownCount, 'record')} with no total`,
      ],
    },
  ];
}

async function buildSummaryDocument(
  { summaries, dateRange, filterText, partLabel }: LogExport,
  options: FormatOptions,
): Promise<Document> {
  const uses = summaries.flatMap((summary) => summary.log.lines.map((line) => ({ line, summary })));
  // An edit can change a custom product from liquid to dry, and the two never add up.
  const usesByProduct = groupItems(uses, ({ line: { product } }) =>
    [product.name.toLowerCase(), product.id, product.physicalForm].join('\n'),
  );
  const sortedGroups = [...usesByProduct].sort(([firstKey], [secondKey]) =>
    compareStrings(firstKey, secondKey),
  );
  const rows = await mapInBatches(sortedGroups, ([, productUses]) =>
    buildProductTotalRow(productUses, options),
  );

  const values = [
    { label: 'Records', value: formatInteger(summaries.length) },
    { label: 'Area treated', value: formatTotalArea(summaries, options) },
    { label: 'Products', value: formatInteger(rows.length) },
    {
      label: 'Records with details missing',
      value: formatInteger(summaries.filter((summary) => summary.missingDetailCount > 0).length),
    },
  ];
  return {
    type: joinParts(['Application records', partLabel]),
    title: formatDateRange(dateRange),
    subtitle: filterText ? `Filter: ${filterText}` : 'All finished records',
    sections: [
      { title: partLabel ? 'Summary of this part' : 'Summary', kind: 'values', values },
      {
        title: 'Product totals',
        kind: 'table',
        columns: ['Product', 'Registration no.', 'Records', 'Area', 'Total applied'],
        rows,
      },
    ],
    footer: `Exported ${formatDateTime(createTimestamp(), options)}. Each record follows, oldest first.`,
  };
}

export async function renderLogsHtml(
  logExport: LogExport,
  options: FormatOptions,
  onProgress?: ProgressListener,
): Promise<string> {
  const summaryDocument = await buildSummaryDocument(logExport, options);
  const articles = await mapInBatches(
    logExport.summaries,
    ({ log }) => renderArticle(buildLogDocument(log, options)),
    onProgress,
  );
  return renderHtmlPage(summaryDocument.type, [renderArticle(summaryDocument), ...articles]);
}
