import type { FormatOptions } from '../../utils/FormatOptions';
import { AREA, formatQuantity, VOLUME } from '../../utils/quantities';
import { formatCount, formatInteger, joinParts } from '../../utils/text';
import { formatDate } from '../../utils/timestamps';
import { FORMULATION_LABELS } from '../catalog/productLabels';
import { describeLoadStep } from '../loads/describeLoadStep';
import { listLoadSteps } from '../loads/listLoadSteps';
import type { PrecautionMatch } from '../mix/findPrecautions';
import {
  formatPrecautionTitle,
  getOrderTitle,
  LABEL_REMINDER,
  TOP_UP_STEP_TEXT,
} from '../mix/mixLabels';
import { calculateJob, type Job } from '../sheets/calculateSheet';
import {
  describeCoveredJob,
  describeJobInputs,
  describeLine,
  describeLoadGroups,
  listAmountLabels,
  NOTHING_TO_MIX_TITLE,
} from '../sheets/describeSheet';
import { formatRate } from '../sheets/rates';
import { getSheetTitle, listProducts, type Sheet, type SheetLine } from '../sheets/sheetSchema';
import type { Document, DocumentSection, TableCell } from './Document';

const LOAD_INSTRUCTIONS = `Run in the first water and start agitation. Add the products in the order below. ${TOP_UP_STEP_TEXT}.`;

function buildJobSection(job: Job, options: FormatOptions): DocumentSection {
  const total = `${formatInteger(job.tankCount)} (${formatQuantity(job.totalVolumeGal, VOLUME, options)} in all)`;
  return {
    title: 'Job',
    kind: 'values',
    values: [...describeJobInputs(job, options), { label: 'Tanks', value: total }],
  };
}

function buildLoadsSection(
  job: Job,
  lines: readonly SheetLine[],
  options: FormatOptions,
): DocumentSection {
  if (job.tankCount === 0) {
    return {
      title: NOTHING_TO_MIX_TITLE,
      kind: 'paragraph',
      text: describeCoveredJob(job, options),
    };
  }
  const waterTexts = job.loadGroups.map((group) => {
    const waterStep = listLoadSteps(lines, group, job).find(({ kind }) => kind === 'water');
    return waterStep && describeLoadStep(waterStep, options).amountText;
  });
  return {
    title: 'Loads',
    kind: 'table',
    columns: ['Load', 'First water', 'Fill to', 'Area per load'],
    rows: describeLoadGroups(job, options).map((group, index) => [
      { text: `${group.rangeText}: ${group.label}` },
      { text: waterTexts[index] ?? 'None' },
      { text: group.fillText, details: [group.residualText && `Includes ${group.residualText}`] },
      { text: group.areaText },
    ]),
  };
}

function buildLineRow(
  line: SheetLine,
  stepNumber: number,
  job: Job,
  options: FormatOptions,
): TableCell[] {
  const { product } = line;
  const { amounts, requiredContainersText } = describeLine(line, job, options);
  const formulationText = joinParts([
    `${FORMULATION_LABELS[product.formulation]} (${product.formulation})`,
    product.formulationSource === 'uncertain' && 'Check the label',
    product.isRestrictedUse && 'Restricted use',
  ]);
  return [
    { text: `${stepNumber}. ${product.name}`, details: [formulationText, requiredContainersText] },
    { text: formatRate(line, options) },
    ...amounts.map(({ text, compoundText, containerText }) => ({
      text,
      details: [compoundText, containerText],
    })),
  ];
}

function buildPrecautionsSection(matches: readonly PrecautionMatch[]): DocumentSection {
  const notices = matches.map((match) => ({
    title: formatPrecautionTitle(match),
    body: match.precaution.message,
    footnote: `Source: ${match.precaution.source}`,
    isHazard: match.precaution.severity === 'avoid',
  }));
  return { title: 'Precautions', kind: 'notices', notices };
}

export function buildSheetDocument(
  sheet: Sheet,
  matches: readonly PrecautionMatch[],
  options: FormatOptions,
): Document {
  const job = calculateJob(sheet);
  return {
    type: 'Mix sheet',
    title: getSheetTitle(sheet),
    subtitle: joinParts([sheet.fieldName, formatDate(sheet.updatedAt)]),
    sections: [
      buildJobSection(job, options),
      buildLoadsSection(job, sheet.lines, options),
      buildPrecautionsSection(matches),
      {
        title: 'Each load',
        kind: 'paragraph',
        text: job.tankCount === 0 ? '' : LOAD_INSTRUCTIONS,
      },
      {
        title: `${getOrderTitle(listProducts(sheet.lines))} and amounts`,
        kind: 'table',
        columns: ['Product', 'Rate', ...listAmountLabels(job)],
        rows: sheet.lines.map((line, index) => buildLineRow(line, index + 1, job, options)),
      },
    ],
    footer: LABEL_REMINDER,
  };
}

/** For a public post: no field name and no rates. */
export function buildSheetSummary(sheet: Sheet, options: FormatOptions): string {
  const productNames = sheet.lines.map(({ product }) => product.name).join(', ');
  const loads = formatCount(calculateJob(sheet).tankCount, 'load');
  return `Tank mix for ${formatQuantity(sheet.fieldSizeAc, AREA, options)} in ${loads}: ${productNames}. Always read the label. Planned with Tankside.`;
}
