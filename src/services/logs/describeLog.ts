/** The wording of a log, shared by its screens, its documents and its corrections. */
import { formatDuration } from '../../utils/formatDuration';
import type { FormatOptions } from '../../utils/FormatOptions';
import type { LabeledValue } from '../../utils/labeledValue';
import { formatQuantity } from '../../utils/quantities';
import { formatDateTime, formatTime, getCalendarDate, getUtcOffset } from '../../utils/timestamps';
import { PROFILE_FIELD_NAMES } from '../settings/profileSchema';
import { describeAmount, type AmountDescription } from '../sheets/describeSheet';
import { formatRate } from '../sheets/rates';
import { getSheetTitle } from '../sheets/sheetSchema';
import {
  QUANTITY_DETAILS,
  TEXT_DETAILS,
  type QuantityDetailName,
  type TextDetailName,
} from './logFields';
import type { Log, LogDetails, LogLine, Segment } from './logSchema';
import {
  calculateDurationSec,
  createLogTimestamp,
  getEarliestHarvestTimeMs,
  getEndTime,
  getReentryTimeMs,
  getStartTime,
} from './logTimes';
import { calculateLineTotal } from './logTotals';

export interface ValueGroup {
  title: string;
  values: LabeledValue[];
}

/** Empty for a log with no sheet and no products. */
export function getMixName(log: Log): string {
  return getSheetTitle({ name: log.sheetCopy?.name ?? '', lines: log.lines });
}

export function getLogTitle(log: Log): string {
  return log.details.fieldName || getMixName(log) || 'Spray log';
}

/** Adds the UTC offset if it changed after Start, as when a phone crosses a time zone boundary. */
function formatLogTime(
  log: Log,
  timestamp: string,
  options: FormatOptions,
  formatWallClock = formatDateTime,
): string {
  const text = formatWallClock(timestamp, options);
  const utcOffset = getUtcOffset(timestamp);
  return utcOffset === getUtcOffset(getStartTime(log)) ? text : `${text} (UTC${utcOffset})`;
}

/** "Jun 10, 2026, 8:30 PM to 9:45 PM" */
function formatSegment(log: Log, { start, end }: Segment, options: FormatOptions): string {
  const startText = formatLogTime(log, start, options);
  if (end === null) return `${startText}, still running`;
  const formatEnd = getCalendarDate(start) === getCalendarDate(end) ? formatTime : formatDateTime;
  return `${startText} to ${formatLogTime(log, end, options, formatEnd)}`;
}

export function describeSegments(log: Log, options: FormatOptions): LabeledValue[] {
  return log.segments.map((segment, index) => ({
    label: log.segments.length === 1 ? 'Time' : `Segment ${index + 1}`,
    value: formatSegment(log, segment, options),
  }));
}

/** "America/Chicago (UTC-05:00)" */
export function formatTimeZone(log: Log): string {
  return `${log.timeZone} (UTC${getUtcOffset(getStartTime(log))})`;
}

export function describeTimes(log: Log, options: FormatOptions): LabeledValue[] {
  const endTime = getEndTime(log);
  return [
    { label: 'Start', value: formatDateTime(getStartTime(log), options) },
    { label: 'End', value: endTime && formatLogTime(log, endTime, options) },
    { label: 'Time zone', value: formatTimeZone(log) },
    { label: 'Spraying time', value: formatDuration(calculateDurationSec(log.segments)) },
    ...(log.segments.length > 1 ? describeSegments(log, options) : []),
    ...(log.mixedLoads ? [{ label: 'Loads mixed', value: String(log.mixedLoads.loadCount) }] : []),
  ];
}

/** The times at which the intervals end, for those that were recorded. */
export function describeIntervalEnds(log: Log, options: FormatOptions): LabeledValue[] {
  const ends = [
    { label: 'Keep out until', timeMs: getReentryTimeMs(log) },
    { label: 'Earliest harvest', timeMs: getEarliestHarvestTimeMs(log) },
  ];
  return ends.flatMap(({ label, timeMs }) =>
    timeMs === null
      ? []
      : { label, value: formatDateTime(createLogTimestamp(log, timeMs, options), options) },
  );
}

export function describeTextDetail(details: LogDetails, name: TextDetailName): LabeledValue {
  return { label: TEXT_DETAILS[name].label, value: details[name] || null };
}

export function describeQuantityDetail(
  details: LogDetails,
  name: QuantityDetailName,
  options: FormatOptions,
  maxDecimalPlaces?: number,
): LabeledValue {
  const { label, quantity } = QUANTITY_DETAILS[name];
  const value = details[name];
  return { label, value: value && formatQuantity(value, quantity, options, maxDecimalPlaces) };
}

export function describeDetails(log: Log, options: FormatOptions): ValueGroup[] {
  const describeText = (name: TextDetailName): LabeledValue =>
    describeTextDetail(log.details, name);
  const describeQuantity = (name: QuantityDetailName): LabeledValue =>
    describeQuantityDetail(log.details, name, options);
  return [
    {
      title: 'Application',
      values: [
        describeText('fieldName'),
        describeQuantity('areaTreatedAc'),
        describeQuantity('sprayVolumeGpa'),
        describeText('crop'),
        describeText('targetPest'),
        describeText('customerName'),
        describeText('customerAddress'),
      ],
    },
    {
      title: 'Intervals',
      values: [
        describeQuantity('reentryIntervalHours'),
        describeQuantity('preharvestIntervalDays'),
        ...describeIntervalEnds(log, options),
      ],
    },
    { title: 'Applicator and equipment', values: PROFILE_FIELD_NAMES.map(describeText) },
  ];
}

export interface LogLineDescription {
  rateText: string | null;
  total: AmountDescription | null;
}

export function describeLogLine(
  { rate, rateUnit }: LogLine,
  details: LogDetails,
  options: FormatOptions,
): LogLineDescription {
  const total = calculateLineTotal({ rate, rateUnit }, details);
  return {
    rateText: rate && formatRate({ rate, rateUnit }, options),
    total: total && describeAmount(total.value, { rateUnit, containerSize: null }, options),
  };
}
