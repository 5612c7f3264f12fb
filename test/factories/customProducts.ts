import {
  buildCustomProduct,
  type CustomProductFormValues,
} from '../../src/services/catalog/customProducts';
import { listIngredients } from '../../src/services/catalog/ingredients';
import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import type { Product } from '../../src/services/catalog/productSchema';

const catalogIngredients = listIngredients(loadBundledCatalog().products);

/** Builds the product as the form does. `baseProduct` is the product being copied or edited. */
export function createCustomProduct(
  overrides: Partial<CustomProductFormValues> = {},
  baseProduct?: Product,
) {
  const values: CustomProductFormValues = {
    name: 'Co-op Gly 5.4',
    manufacturer: '',
    category: 'herbicide',
    subcategory: null,
    formulation: 'SL',
    physicalForm: 'liquid',
    activeIngredients: baseProduct?.activeIngredients ?? ['glyphosate'],
    registrationNumber: '',
    signalWord: null,
    isRestrictedUse: false,
    ...overrides,
  };
  return buildCustomProduct(values, { id: 'custom-1', catalogIngredients, baseProduct });
}
