/** Rates here are inputs for screenshots, tests and benchmarks, not recommendations. */
import type { RateUnit } from '../../src/config/rateUnits';
import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import type { Product } from '../../src/services/catalog/productSchema';
import { sortProductsByMixRank } from '../../src/services/mix/sortProductsByMixRank';
import type { SheetLine, SheetPlan } from '../../src/services/sheets/sheetSchema';

export function getCatalogProduct(name: string): Product {
  const product = loadBundledCatalog().products.find((candidate) => candidate.name === name);
  if (!product) throw new Error(`The bundled catalog has no product with name "${name}"`);
  return product;
}

export function createSampleLine(productName: string, rate: string, rateUnit: RateUnit): SheetLine {
  return { product: getCatalogProduct(productName), rate, rateUnit, containerSize: null };
}

const SPRAYER = {
  sprayVolumeGpa: '15',
  tankSizeGal: '1200',
  residualVolumeGal: '0',
  shouldEqualizeLoads: false,
};

export const SOYBEAN_PLAN: SheetPlan = {
  ...SPRAYER,
  name: 'Soybean post',
  fieldName: 'North 190',
  fieldSizeAc: '190',
  lines: [
    createSampleLine('N-Pak AMS Liquid', '2.5', 'pct_vv'),
    createSampleLine('Zidua SC', '2.5', 'fl_oz_ac'),
    {
      ...createSampleLine('Select Max', '12', 'fl_oz_ac'),
      containerSize: { value: '2.5', unit: 'gal' },
    },
    createSampleLine('Enlist One', '2', 'pt_ac'),
    createSampleLine('Induce', '0.25', 'pct_vv'),
  ],
};

export const CORN_PLAN: SheetPlan = {
  ...SPRAYER,
  name: 'Corn post',
  fieldName: 'Home Quarter',
  fieldSizeAc: '152',
  lines: [
    createSampleLine('Ammonium Sulfate (AMS), Dry', '8.5', 'lb_100gal'),
    createSampleLine('AAtrex 4L', '1', 'qt_ac'),
    createSampleLine('Callisto', '3', 'fl_oz_ac'),
    createSampleLine('Roundup PowerMAX 3', '30', 'fl_oz_ac'),
  ],
};

/** The most demanding layout: 19 products with the catalog's longest names, and every load option. */
export const LARGEST_PLAN: SheetPlan = {
  name: 'Longest names',
  fieldName: 'East half of the southwest quarter',
  fieldSizeAc: '6400',
  sprayVolumeGpa: '20',
  tankSizeGal: '1200',
  residualVolumeGal: '150',
  shouldEqualizeLoads: false,
  lines: sortProductsByMixRank(
    [...loadBundledCatalog().products]
      .sort((first, second) => second.name.length - first.name.length)
      .slice(0, 19),
  ).map((product) => ({
    product,
    rate: '1.25',
    rateUnit: product.defaultRateUnit,
    containerSize: { value: '2.5', unit: product.physicalForm === 'dry' ? 'lb' : 'gal' },
  })),
};
