import type { Formulation, Product } from '../catalog/productSchema';

/** In mixing order. A step's rank is its index plus 1. */
const MIXING_STEPS = [
  'compatibility_agent',
  'water_conditioner',
  'soluble_bag',
  'dry',
  'suspension',
  'emulsion',
  'solution',
  'adjuvant',
] as const;

export type MixingStep = (typeof MIXING_STEPS)[number];

type MixRankFields = Pick<Product, 'formulation' | 'subcategory' | 'mixRank'>;

const STEP_BY_FORMULATION: Record<Formulation, MixingStep> = {
  CA: 'compatibility_agent',
  WS: 'soluble_bag',
  WP: 'dry',
  WG: 'dry',
  DF: 'dry',
  SP: 'dry',
  SG: 'dry',
  SC: 'suspension',
  CS: 'suspension',
  SE: 'suspension',
  ZC: 'suspension',
  EC: 'emulsion',
  EW: 'emulsion',
  OIL: 'emulsion',
  OD: 'emulsion',
  ME: 'emulsion',
  DC: 'emulsion',
  SL: 'solution',
  ADJ: 'adjuvant',
};

function getDefaultMixingStep({ formulation, subcategory }: MixRankFields): MixingStep {
  if (formulation === 'CA' || subcategory === 'compatibility_agent') return 'compatibility_agent';
  if (subcategory === 'water_conditioner' || subcategory === 'acidifier') {
    return 'water_conditioner';
  }
  return STEP_BY_FORMULATION[formulation];
}

/** The step that `product.mixRank` names, or else the one that its kind and formulation imply. */
export function getMixingStep(product: MixRankFields): MixingStep {
  const overrideStep = product.mixRank === null ? undefined : MIXING_STEPS[product.mixRank - 1];
  return overrideStep ?? getDefaultMixingStep(product);
}

/** From 1 (first into the tank) to 8. */
export function getMixRank(product: MixRankFields): number {
  return MIXING_STEPS.indexOf(getMixingStep(product)) + 1;
}
