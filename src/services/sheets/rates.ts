import { RATE_UNITS, type RateUnit } from '../../config/rateUnits';
import {
  convertAmount,
  getPreferredFamily,
  getUnitFamily,
  type Amount,
  type AmountUnit,
} from '../../utils/amounts';
import { ExactDecimal, type Decimal, type DecimalValue } from '../../utils/decimal';
import { formatNumber } from '../../utils/formatNumber';
import type { FormatOptions } from '../../utils/FormatOptions';
import { HECTARES_PER_ACRE, LITERS_PER_GALLON } from '../../utils/quantities';
import type { Product } from '../catalog/productSchema';

export interface Rate {
  rate: string;
  rateUnit: RateUnit;
}

/** An area and the volume of spray that covers it. */
export interface Coverage {
  areaAc: DecimalValue;
  volumeGal: DecimalValue;
}

/** A rate's denominator: one acre or gallon of `measure` is `factor` denominators. */
interface RateBasis {
  label: string;
  measure: keyof Coverage;
  factor: DecimalValue;
}

const PER_ACRE: RateBasis = { label: 'ac', measure: 'areaAc', factor: 1 };
const PER_HECTARE: RateBasis = { label: 'ha', measure: 'areaAc', factor: HECTARES_PER_ACRE };
const PER_100_GALLONS: RateBasis = { label: '100 gal', measure: 'volumeGal', factor: '0.01' };
const PER_100_LITERS: RateBasis = {
  label: '100 L',
  measure: 'volumeGal',
  factor: LITERS_PER_GALLON.div(100),
};

interface RateDefinition {
  amountUnit: AmountUnit;
  basis: RateBasis;
  /** For a metric unit, the US unit in which the rate limit applies. */
  usUnit?: RateUnit;
}

export const RATE_DEFINITIONS: Record<RateUnit, RateDefinition> = {
  fl_oz_ac: { amountUnit: 'fl oz', basis: PER_ACRE },
  pt_ac: { amountUnit: 'pt', basis: PER_ACRE },
  qt_ac: { amountUnit: 'qt', basis: PER_ACRE },
  gal_ac: { amountUnit: 'gal', basis: PER_ACRE },
  oz_ac: { amountUnit: 'oz', basis: PER_ACRE },
  lb_ac: { amountUnit: 'lb', basis: PER_ACRE },
  fl_oz_100gal: { amountUnit: 'fl oz', basis: PER_100_GALLONS },
  pt_100gal: { amountUnit: 'pt', basis: PER_100_GALLONS },
  qt_100gal: { amountUnit: 'qt', basis: PER_100_GALLONS },
  gal_100gal: { amountUnit: 'gal', basis: PER_100_GALLONS },
  oz_100gal: { amountUnit: 'oz', basis: PER_100_GALLONS },
  lb_100gal: { amountUnit: 'lb', basis: PER_100_GALLONS },
  ml_ha: { amountUnit: 'mL', basis: PER_HECTARE, usUnit: 'fl_oz_ac' },
  l_ha: { amountUnit: 'L', basis: PER_HECTARE, usUnit: 'qt_ac' },
  g_ha: { amountUnit: 'g', basis: PER_HECTARE, usUnit: 'oz_ac' },
  kg_ha: { amountUnit: 'kg', basis: PER_HECTARE, usUnit: 'lb_ac' },
  ml_100l: { amountUnit: 'mL', basis: PER_100_LITERS, usUnit: 'fl_oz_100gal' },
  l_100l: { amountUnit: 'L', basis: PER_100_LITERS, usUnit: 'qt_100gal' },
  g_100l: { amountUnit: 'g', basis: PER_100_LITERS, usUnit: 'oz_100gal' },
  kg_100l: { amountUnit: 'kg', basis: PER_100_LITERS, usUnit: 'lb_100gal' },
  pct_vv: { amountUnit: 'gal', basis: PER_100_GALLONS },
};

export function calculateAmount({ rate, rateUnit }: Rate, coverage: Coverage): Amount {
  const { amountUnit, basis } = RATE_DEFINITIONS[rateUnit];
  return {
    value: ExactDecimal.mul(rate, coverage[basis.measure]).times(basis.factor),
    unit: amountUnit,
  };
}

/** Dry amounts count as 0: mass never converts to volume. */
export function sumLiquidVolumeGal(amounts: readonly Amount[]): Decimal {
  const liquidAmounts = amounts.filter(({ unit }) => getUnitFamily(unit).dimension === 'volume');
  return ExactDecimal.sum(0, ...liquidAmounts.map((amount) => convertAmount(amount, 'gal')));
}

/** True if `unit` measures mass for a dry product, or volume for a liquid one. */
export function isUnitCompatible(unit: AmountUnit, { physicalForm }: Product): boolean {
  return (getUnitFamily(unit).dimension === 'mass') === (physicalForm === 'dry');
}

export function listRateUnits(product: Product, { unitSystem }: FormatOptions): RateUnit[] {
  return RATE_UNITS.filter((rateUnit) => {
    const { amountUnit } = RATE_DEFINITIONS[rateUnit];
    const isInUnitSystem =
      rateUnit === 'pct_vv' || getUnitFamily(amountUnit).unitSystem === unitSystem;
    return isInUnitSystem && isUnitCompatible(amountUnit, product);
  });
}

const METRIC_DEFAULT_UNITS: Partial<Record<RateUnit, RateUnit>> = {
  fl_oz_ac: 'l_ha',
  pt_ac: 'l_ha',
  qt_ac: 'l_ha',
  gal_ac: 'l_ha',
  oz_ac: 'g_ha',
  lb_ac: 'kg_ha',
  fl_oz_100gal: 'ml_100l',
  pt_100gal: 'ml_100l',
  qt_100gal: 'l_100l',
  gal_100gal: 'l_100l',
  oz_100gal: 'g_100l',
  lb_100gal: 'kg_100l',
};

/** The product's default unit, or its counterpart in the user's unit system. */
export function getInitialRateUnit(
  { defaultRateUnit }: Product,
  { unitSystem }: FormatOptions,
): RateUnit {
  const convertedUnit =
    unitSystem === 'us'
      ? RATE_DEFINITIONS[defaultRateUnit].usUnit
      : METRIC_DEFAULT_UNITS[defaultRateUnit];
  return convertedUnit ?? defaultRateUnit;
}

/** The unit in which a rate's amounts are shown. A percentage follows the user's unit system. */
export function getDisplayUnit(rateUnit: RateUnit, options: FormatOptions): AmountUnit {
  const { amountUnit } = RATE_DEFINITIONS[rateUnit];
  return rateUnit === 'pct_vv' ? getPreferredFamily(amountUnit, options).largeUnit : amountUnit;
}

export function formatRateUnit(rateUnit: RateUnit): string {
  const { amountUnit, basis } = RATE_DEFINITIONS[rateUnit];
  return rateUnit === 'pct_vv' ? '% v/v' : `${amountUnit}/${basis.label}`;
}

/** "32 fl oz/ac" or "0.125% v/v". A rate is never rounded. */
export function formatRate({ rate, rateUnit }: Rate, options: FormatOptions): string {
  const separator = rateUnit === 'pct_vv' ? '' : ' ';
  return formatNumber(rate, options, rate.length) + separator + formatRateUnit(rateUnit);
}
