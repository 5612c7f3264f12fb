import { MAX_CONTAINER_SIZE, MAX_NAME_LENGTH } from '../../config/limits';
import { roundResidue } from '../../utils/decimal';
import type { FormatOptions } from '../../utils/FormatOptions';
import { createErrorCollector, type FormErrors } from '../../utils/formErrors';
import type { ParseResult } from '../../utils/parseDecimalInput';
import { createFixedQuantity, formatQuantity, VOLUME } from '../../utils/quantities';
import { parseQuantityInput } from '../../utils/quantityInput';
import { parseTextInput } from '../../utils/text';
import type { JobInput } from './calculateSheet';
import { parseRateInputs } from './rateInput';
import { isUnitCompatible } from './rates';
import type { DraftLine, SheetFormValues, SheetLineInput } from './sheetFormValues';
import { REQUIRED_QUANTITY_NAMES, SHEET_RANGES, type SheetQuantityName } from './sheetRanges';
import type { SheetLine, SheetPlan } from './sheetSchema';

export interface ParsedSheetForm {
  /** For the fields that hold an invalid value. */
  errors: FormErrors;
  /** For the required fields that are empty. */
  requiredErrors: FormErrors;
  /** Present once the field and tank values are valid, so results show before every rate is typed. */
  jobInput: Required<JobInput> | null;
  lines: DraftLine[];
  /** Present once the whole form is valid. */
  plan: SheetPlan | null;
}

function parseContainerSize(
  { product, containerSizeText, containerUnit }: SheetLineInput,
  options: FormatOptions,
): ParseResult<string> {
  if (!isUnitCompatible(containerUnit, product)) {
    return {
      kind: 'invalid',
      message: `Choose a container unit for a ${product.physicalForm} product.`,
    };
  }
  const range = {
    label: 'Container size',
    quantity: createFixedQuantity(containerUnit),
    min: 0.01,
    max: MAX_CONTAINER_SIZE,
  };
  return parseQuantityInput({ text: containerSizeText, storedValue: null }, range, options);
}

function parseResidualVolume(
  values: SheetFormValues,
  tankSizeGal: string | null,
  options: FormatOptions,
): ParseResult<string> {
  const result = parseQuantityInput(
    values.residualVolumeGal,
    SHEET_RANGES.residualVolumeGal,
    options,
  );
  if (result.kind === 'empty') return { kind: 'valid', value: '0' };
  if (
    result.kind === 'valid' &&
    tankSizeGal !== null &&
    roundResidue(result.value).gt(roundResidue(tankSizeGal))
  ) {
    return {
      kind: 'invalid',
      message: `Leftover can’t be more than the ${formatQuantity(tankSizeGal, VOLUME, options)} tank.`,
    };
  }
  return result;
}

export function hasRate<Line extends DraftLine>(line: Line): line is Line & SheetLine {
  return line.rate !== null;
}

/** Holds every rule for a sheet's values. Imported sheets pass through it too. */
export function parseSheetForm(values: SheetFormValues, options: FormatOptions): ParsedSheetForm {
  const { errors, collectValue } = createErrorCollector();
  const collectQuantity = (name: SheetQuantityName): string | null =>
    collectValue(name, parseQuantityInput(values[name], SHEET_RANGES[name], options));

  const name = collectValue('name', parseTextInput(values.name, MAX_NAME_LENGTH)) ?? '';
  const fieldName =
    collectValue('fieldName', parseTextInput(values.fieldName, MAX_NAME_LENGTH)) ?? '';
  const fieldSizeAc = collectQuantity('fieldSizeAc');
  const sprayVolumeGpa = collectQuantity('sprayVolumeGpa');
  const tankSizeGal = collectQuantity('tankSizeGal');
  const residualVolumeGal = collectValue(
    'residualVolumeGal',
    parseResidualVolume(values, tankSizeGal, options),
  );

  const rateResults = parseRateInputs(values.lines, sprayVolumeGpa, options);
  const lines = values.lines.map((line, index) => {
    const size = collectValue(
      `lines.${index}.containerSizeText`,
      parseContainerSize(line, options),
    );
    return {
      product: line.product,
      rate: collectValue(`lines.${index}.rateText`, rateResults[index]),
      rateUnit: line.rateUnit,
      containerSize: size === null ? null : { value: size, unit: line.containerUnit },
    };
  });

  const requiredErrors: FormErrors = {};
  const quantities = { fieldSizeAc, sprayVolumeGpa, tankSizeGal };
  for (const path of REQUIRED_QUANTITY_NAMES) {
    if (!quantities[path] && !errors[path]) {
      requiredErrors[path] = `Enter the ${SHEET_RANGES[path].label.toLowerCase()}.`;
    }
  }
  if (lines.length === 0) requiredErrors.lines = 'Add at least one product.';
  lines.forEach(({ product, rate }, index) => {
    const path = `lines.${index}.rateText`;
    if (!rate && !errors[path]) requiredErrors[path] = `Enter the rate for ${product.name}.`;
  });

  const jobInput =
    fieldSizeAc && sprayVolumeGpa && tankSizeGal && residualVolumeGal
      ? {
          fieldSizeAc,
          sprayVolumeGpa,
          tankSizeGal,
          residualVolumeGal,
          shouldEqualizeLoads: values.shouldEqualizeLoads,
        }
      : null;
  const isValid = Object.keys({ ...errors, ...requiredErrors }).length === 0;
  const plan =
    jobInput && isValid ? { name, fieldName, ...jobInput, lines: lines.filter(hasRate) } : null;
  return { errors, requiredErrors, jobInput, lines, plan };
}
