import { z } from 'zod';

import { MAX_INGREDIENT_COUNT } from '../../config/limits';
import type { RateUnit } from '../../config/rateUnits';
import { nameSchema } from '../../utils/textSchemas';
import { createLaterTimestamp, createTimestamp, timestampSchema } from '../../utils/timestamps';
import type { Services } from '../createServices';
import { refreshMix, removeProduct } from '../mix/mixProducts';
import type { WriteResult } from '../storage/createRecordStorage';
import type { RecordFormat } from '../storage/recordFormat';
import { runWrites } from '../storage/runWrites';
import type { Ingredient } from './ingredients';
import {
  CATEGORIES,
  FORMULATIONS,
  getDefaultRegistrationNumber,
  productSchema,
  type Category,
  type Formulation,
  type PhysicalForm,
  type Product,
} from './productSchema';

export const customProductFormSchema = z.object({
  name: nameSchema.min(1, 'Enter the name on the label.'),
  manufacturer: nameSchema,
  category: z.enum(CATEGORIES, 'Choose a category.'),
  subcategory: z.string().nullable(),
  formulation: z.enum(FORMULATIONS, 'Choose the formulation on the label.'),
  /** Read only for the formulations that `isPhysicalFormAmbiguous`. */
  physicalForm: productSchema.shape.physicalForm,
  activeIngredients: z
    .array(nameSchema)
    .max(MAX_INGREDIENT_COUNT, `Use at most ${MAX_INGREDIENT_COUNT} ingredients.`),
  registrationNumber: nameSchema,
  signalWord: productSchema.shape.signalWord,
  isRestrictedUse: z.boolean(),
});

export type CustomProductFormValues = z.infer<typeof customProductFormSchema>;

/** Without `product`, the category and the formulation are undefined until the user chooses. */
export function createCustomProductFormValues(
  product: Product | undefined,
  name = '',
): Partial<CustomProductFormValues> {
  return {
    name: product?.name ?? name,
    manufacturer: product?.manufacturer ?? '',
    category: product?.category,
    subcategory: product?.subcategory ?? null,
    formulation: product?.formulation,
    physicalForm: product?.physicalForm ?? 'liquid',
    activeIngredients: product?.activeIngredients ?? [],
    registrationNumber: product ? getDefaultRegistrationNumber(product) : '',
    signalWord: product?.signalWord ?? null,
    isRestrictedUse: product?.isRestrictedUse ?? false,
  };
}

const CUSTOM_ID_PREFIX = 'custom-';

export const customProductSchema = productSchema.extend({
  ...customProductFormSchema.pick({ name: true, manufacturer: true, activeIngredients: true })
    .shape,
  id: nameSchema.startsWith(CUSTOM_ID_PREFIX),
  formulationSource: z.literal('user'),
  updatedAt: timestampSchema,
});

export type CustomProduct = z.infer<typeof customProductSchema>;

export const CUSTOM_PRODUCT_FORMAT: RecordFormat<CustomProduct> = {
  name: 'customProduct',
  version: 1,
  schema: customProductSchema,
};

export function isCustomProduct(product: Product): boolean {
  return product.formulationSource === 'user';
}

export function generateCustomProductId({ device }: Services): string {
  return CUSTOM_ID_PREFIX + device.generateId();
}

const DRY_FORMULATIONS: readonly Formulation[] = ['WS', 'WP', 'WG', 'DF', 'SP', 'SG'];

/** Adjuvants are sold both dry and liquid under one formulation code. */
export function isPhysicalFormAmbiguous(formulation: Formulation | undefined): boolean {
  return formulation === 'ADJ' || formulation === 'CA';
}

function getPhysicalForm({ formulation, physicalForm }: CustomProductFormValues): PhysicalForm {
  if (isPhysicalFormAmbiguous(formulation)) return physicalForm;
  return DRY_FORMULATIONS.includes(formulation) ? 'dry' : 'liquid';
}

