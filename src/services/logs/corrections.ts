import type { FormatOptions } from '../../utils/FormatOptions';
import type { LabeledValue } from '../../utils/labeledValue';
import { MAX_INPUT_DECIMAL_PLACES } from '../../utils/quantityInput';
import { joinParts } from '../../utils/text';
import { createTimestamp, formatTime } from '../../utils/timestamps';
import { formatConditions, formatWind } from '../weather/describeWeather';
import {
  describeLogLine,
  describeQuantityDetail,
  describeSegments,
  describeTextDetail,
} from './describeLog';
import { QUANTITY_DETAIL_NAMES, TEXT_DETAIL_NAMES } from './logFields';
import type { Correction, Log } from './logSchema';

/** Every correctable value, under a key that is stable across edits. */
function listCorrectableValues(log: Log, options: FormatOptions): Map<string, LabeledValue> {
  const values = new Map<string, LabeledValue>();
  for (const name of TEXT_DETAIL_NAMES) values.set(name, describeTextDetail(log.details, name));
  // With every digit that can be typed, so that rounding cannot hide a change.
  for (const name of QUANTITY_DETAIL_NAMES) {
    values.set(name, describeQuantityDetail(log.details, name, options, MAX_INPUT_DECIMAL_PLACES));
  }
  describeSegments(log, options).forEach((value, index) => values.set(`segment:${index}`, value));
  for (const line of log.lines) {
    const { id, name } = line.product;
    values.set(`rate:${id}`, {
      label: `Rate of ${name}`,
      value: describeLogLine(line, log.details, options).rateText,
    });
    values.set(`registration:${id}`, {
      label: `Registration number of ${name}`,
      value: line.registrationNumber || null,
    });
  }
  values.set('products', {
    label: 'Products',
    value: log.lines.map(({ product }) => product.name).join(', ') || null,
  });
  for (const snapshot of log.weatherSnapshots) {
    const value = joinParts([formatWind(snapshot, options), formatConditions(snapshot, options)]);
    values.set(`weather:${snapshot.id}`, {
      label: `Weather at ${formatTime(snapshot.takenAt, options)}`,
      value,
    });
  }
  return values;
}

/** Appends a correction for each value of a finished log that changed. Filling a blank is not one. */
export function appendCorrections(previousLog: Log, editedLog: Log, options: FormatOptions): Log {
  if (previousLog.status !== 'finished') return editedLog;

  const correctedAt = createTimestamp();
  const previousValues = listCorrectableValues(previousLog, options);
  const editedValues = listCorrectableValues(editedLog, options);
  const corrections = [...previousLog.corrections];
  for (const [key, { label, value: previousValue }] of previousValues) {
    const newValue = editedValues.get(key)?.value ?? null;
    if (previousValue !== null && newValue !== previousValue) {
      corrections.push({ correctedAt, label, previousValue, newValue });
    }
  }
  return { ...editedLog, corrections };
}

/** "Was 640 ac, now 400 ac" */
export function formatCorrection({ previousValue, newValue }: Correction): string {
  return `Was ${previousValue}, now ${newValue ?? 'removed'}`;
}
