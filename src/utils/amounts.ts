import { ExactDecimal, roundResidue, type Decimal, type DecimalValue } from './decimal';
import { formatNumber } from './formatNumber';
import type { FormatOptions } from './FormatOptions';
import { LITERS_PER_GALLON } from './quantities';

const VOLUME_UNITS = ['fl oz', 'pt', 'qt', 'gal', 'mL', 'L'] as const;
const MASS_UNITS = ['oz', 'lb', 'g', 'kg'] as const;
export const AMOUNT_UNITS = [...VOLUME_UNITS, ...MASS_UNITS] as const;

export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export interface Amount {
  value: DecimalValue;
  unit: AmountUnit;
}

/** The units of one dimension in one unit system. */
interface UnitFamily {
  dimension: 'volume' | 'mass';
  unitSystem: FormatOptions['unitSystem'];
  smallUnit: AmountUnit;
  largeUnit: AmountUnit;
}

const US_VOLUME: UnitFamily = {
  dimension: 'volume',
  unitSystem: 'us',
  smallUnit: 'fl oz',
  largeUnit: 'gal',
};
const US_MASS: UnitFamily = {
  dimension: 'mass',
  unitSystem: 'us',
  smallUnit: 'oz',
  largeUnit: 'lb',
};
const METRIC_VOLUME: UnitFamily = {
  dimension: 'volume',
  unitSystem: 'metric',
  smallUnit: 'mL',
  largeUnit: 'L',
};
const METRIC_MASS: UnitFamily = {
  dimension: 'mass',
  unitSystem: 'metric',
  smallUnit: 'g',
  largeUnit: 'kg',
};

const MILLILITERS_PER_GALLON = LITERS_PER_GALLON.times(1000);
const GRAMS_PER_POUND = new ExactDecimal('453.59237');

/** `size` is in milliliters or grams. */
const UNIT_DEFINITIONS: Record<AmountUnit, { family: UnitFamily; size: DecimalValue }> = {
  'fl oz': { family: US_VOLUME, size: MILLILITERS_PER_GALLON.div(128) },
  pt: { family: US_VOLUME, size: MILLILITERS_PER_GALLON.div(8) },
  qt: { family: US_VOLUME, size: MILLILITERS_PER_GALLON.div(4) },
  gal: { family: US_VOLUME, size: MILLILITERS_PER_GALLON },
  mL: { family: METRIC_VOLUME, size: 1 },
  L: { family: METRIC_VOLUME, size: 1000 },
  oz: { family: US_MASS, size: GRAMS_PER_POUND.div(16) },
  lb: { family: US_MASS, size: GRAMS_PER_POUND },
  g: { family: METRIC_MASS, size: 1 },
  kg: { family: METRIC_MASS, size: 1000 },
};

export function getUnitFamily(unit: AmountUnit): UnitFamily {
  return UNIT_DEFINITIONS[unit].family;
}

/** Returns the family with the dimension of `unit` in the user's unit system. */
export function getPreferredFamily(unit: AmountUnit, { unitSystem }: FormatOptions): UnitFamily {
  if (getUnitFamily(unit).dimension === 'mass') return unitSystem === 'us' ? US_MASS : METRIC_MASS;
  return unitSystem === 'us' ? US_VOLUME : METRIC_VOLUME;
}

export function convertAmount({ value, unit }: Amount, targetUnit: AmountUnit): Decimal {
  if (unit === targetUnit) return roundResidue(value);
  const source = UNIT_DEFINITIONS[unit];
  const target = UNIT_DEFINITIONS[targetUnit];
  if (source.family.dimension !== target.family.dimension) {
    throw new Error(
      `Cannot convert unit "${unit}" to targetUnit "${targetUnit}": dimensions differ`,
    );
  }
  return roundResidue(ExactDecimal.mul(value, source.size).div(target.size));
}

function formatInUnit(amount: Amount, unit: AmountUnit, options: FormatOptions): string {
  return `${formatNumber(convertAmount(amount, unit), options)} ${unit}`;
}

/** "960 fl oz". An amount below 1 moves to a smaller unit: 0.005 gal is "0.64 fl oz". */
export function formatAmount(amount: Amount, options: FormatOptions): string {
  const value = roundResidue(amount.value);
  if (value.isZero() || value.gte(1)) return formatInUnit(amount, amount.unit, options);

  const { dimension, smallUnit } = getUnitFamily(amount.unit);
  if (convertAmount(amount, smallUnit).gte(0.1)) return formatInUnit(amount, smallUnit, options);
  return formatInUnit(amount, dimension === 'volume' ? 'mL' : 'g', options);
}

const FLUID_OUNCES_PER_QUART = 32;

function formatRemainder(value: Decimal, unit: AmountUnit, options: FormatOptions): string {
  const isWholeQuarts =
    unit === 'fl oz' && value.gt(0) && value.mod(FLUID_OUNCES_PER_QUART).isZero();
  return isWholeQuarts
    ? formatInUnit({ value, unit }, 'qt', options)
    : formatAmount({ value, unit }, options);
}

/** The amount as it is measured out in the user's unit system: "7 gal 2 qt", "3 lb 4 oz", "7.5 L". */
export function formatCompoundAmount(amount: Amount, options: FormatOptions): string {
  const { unitSystem, smallUnit, largeUnit } = getPreferredFamily(amount.unit, options);
  const smallValue = convertAmount(amount, smallUnit);
  const smallUnitsPerLargeUnit = convertAmount({ value: 1, unit: largeUnit }, smallUnit);
  if (smallValue.isZero()) return formatAmount(amount, options);
  if (smallValue.lt(smallUnitsPerLargeUnit)) return formatRemainder(smallValue, smallUnit, options);
  if (unitSystem === 'metric') return formatInUnit(amount, largeUnit, options);

  const roundedValue = smallValue.toDecimalPlaces(1);
  const remainder = roundedValue.mod(smallUnitsPerLargeUnit);
  const largePart = `${formatNumber(roundedValue.divToInt(smallUnitsPerLargeUnit), options)} ${largeUnit}`;
  return remainder.isZero()
    ? largePart
    : `${largePart} ${formatRemainder(remainder, smallUnit, options)}`;
}
