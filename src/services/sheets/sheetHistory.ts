import { RATE_OUTLIER_FACTOR } from '../../config/limits';
import { memoizeByReference, removeDuplicates } from '../../utils/collections';
import { createQueryMatcher, createSearchText } from '../../utils/createQueryMatcher';
import { ExactDecimal, type Decimal } from '../../utils/decimal';
import type { Product } from '../catalog/productSchema';
import { calculateRateRatio } from './rateInput';
import type { DraftLine } from './sheetFormValues';
import type { Sheet, SheetLine, SheetPlan } from './sheetSchema';

export interface SheetHistory {
  /** Most recently saved first. */
  sheets: Sheet[];
  /** The latest sheet of each named field and size, since a job may cover part of a field. */
  fieldSheets: Sheet[];
  lastLinesByProductId: ReadonlyMap<string, SheetLine>;
}

const getUpdateTimeMs = memoizeByReference((sheet: Sheet) => Date.parse(sheet.updatedAt));

const getSearchText = memoizeByReference(({ name, fieldName, lines }: Sheet) =>
  createSearchText([name, fieldName, ...lines.map(({ product }) => product.name)]),
);

export const getSheetHistory = memoizeByReference(
  (records: ReadonlyMap<string, Sheet>): SheetHistory => {
    const sheets = [...records.values()].sort(
      (first, second) => getUpdateTimeMs(second) - getUpdateTimeMs(first),
    );
    const namedFieldSheets = sheets.filter(({ fieldName }) => fieldName !== '');
    const lastLines = removeDuplicates(
      sheets.flatMap(({ lines }) => lines),
      ({ product }) => product.id,
    );
    return {
      sheets,
      fieldSheets: removeDuplicates(
        namedFieldSheets,
        ({ fieldName, fieldSizeAc }) => `${fieldName.toLowerCase()}\n${fieldSizeAc}`,
      ),
      lastLinesByProductId: new Map(lastLines.map((line) => [line.product.id, line])),
    };
  },
);

export function searchSheets(sheets: readonly Sheet[], query: string): Sheet[] {
  const matchesQuery = createQueryMatcher(query);
  return sheets.filter((sheet) => matchesQuery(getSearchText(sheet)));
}

export function findLastLine(history: SheetHistory, product: Product): SheetLine | undefined {
  const line = history.lastLinesByProductId.get(product.id);
  return line?.product.physicalForm === product.physicalForm ? line : undefined;
}

export interface RateOutlier {
  line: SheetLine;
  lastLine: SheetLine;
  /** Above `RATE_OUTLIER_FACTOR`, in either direction. */
  factor: Decimal;
  direction: 'more' | 'less';
}

/** Finds the rates of `plan` that are far from the last used. Rates in `savedLines` are exempt. */
export function findRateOutliers(
  plan: SheetPlan,
  savedLines: readonly DraftLine[],
  history: SheetHistory,
): RateOutlier[] {
  return plan.lines.flatMap((line) => {
    const lastLine = findLastLine(history, line.product);
    const isUnchanged = savedLines.some(
      ({ product, rate, rateUnit }) =>
        product.id === line.product.id && rate === line.rate && rateUnit === line.rateUnit,
    );
    if (!lastLine || isUnchanged) return [];

    const ratio = calculateRateRatio(line, lastLine, plan.sprayVolumeGpa);
    const factor = (ratio.gt(1) ? ratio : ExactDecimal.div(1, ratio)).toDecimalPlaces(6);
    if (factor.lte(RATE_OUTLIER_FACTOR)) return [];
    return { line, lastLine, factor, direction: ratio.gt(1) ? 'more' : 'less' };
  });
}
