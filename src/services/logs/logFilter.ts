import { removeDuplicates } from '../../utils/collections';
import { createQueryMatcher } from '../../utils/createQueryMatcher';
import { joinParts } from '../../utils/text';
import { formatCalendarDate } from '../../utils/timestamps';
import type { Log } from './logSchema';
import type { LogSummary } from './logSummaries';

/** Inclusive calendar dates, such as "2026-06-10". */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const NAME_GETTERS = {
  fieldName: (log: Log): string[] => [log.details.fieldName],
  customerName: (log: Log): string[] => [log.details.customerName],
  productName: (log: Log): string[] => log.lines.map(({ product }) => product.name),
};

export type NameCriterion = keyof typeof NAME_GETTERS;

export interface LogFilter extends Record<NameCriterion, string | null> {
  query: string;
  dateRange: DateRange | null;
  isRestrictedUseOnly: boolean;
  isIncompleteOnly: boolean;
}

export const EMPTY_LOG_FILTER: LogFilter = {
  query: '',
  dateRange: null,
  fieldName: null,
  customerName: null,
  productName: null,
  isRestrictedUseOnly: false,
  isIncompleteOnly: false,
};

/** Matches whole names: an export for "Smith" must not include the records of "Smithson". */
function matchesName(log: Log, filter: LogFilter, criterion: NameCriterion): boolean {
  const expectedName = filter[criterion]?.toLowerCase();
  return (
    expectedName === undefined ||
    NAME_GETTERS[criterion](log).some((name) => name.toLowerCase() === expectedName)
  );
}

export function filterLogs(summaries: readonly LogSummary[], filter: LogFilter): LogSummary[] {
  const { dateRange, isRestrictedUseOnly, isIncompleteOnly } = filter;
  const matchesQuery = createQueryMatcher(filter.query);
  return summaries.filter(
    ({ log, calendarDate, missingDetailCount, searchText }) =>
      matchesQuery(searchText) &&
      (!dateRange || (calendarDate >= dateRange.startDate && calendarDate <= dateRange.endDate)) &&
      (!isIncompleteOnly || missingDetailCount > 0) &&
      (!isRestrictedUseOnly || log.lines.some(({ product }) => product.isRestrictedUse)) &&
      matchesName(log, filter, 'fieldName') &&
      matchesName(log, filter, 'customerName') &&
      matchesName(log, filter, 'productName'),
  );
}

/** The distinct names that `criterion` can take, most recently used first. */
export function listFilterNames(
  summaries: readonly LogSummary[],
  criterion: NameCriterion,
): string[] {
  const names = new Set(summaries.flatMap(({ log }) => NAME_GETTERS[criterion](log)));
  names.delete('');
  return removeDuplicates(names, (name) => name.toLowerCase());
}

function getYearRange(year: string): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function includesYear(range: DateRange | null, year: string): boolean {
  const { startDate, endDate } = getYearRange(year);
  return range !== null && range.startDate <= startDate && range.endDate >= endDate;
}

/** Extends `range` to `year`; if it already includes that year, keeps one side of it. */
export function toggleYear(range: DateRange | null, year: string): DateRange | null {
  const { startDate, endDate } = getYearRange(year);
  if (range === null) return { startDate, endDate };
  if (!includesYear(range, year)) {
    return {
      startDate: startDate < range.startDate ? startDate : range.startDate,
      endDate: endDate > range.endDate ? endDate : range.endDate,
    };
  }
  if (range.endDate > endDate) return { ...range, startDate: `${Number(year) + 1}-01-01` };
  if (range.startDate < startDate) return { ...range, endDate: `${Number(year) - 1}-12-31` };
  return null;
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatCalendarDate(startDate)} to ${formatCalendarDate(endDate)}`;
}

/** Empty if `filter` matches every log. */
export function describeLogFilter(filter: LogFilter): string {
  return joinParts([
    filter.dateRange && formatDateRange(filter.dateRange),
    filter.fieldName,
    filter.customerName,
    filter.productName,
    filter.isRestrictedUseOnly && 'Restricted use',
    filter.isIncompleteOnly && 'Details missing',
    filter.query.trim() && `Matching “${filter.query.trim()}”`,
  ]);
}
