import { groupItems, memoizeByReference } from '../../utils/collections';
import { createSearchText } from '../../utils/createQueryMatcher';
import type { FormatOptions } from '../../utils/FormatOptions';
import { AREA, formatQuantity } from '../../utils/quantities';
import { getCalendarDate } from '../../utils/timestamps';
import { listMissingDetails } from './listMissingDetails';
import type { Log } from './logSchema';
import { getReentryTimeMs, getStartTime } from './logTimes';

/** What the list sorts, filters and totals by, computed once for each version of a log. */
export interface LogSummary {
  log: Log;
  startMs: number;
  /** "2026-06-10", in the log's own time zone. */
  calendarDate: string;
  areaAc: number;
  missingDetailCount: number;
  reentryTimeMs: number | null;
  searchText: string;
}

const summarizeLog = memoizeByReference((log: Log): LogSummary => {
  const { fieldName, customerName, crop, targetPest, applicatorName, areaTreatedAc } = log.details;
  const productTerms = log.lines.flatMap(({ product, registrationNumber }) => [
    product.name,
    registrationNumber,
    ...product.activeIngredients,
  ]);
  return {
    log,
    startMs: Date.parse(getStartTime(log)),
    calendarDate: getCalendarDate(getStartTime(log)),
    areaAc: Number(areaTreatedAc ?? 0),
    missingDetailCount: log.status === 'finished' ? listMissingDetails(log).length : 0,
    reentryTimeMs: getReentryTimeMs(log),
    searchText: createSearchText([
      fieldName,
      customerName,
      crop,
      targetPest,
      applicatorName,
      log.sheetCopy?.name ?? '',
      log.notes,
      ...productTerms,
    ]),
  };
});

/** Summarizes the logs that are not deleted, newest first. */
export const listLogSummaries = memoizeByReference(
  (records: ReadonlyMap<string, Log>): LogSummary[] =>
    [...records.values()]
      .filter((log) => log.deletedAt === null)
      .map(summarizeLog)
      .sort((first, second) => second.startMs - first.startMs),
);

export function sumAreaAc(summaries: readonly LogSummary[]): number {
  return summaries.reduce((totalAc, { areaAc }) => totalAc + areaAc, 0);
}

/** Null if none of the logs has an area. */
export function formatTotalArea(
  summaries: readonly LogSummary[],
  options: FormatOptions,
): string | null {
  const areaAc = sumAreaAc(summaries);
  return areaAc === 0 ? null : formatQuantity(areaAc, AREA, options);
}

/** Groups by "2026-06", keeping the order of `summaries`. */
export function groupByMonth(summaries: readonly LogSummary[]): Map<string, LogSummary[]> {
  return groupItems(summaries, ({ calendarDate }) => calendarDate.slice(0, 7));
}
