import { ExactDecimal, roundResidue, type Decimal, type DecimalValue } from './decimal';
import { formatNumber } from './formatNumber';
import type { FormatOptions } from './FormatOptions';

export const HECTARES_PER_ACRE = new ExactDecimal('0.404686');
export const LITERS_PER_GALLON = new ExactDecimal('3.78541');

/** A physical quantity that is stored in US units: metric = US × `factor` + `offset`. */
export interface Quantity {
  units: Record<FormatOptions['unitSystem'], string>;
  factor: DecimalValue;
  offset?: DecimalValue;
  displayDecimalPlaces?: number;
  /** Replaces a plural unit after the value 1. */
  singularUnit?: string;
}

export const AREA: Quantity = {
  units: { us: 'ac', metric: 'ha' },
  factor: HECTARES_PER_ACRE,
};

export const VOLUME: Quantity = {
  units: { us: 'gal', metric: 'L' },
  factor: LITERS_PER_GALLON,
};

export const VOLUME_PER_AREA: Quantity = {
  units: { us: 'gal/ac', metric: 'L/ha' },
  factor: LITERS_PER_GALLON.div(HECTARES_PER_ACRE),
};

export const SPEED: Quantity = {
  units: { us: 'mph', metric: 'km/h' },
  factor: '1.609344',
  displayDecimalPlaces: 1,
};

export const DISTANCE: Quantity = {
  units: { us: 'ft', metric: 'm' },
  factor: '0.3048',
  displayDecimalPlaces: 0,
};

export const TEMPERATURE: Quantity = {
  units: { us: '°F', metric: '°C' },
  factor: ExactDecimal.div(5, 9),
  offset: ExactDecimal.div(5, 9).times(-32),
  displayDecimalPlaces: 1,
};

/** A quantity whose unit is the same in both systems. */
export function createFixedQuantity(unit: string, singularUnit?: string): Quantity {
  return { units: { us: unit, metric: unit }, factor: 1, singularUnit };
}

export function convertToDisplayUnit(
  usValue: DecimalValue,
  { factor, offset = 0 }: Quantity,
  options: FormatOptions,
): Decimal {
  return roundResidue(
    options.unitSystem === 'us' ? usValue : ExactDecimal.mul(usValue, factor).plus(offset),
  );
}

export function convertToUsUnit(
  displayValue: Decimal,
  { factor, offset = 0 }: Quantity,
  options: FormatOptions,
): Decimal {
  return options.unitSystem === 'us' ? displayValue : displayValue.minus(offset).div(factor);
}

/** "190 ac" or "76.89 ha". */
export function formatQuantity(
  usValue: DecimalValue,
  quantity: Quantity,
  options: FormatOptions,
  maxDecimalPlaces = quantity.displayDecimalPlaces,
): string {
  const value = convertToDisplayUnit(usValue, quantity, options);
  const unit = (value.eq(1) && quantity.singularUnit) || quantity.units[options.unitSystem];
  return `${formatNumber(value, options, maxDecimalPlaces)} ${unit}`;
}
