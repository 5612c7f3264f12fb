import { MAX_NAME_LENGTH } from '../../config/limits';
import type { FormatOptions } from '../../utils/FormatOptions';
import { createErrorCollector, type FormErrors } from '../../utils/formErrors';
import {
  createQuantityInput,
  parseQuantityInput,
  type QuantityInput,
} from '../../utils/quantityInput';
import { parseTextInput } from '../../utils/text';
import { getFutureTimeError } from '../../utils/timestamps';
import { getDefaultRegistrationNumber, type Product } from '../catalog/productSchema';
import { parseRateInputs, type RateInput } from '../sheets/rateInput';
import { createDraftLine, createRateInput } from '../sheets/sheetFormValues';
import {
  QUANTITY_DETAIL_NAMES,
  QUANTITY_DETAILS,
  TEXT_DETAIL_NAMES,
  TEXT_DETAILS,
  type QuantityDetailName,
  type TextDetailName,
} from './logFields';
import type { Log, LogLine, Segment } from './logSchema';

export type RecordLineInput = RateInput & Pick<LogLine, 'registrationNumber' | 'containerSize'>;

export interface RecordFormValues
  extends Record<TextDetailName, string>, Record<QuantityDetailName, QuantityInput> {
  segments: Segment[];
  lines: RecordLineInput[];
}

/** The part of a log that the record form edits. */
export type RecordContent = Pick<Log, 'details' | 'segments' | 'lines'>;

function createLineInput(line: LogLine, options: FormatOptions): RecordLineInput {
  const { registrationNumber, containerSize } = line;
  return { ...createRateInput(line, options), registrationNumber, containerSize };
}

export function createEmptyLineInput(product: Product, options: FormatOptions): RecordLineInput {
  return createLineInput(
    {
      ...createDraftLine(product, options),
      registrationNumber: getDefaultRegistrationNumber(product),
    },
    options,
  );
}

export function createRecordFormValues(
  { details, segments, lines }: RecordContent,
  options: FormatOptions,
): RecordFormValues {
  const createInput = (name: QuantityDetailName): QuantityInput =>
    createQuantityInput(details[name], QUANTITY_DETAILS[name], options);
  return {
    ...details,
    areaTreatedAc: createInput('areaTreatedAc'),
    sprayVolumeGpa: createInput('sprayVolumeGpa'),
    reentryIntervalHours: createInput('reentryIntervalHours'),
    preharvestIntervalDays: createInput('preharvestIntervalDays'),
    segments,
    lines: lines.map((line) => createLineInput(line, options)),
  };
}

/** Checks only edited times: a clock change may have left the timer's own out of order. */
function findTimeErrors(
  segments: readonly Segment[],
  savedSegments: readonly Segment[],
): FormErrors {
  const times = segments.flatMap((segment, index) =>
    (['start', 'end'] as const).map((boundary) => ({
      path: `segments.${index}.${boundary}`,
      timestamp: segment[boundary] ?? segment.start,
      isEdited: segment[boundary] !== savedSegments[index]?.[boundary],
      orderError:
        boundary === 'end'
          ? 'The end is before the start.'
          : 'This starts before the previous segment ends.',
    })),
  );

  const errors: FormErrors = {};
  times.forEach((time, index) => {
    const previous = times[index - 1] ?? time;
    const isOutOfOrder = Date.parse(time.timestamp) < Date.parse(previous.timestamp);
    if (isOutOfOrder && (time.isEdited || previous.isEdited)) errors[time.path] = time.orderError;
    else if (time.isEdited) errors[time.path] = getFutureTimeError(time.timestamp);
  });
  return errors;
}

/**
 * Holds every rule for a record's values; imported logs pass through it too. In `content`, an
 * invalid value reads as unknown, so totals can show while another field has an error.
 */
export function parseRecordForm(
  values: RecordFormValues,
  savedContent: RecordContent,
  options: FormatOptions,
): { errors: FormErrors; content: RecordContent } {
  const { errors, collectValue } = createErrorCollector();

  const details = { ...savedContent.details };
  for (const name of TEXT_DETAIL_NAMES) {
    details[name] =
      collectValue(name, parseTextInput(values[name], TEXT_DETAILS[name].maxLength)) ?? '';
  }
  for (const name of QUANTITY_DETAIL_NAMES) {
    details[name] = collectValue(
      name,
      parseQuantityInput(values[name], QUANTITY_DETAILS[name], options),
    );
  }

  const rateResults = parseRateInputs(values.lines, details.sprayVolumeGpa, options);
  const lines = values.lines.map(
    ({ product, rateUnit, containerSize, registrationNumber }, index) => ({
      product,
      rate: collectValue(`lines.${index}.rateText`, rateResults[index]),
      rateUnit,
      containerSize,
      registrationNumber:
        collectValue(
          `lines.${index}.registrationNumber`,
          parseTextInput(registrationNumber, MAX_NAME_LENGTH),
        ) ?? '',
    }),
  );

  const { segments } = values;
  return {
    errors: { ...findTimeErrors(segments, savedContent.segments), ...errors },
    content: { details, segments, lines },
  };
}
