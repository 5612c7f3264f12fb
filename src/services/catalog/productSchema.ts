import { z } from 'zod';

import { RATE_UNITS } from '../../config/rateUnits';

/** In the order that breaks ties within a mixing step. */
export const CATEGORIES = [
  'herbicide',
  'fungicide',
  'insecticide',
  'adjuvant',
  'foliar_nutrition',
] as const;

// prettier-ignore
export const FORMULATIONS = [
  'CA', 'WS', 'WP', 'WG', 'DF', 'SP', 'SG', 'SC', 'CS', 'SE', 'ZC',
  'EC', 'EW', 'OIL', 'OD', 'ME', 'DC', 'SL', 'ADJ',
] as const;

export const productSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  manufacturer: z.string(),
  category: z.enum(CATEGORIES),
  subcategory: z.string().nullable(),
  formulation: z.enum(FORMULATIONS),
  /** `user` marks a custom product; the catalog holds only the other values. */
  formulationSource: z.enum(['name', 'registry', 'model', 'model_inferred', 'uncertain', 'user']),
  physicalForm: z.enum(['liquid', 'dry']),
  /** Common names without salt, ester or percentage. Precaution selectors match these. */
  activeIngredients: z.array(z.string()),
  /** The ingredients with their salts and percentages, for display. */
  ingredientStatement: z.string(),
  moaGroups: z.array(z.string()),
  tags: z.array(z.string()),
  registrationNumbers: z.array(z.string()),
  /** Null means unknown. */
  isRestrictedUse: z.boolean().nullable(),
  signalWord: z.enum(['caution', 'warning', 'danger']).nullable(),
  aliases: z.array(z.string()),
  /** The reviewer's override of the rank that the formulation implies. */
  mixRank: z.int().min(1).max(8).nullable(),
  defaultRateUnit: z.enum(RATE_UNITS),
  /** The catalog version in which the product last changed; 0 for a custom product. */
  catalogVersion: z.int().nonnegative(),
  /** On a custom copy of a catalog product, the original's id, so that its precautions still apply. */
  originalProductId: z.string().optional(),
});

export type Product = z.infer<typeof productSchema>;
export type Category = Product['category'];
export type Formulation = Product['formulation'];
export type PhysicalForm = Product['physicalForm'];

export function isPesticide({ category }: Product): boolean {
  return category !== 'adjuvant' && category !== 'foliar_nutrition';
}

/** Empty if the brand has several registrations: only the container says which one applies. */
export function getDefaultRegistrationNumber({ registrationNumbers }: Product): string {
  const [firstNumber = '', ...otherNumbers] = registrationNumbers;
  return otherNumbers.length === 0 ? firstNumber : '';
}
