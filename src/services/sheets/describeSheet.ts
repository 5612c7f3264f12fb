/** The wording of a sheet's results, shared by the screens, the PDF and the text. */
import { convertAmount, formatAmount, formatCompoundAmount } from '../../utils/amounts';
import { roundResidue, type DecimalValue } from '../../utils/decimal';
import type { FormatOptions } from '../../utils/FormatOptions';
import type { LabeledValue } from '../../utils/labeledValue';
import { AREA, formatQuantity, VOLUME } from '../../utils/quantities';
import { formatInteger } from '../../utils/text';
import { calculateLine, type Job } from './calculateSheet';
import { formatInContainers, formatRequiredContainers } from './containers';
import type { LoadGroup } from './planLoads';
import { getDisplayUnit, RATE_DEFINITIONS } from './rates';
import { REQUIRED_QUANTITY_NAMES, SHEET_RANGES } from './sheetRanges';
import type { SheetLine } from './sheetSchema';

export interface AmountDescription {
  /** In the rate's own unit: "960 fl oz". */
  text: string;
  /** "7 gal 2 qt". Null if it equals `text`. */
  compoundText: string | null;
  /** "3 jugs" */
  containerText: string | null;
}

export function describeAmount(
  value: DecimalValue,
  { rateUnit, containerSize }: Pick<SheetLine, 'rateUnit' | 'containerSize'>,
  options: FormatOptions,
): AmountDescription {
  const amount = { value, unit: RATE_DEFINITIONS[rateUnit].amountUnit };
  const unit = getDisplayUnit(rateUnit, options);
  const text = formatAmount({ value: convertAmount(amount, unit), unit }, options);
  const compoundText = formatCompoundAmount(amount, options);
  return {
    text,
    compoundText: compoundText === text ? null : compoundText,
    containerText: containerSize && formatInContainers(amount, containerSize, options),
  };
}

function getGroupLabel(group: LoadGroup, job: Job): string {
  if (job.tankCount === 1) return 'One load';
  if (group.newMixVolumeGal.lt(group.fillVolumeGal)) return 'First tank';
  if (roundResidue(group.fillVolumeGal).eq(roundResidue(job.tankSizeGal))) return 'Full tank';
  return group.loadCount === 1 ? 'Last tank' : 'Each load';
}

export interface LineDescription {
  /** One for each load group, then one for the field. */
  amounts: (AmountDescription & { label: string })[];
  requiredContainersText: string | null;
}

export function describeLine(
  line: Omit<SheetLine, 'product'>,
  job: Job,
  options: FormatOptions,
): LineDescription {
  const { perLoad, perField, newMixTotal, outUnit } = calculateLine(line, job);
  const labels = listAmountLabels(job);
  return {
    amounts: [...perLoad, perField].map((value, index) => ({
      label: labels[index] ?? '',
      ...describeAmount(value, line, options),
    })),
    requiredContainersText:
      line.containerSize && newMixTotal.gt(0)
        ? formatRequiredContainers(
            { value: newMixTotal, unit: outUnit },
            line.containerSize,
            options,
          )
        : null,
  };
}

export function listAmountLabels(job: Job): string[] {
  return [...job.loadGroups.map((group) => getGroupLabel(group, job)), 'Field'];
}

export interface LoadGroupDescription {
  /** "Full tank" */
  label: string;
  /** "Loads 2 to 8" */
  rangeText: string;
  /** "1,200 gal" */
  fillText: string;
  /** "150 gal leftover" */
  residualText: string | null;
  areaText: string;
  fillRatio: number;
}

export function describeLoadGroups(job: Job, options: FormatOptions): LoadGroupDescription[] {
  let previousLoadCount = 0;
  return job.loadGroups.map((group) => {
    const firstNumber = formatInteger(previousLoadCount + 1);
    previousLoadCount += group.loadCount;
    const hasResidual = group.newMixVolumeGal.lt(group.fillVolumeGal);
    return {
      label: getGroupLabel(group, job),
      rangeText:
        group.loadCount === 1
          ? `Load ${firstNumber}`
          : `Loads ${firstNumber} to ${formatInteger(previousLoadCount)}`,
      fillText: formatQuantity(group.fillVolumeGal, VOLUME, options),
      residualText: hasResidual
        ? `${formatQuantity(job.residualVolumeGal, VOLUME, options)} leftover`
        : null,
      areaText: formatQuantity(group.fillVolumeGal.div(job.sprayVolumeGpa), AREA, options),
      fillRatio: group.fillVolumeGal.div(job.tankSizeGal).toNumber(),
    };
  });
}

export function describeJobInputs(job: Job, options: FormatOptions): LabeledValue[] {
  return REQUIRED_QUANTITY_NAMES.map((name) => {
    const { label, quantity } = SHEET_RANGES[name];
    return { label, value: formatQuantity(job[name], quantity, options) };
  });
}

export const NOTHING_TO_MIX_TITLE = 'Nothing to mix';

export function describeCoveredJob(job: Job, options: FormatOptions): string {
  return `This job takes ${formatQuantity(job.totalVolumeGal, VOLUME, options)}, and the leftover in the tank covers it.`;
}
