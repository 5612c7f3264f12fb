import type { RateUnit } from '../../src/config/rateUnits';
import type { Product } from '../../src/services/catalog/productSchema';
import { parseSheetForm } from '../../src/services/sheets/parseSheetForm';
import { createSheetLineInput } from '../../src/services/sheets/sheetFormValues';
import type { Sheet, SheetLine, SheetPlan } from '../../src/services/sheets/sheetSchema';
import { US_OPTIONS } from './formatOptions';
import { createId } from './ids';
import { createProduct } from './products';

/** The product is dry if `rateUnit` measures mass. */
export function createLine(
  rate = '32',
  rateUnit: RateUnit = 'fl_oz_ac',
  productOverrides: Partial<Product> = {},
): SheetLine {
  const physicalForm = /^(oz|lb|g|kg)_/.test(rateUnit) ? 'dry' : 'liquid';
  const product = createProduct({ physicalForm, ...productOverrides });
  return { product, rate, rateUnit, containerSize: null };
}

/** By default, 100 ac at 15 gal/ac in five 300 gal loads, each with 640 fl oz of one product. */
export function createPlan(overrides: Partial<SheetPlan> = {}): SheetPlan {
  return {
    name: 'Soybean post',
    fieldName: 'North 100',
    fieldSizeAc: '100',
    sprayVolumeGpa: '15',
    tankSizeGal: '300',
    residualVolumeGal: '0',
    shouldEqualizeLoads: false,
    lines: [createLine()],
    ...overrides,
  };
}

export function createSheet(overrides: Partial<Sheet> = {}): Sheet {
  const createdAt = '2026-06-09T08:00:00.000+00:00';
  return { ...createPlan(), id: createId(1), createdAt, updatedAt: createdAt, ...overrides };
}

/** Parses the editor's form after each value was typed in the units of `options`. */
export function parseTypedSheet(
  {
    name = '',
    fieldSize = '100',
    sprayVolume = '15',
    tankSize = '300',
    residualVolume = '',
    shouldEqualizeLoads = false,
    rates = [['32', 'fl_oz_ac']] as [rateText: string, rateUnit: RateUnit][],
    containerSizeText = '',
  },
  options = US_OPTIONS,
) {
  const createInput = (text: string) => ({ text, storedValue: null });
  const lines = rates.map(([rateText, rateUnit], index) => ({
    ...createSheetLineInput(createLine('1', rateUnit, { name: `Product ${index + 1}` }), options),
    rateText,
    containerSizeText,
  }));
  const values = {
    name,
    fieldName: '',
    fieldSizeAc: createInput(fieldSize),
    sprayVolumeGpa: createInput(sprayVolume),
    tankSizeGal: createInput(tankSize),
    residualVolumeGal: createInput(residualVolume),
    shouldEqualizeLoads,
    lines,
  };
  return parseSheetForm(values, options);
}