function getDefaultRateUnit(category: Category, physicalForm: PhysicalForm): RateUnit {
  const isDry = physicalForm === 'dry';
  if (category === 'adjuvant') return isDry ? 'lb_100gal' : 'pct_vv';
  if (category === 'foliar_nutrition') return isDry ? 'lb_ac' : 'qt_ac';
  return isDry ? 'oz_ac' : 'fl_oz_ac';
}

export interface CustomProductContext {
  id: string;
  catalogIngredients: readonly Ingredient[];
  /** The product being edited or copied. */
  baseProduct?: Product;
}

/** The union of the values of `names` and of `baseProduct`, less those of its removed ingredients. */
function deriveAttribute(
  attribute: 'moaGroups' | 'tags',
  names: readonly string[],
  { catalogIngredients, baseProduct }: CustomProductContext,
): string[] {
  const listValues = (ingredientNames: readonly string[]): string[] =>
    catalogIngredients
      .filter(({ name }) => ingredientNames.includes(name))
      .flatMap((ingredient) => ingredient[attribute]);

  const baseNames = baseProduct?.activeIngredients ?? [];
  const removedNames = baseNames.filter((name) => !names.includes(name));
  const isEveryIngredientReplaced =
    baseNames.length > 0 && removedNames.length === baseNames.length;
  const baseValues = isEveryIngredientReplaced ? [] : (baseProduct?.[attribute] ?? []);
  const removedValues = listValues(removedNames);
  return [
    ...new Set([
      ...baseValues.filter((value) => !removedValues.includes(value)),
      ...listValues(names),
    ]),
  ];
}

export function buildCustomProduct(
  values: CustomProductFormValues,
  context: CustomProductContext,
): CustomProduct {
  const { registrationNumber, ...fields } = values;
  const { baseProduct } = context;
  const physicalForm = getPhysicalForm(values);
  const ingredientList = values.activeIngredients.join('; ');
  const hasSameIngredients = baseProduct?.activeIngredients.join('; ') === ingredientList;
  const hasSameDefaultRank =
    baseProduct?.formulation === values.formulation &&
    baseProduct.subcategory === values.subcategory;
  return {
    ...fields,
    id: context.id,
    formulationSource: 'user',
    physicalForm,
    ingredientStatement: hasSameIngredients ? baseProduct.ingredientStatement : ingredientList,
    moaGroups: deriveAttribute('moaGroups', values.activeIngredients, context),
    tags: deriveAttribute('tags', values.activeIngredients, context),
    registrationNumbers: registrationNumber === '' ? [] : [registrationNumber],
    isRestrictedUse: values.isRestrictedUse || null,
    aliases: [],
    mixRank: hasSameDefaultRank ? baseProduct.mixRank : null,
    defaultRateUnit: getDefaultRateUnit(values.category, physicalForm),
    catalogVersion: 0,
    originalProductId:
      baseProduct &&
      (isCustomProduct(baseProduct) ? baseProduct.originalProductId : baseProduct.id),
    updatedAt: createTimestamp(),
  };
}

/** Updates the current mix too. Sheets and logs keep their copies. */
export function saveCustomProduct(
  services: Services,
  product: CustomProduct,
): Promise<WriteResult> {
  const savedProduct = services.customProducts.state.getState().records.get(product.id);
  const updatedAt = savedProduct ? createLaterTimestamp(savedProduct.updatedAt) : product.updatedAt;
  return runWrites([
    () => services.customProducts.saveRecord({ ...product, updatedAt }),
    () => services.mix.updateValue((products) => refreshMix(products, [product])),
  ]);
}

export function deleteCustomProduct(services: Services, productId: string): Promise<WriteResult> {
  return runWrites([
    () => services.mix.updateValue((products) => removeProduct(products, productId)),
    () => services.favorites.removeRecord(productId),
    () => services.customProducts.removeRecord(productId),
  ]);
}
