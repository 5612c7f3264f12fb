import { compareStrings } from '../../utils/compareStrings';
import type { LabeledValue } from '../../utils/labeledValue';
import { capitalizeText, joinParts } from '../../utils/text';
import type { Category, Formulation, Product } from './productSchema';

export const CATEGORY_LABELS: Record<Category, string> = {
  herbicide: 'Herbicide',
  fungicide: 'Fungicide',
  insecticide: 'Insecticide',
  adjuvant: 'Adjuvant',
  foliar_nutrition: 'Foliar nutrition',
};

export const CATEGORY_PLURAL_LABELS: Record<Category, string> = {
  herbicide: 'Herbicides',
  fungicide: 'Fungicides',
  insecticide: 'Insecticides',
  adjuvant: 'Adjuvants',
  foliar_nutrition: 'Foliar nutrition',
};

export const FORMULATION_LABELS: Record<Formulation, string> = {
  CA: 'Compatibility agent',
  WS: 'Water-soluble bag',
  WP: 'Wettable powder',
  WG: 'Water-dispersible granule',
  DF: 'Dry flowable',
  SP: 'Soluble powder',
  SG: 'Soluble granule',
  SC: 'Suspension concentrate',
  CS: 'Capsule suspension',
  SE: 'Suspo-emulsion',
  ZC: 'Capsule and suspension blend',
  EC: 'Emulsifiable concentrate',
  EW: 'Emulsion in water',
  OIL: 'Spray oil',
  OD: 'Oil dispersion',
  ME: 'Microemulsion',
  DC: 'Dispersible concentrate',
  SL: 'Soluble liquid',
  ADJ: 'Adjuvant',
};

export const FORMULATION_SOURCE_LABELS: Record<Product['formulationSource'], string> = {
  name: 'The formulation comes from the product’s name.',
  registry: 'The formulation comes from the product’s EPA registration.',
  model: 'The formulation comes from an AI model’s knowledge of this product, not from its label.',
  model_inferred:
    'An AI model worked out the formulation from the ingredients, not from the label.',
  uncertain: 'The formulation is an AI model’s best guess, so check the label.',
  user: 'You entered this formulation.',
};

export const SUBCATEGORIES_BY_CATEGORY: Record<Category, readonly string[]> = {
  herbicide: ['pgr', 'defoliant'],
  fungicide: ['bactericide'],
  insecticide: ['miticide', 'igr', 'nematicide'],
  adjuvant: [
    'surfactant',
    'water_conditioner',
    'crop_oil',
    'methylated_seed_oil',
    'high_surfactant_oil',
    'drift_agent',
    'volatility_agent',
    'acidifier',
    'organosilicone',
    'spreader_sticker',
    'defoamer',
    'compatibility_agent',
  ],
  foliar_nutrition: ['nitrogen', 'npk', 'secondary_nutrient', 'micronutrient'],
};

/** Only the subcategories whose label differs from their key. */
const SUBCATEGORY_LABELS = new Map([
  ['pgr', 'Plant growth regulator'],
  ['igr', 'Insect growth regulator'],
  ['npk', 'N-P-K fertilizer'],
  ['drift_agent', 'Drift reduction agent'],
  ['volatility_agent', 'Volatility reduction agent'],
  ['high_surfactant_oil', 'High-surfactant oil'],
  ['spreader_sticker', 'Spreader-sticker'],
]);

const MOA_SCHEME_LABELS = new Map([
  ['HRAC', CATEGORY_LABELS.herbicide],
  ['FRAC', CATEGORY_LABELS.fungicide],
  ['IRAC', CATEGORY_LABELS.insecticide],
]);

export function formatSubcategory(subcategory: string): string {
  return SUBCATEGORY_LABELS.get(subcategory) ?? capitalizeText(subcategory.replace(/_/g, ' '));
}

/** Orders 3A before 11, and numeric codes before lettered ones such as M05. */
function compareMoaCodes(first: string, second: string): number {
  return parseInt(first, 10) - parseInt(second, 10) || compareStrings(first, second);
}

function formatMoaCodes(codes: readonly string[]): string {
  const noun = codes.length === 1 ? 'Group' : 'Groups';
  return `${noun} ${[...codes].sort(compareMoaCodes).join(', ')}`;
}

/** Splits values such as "HRAC 15". The label is empty for an unknown scheme. */
function groupMoaCodesBySchemeLabel(moaGroups: readonly string[]): Map<string, string[]> {
  const codesBySchemeLabel = new Map<string, string[]>();
  for (const moaGroup of moaGroups) {
    const [scheme = '', code = moaGroup] = moaGroup.split(' ');
    const schemeLabel = MOA_SCHEME_LABELS.get(scheme) ?? '';
    codesBySchemeLabel.set(schemeLabel, [...(codesBySchemeLabel.get(schemeLabel) ?? []), code]);
  }
  return codesBySchemeLabel;
}

/**
 * "Group 15" or "Groups 4, 9"; empty without groups. HRAC, FRAC and IRAC reuse numbers, so a group
 * from another category's scheme is qualified: "Group 3A · Fungicide Group 11".
 */
export function formatMoaGroups(product: Pick<Product, 'category' | 'moaGroups'>): string {
  const labels: string[] = [];
  for (const [schemeLabel, codes] of groupMoaCodesBySchemeLabel(product.moaGroups)) {
    if (schemeLabel === '' || schemeLabel === CATEGORY_LABELS[product.category]) {
      labels.unshift(formatMoaCodes(codes));
    } else {
      labels.push(`${schemeLabel} ${formatMoaCodes(codes)}`);
    }
  }
  return joinParts(labels);
}

/** "Herbicide · Group 15", or "Adjuvant · Water conditioner" for a product without groups. */
export function formatProductRole(
  product: Pick<Product, 'category' | 'subcategory' | 'moaGroups'>,
): string {
  const detail = formatMoaGroups(product) || formatSubcategory(product.subcategory ?? '');
  return joinParts([CATEGORY_LABELS[product.category], detail]);
}

/** "Fomesafen, glyphosate · Syngenta". The subcategory replaces an empty ingredient list. */
export function formatProductSummary(
  product: Pick<Product, 'activeIngredients' | 'subcategory' | 'manufacturer'>,
): string {
  const contents =
    capitalizeText(product.activeIngredients.join(', ')) ||
    formatSubcategory(product.subcategory ?? '');
  return joinParts([contents, product.manufacturer]);
}

export function describeProduct(product: Product): LabeledValue[] {
  const values = [
    {
      label: 'Category',
      value: joinParts([
        CATEGORY_LABELS[product.category],
        formatSubcategory(product.subcategory ?? ''),
      ]),
    },
    { label: 'Ingredients', value: capitalizeText(product.ingredientStatement) },
    { label: 'Mode of action', value: formatMoaGroups(product) },
    { label: 'Registration number', value: product.registrationNumbers.join(' or ') },
    { label: 'Signal word', value: capitalizeText(product.signalWord ?? '') },
    // The catalog may be out of date, so it never says that a product is not restricted.
    { label: 'Restricted use', value: product.isRestrictedUse ? 'Yes' : 'See the label' },
    {
      label: 'Also sold as',
      value: product.aliases.filter((alias) => alias !== product.name).join(', '),
    },
  ];
  return values.filter(({ value }) => value !== '');
}
