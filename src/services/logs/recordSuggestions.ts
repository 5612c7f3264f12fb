import { removeDuplicates } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import type { Product } from '../catalog/productSchema';
import type { TextDetailName } from './logFields';
import type { Log, LogDetails } from './logSchema';
import type { LogSummary } from './logSummaries';

/** Bounds the work of each keystroke, whatever the length of the history. */
const MAX_SOURCE_LOG_COUNT = 300;

/** The logs whose values are suggested for `log`: those of its field first, then the newest. */
export function listSuggestionSources(summaries: readonly LogSummary[], log: Log): Log[] {
  const otherLogs = summaries.map((summary) => summary.log).filter(({ id }) => id !== log.id);
  const { fieldName } = log.details;
  const sameFieldLogs = otherLogs.filter(
    ({ details }) => fieldName !== '' && details.fieldName === fieldName,
  );
  return [
    ...new Set([
      ...sameFieldLogs.slice(0, MAX_SOURCE_LOG_COUNT),
      ...otherLogs.slice(0, MAX_SOURCE_LOG_COUNT),
    ]),
  ];
}

/** The details of one source log for each distinct value of `name`. */
export function listDistinctDetails(sources: readonly Log[], name: TextDetailName): LogDetails[] {
  const filledDetails = sources
    .map(({ details }) => details)
    .filter((details) => details[name] !== '');
  return removeDuplicates(filledDetails, (details) => details[name]);
}

/** Intervals depend on the products and the crop, so only a log with both the same is a source. */
export function findIntervalSource(
  sources: readonly Log[],
  products: readonly Product[],
  crop: string,
): LogDetails | undefined {
  const hasSameProducts = ({ lines }: Log): boolean =>
    lines.length === products.length &&
    lines.every((line) => products.some(({ id }) => id === line.product.id));
  if (products.length === 0 || crop === '') return undefined;
  return sources.find(
    (log) =>
      log.details.crop.toLowerCase() === crop.toLowerCase() &&
      hasSameProducts(log) &&
      (log.details.reentryIntervalHours ?? log.details.preharvestIntervalDays) !== null,
  )?.details;
}

interface AreaSuggestion {
  areaAc: string;
  /** Names the source of `areaAc` for the user. */
  hint: string;
}

/** The area of the mixed loads, or else that of the sheet. */
export function suggestArea({ mixedLoads, sheetCopy }: Log): AreaSuggestion | null {
  if (mixedLoads) {
    return {
      areaAc: mixedLoads.areaAc,
      hint: `From the ${formatCount(mixedLoads.loadCount, 'load')} you mixed. The totals follow it.`,
    };
  }
  return (
    sheetCopy && { areaAc: sheetCopy.fieldSizeAc, hint: 'From the sheet. The totals follow it.' }
  );
}
