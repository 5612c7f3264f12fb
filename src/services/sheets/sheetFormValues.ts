import { getPreferredFamily, type AmountUnit } from '../../utils/amounts';
import { formatPlainNumber } from '../../utils/formatNumber';
import type { FormatOptions } from '../../utils/FormatOptions';
import { createQuantityInput, type QuantityInput } from '../../utils/quantityInput';
import type { Product } from '../catalog/productSchema';
import type { RateInput } from './rateInput';
import { getInitialRateUnit } from './rates';
import { SHEET_RANGES, type SheetQuantityName } from './sheetRanges';
import type { SheetLine, SheetPlan } from './sheetSchema';

/** A line whose rate may be unknown. */
export type DraftLine = Omit<SheetLine, 'rate'> & { rate: string | null };

/** The values with which the editor opens a sheet. */
export type SheetDraft = Partial<Omit<SheetPlan, 'lines'>> & { lines: readonly DraftLine[] };

export interface SheetLineInput extends RateInput {
  containerSizeText: string;
  containerUnit: AmountUnit;
}

export interface SheetFormValues extends Record<SheetQuantityName, QuantityInput> {
  name: string;
  fieldName: string;
  shouldEqualizeLoads: boolean;
  lines: SheetLineInput[];
}

/** The rate is always empty: it comes from the label, never from the app. */
export function createDraftLine(product: Product, options: FormatOptions): DraftLine {
  return {
    product,
    rate: null,
    rateUnit: getInitialRateUnit(product, options),
    containerSize: null,
  };
}

export function createRateInput(
  { product, rate, rateUnit }: DraftLine,
  options: FormatOptions,
): RateInput {
  return { product, rateUnit, rateText: rate === null ? '' : formatPlainNumber(rate, options) };
}

export function createSheetLineInput(line: DraftLine, options: FormatOptions): SheetLineInput {
  const { product, containerSize } = line;
  const { largeUnit } = getPreferredFamily(product.physicalForm === 'dry' ? 'lb' : 'gal', options);
  return {
    ...createRateInput(line, options),
    containerSizeText: containerSize ? formatPlainNumber(containerSize.value, options) : '',
    containerUnit: containerSize?.unit ?? largeUnit,
  };
}

export function createSheetFormValues(draft: SheetDraft, options: FormatOptions): SheetFormValues {
  function createInput(name: SheetQuantityName): QuantityInput {
    const value = draft[name] ?? '0';
    return createQuantityInput(value === '0' ? null : value, SHEET_RANGES[name], options);
  }

  return {
    name: draft.name ?? '',
    fieldName: draft.fieldName ?? '',
    fieldSizeAc: createInput('fieldSizeAc'),
    sprayVolumeGpa: createInput('sprayVolumeGpa'),
    tankSizeGal: createInput('tankSizeGal'),
    residualVolumeGal: createInput('residualVolumeGal'),
    shouldEqualizeLoads: draft.shouldEqualizeLoads ?? false,
    lines: draft.lines.map((line) => createSheetLineInput(line, options)),
  };
}

/** The same mix and sprayer for another field. The residual volume belonged to the earlier job. */
export function duplicateSheet({
  name,
  sprayVolumeGpa,
  tankSizeGal,
  shouldEqualizeLoads,
  lines,
}: SheetDraft): SheetDraft {
  return { name, sprayVolumeGpa, tankSizeGal, shouldEqualizeLoads, lines };
}

/**
 * Returns one line for each of `products`, keeping what was typed for it. A custom copy takes the
 * line of its original only if it replaces that original.
 */
export function alignLinesWithProducts<Line extends { product: Product }>(
  lines: readonly Line[],
  products: readonly Product[],
  createLine: (product: Product) => Line,
): Line[] {
  const removedLines = lines.filter((line) => !products.some(({ id }) => id === line.product.id));

  return products.map((product) => {
    const line =
      lines.find((candidate) => candidate.product.id === product.id) ??
      removedLines.find((candidate) => candidate.product.id === product.originalProductId);
    // A rate by volume means nothing for a custom product that was changed to a dry one.
    return line?.product.physicalForm === product.physicalForm
      ? { ...line, product }
      : createLine(product);
  });
}
