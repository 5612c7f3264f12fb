import type { Product } from '../../src/services/catalog/productSchema';

export { getCatalogProduct } from '../../dev/samples/sampleSheets';

export function createProduct(overrides: Partial<Product> = {}): Product {
  const name = overrides.name ?? 'Test Product';
  return {
    id: name.toLowerCase().replace(/[^a-z0-9]+/g, '-'),
    name,
    manufacturer: 'Test Manufacturer',
    category: 'herbicide',
    subcategory: null,
    formulation: 'SL',
    formulationSource: 'name',
    physicalForm: 'liquid',
    activeIngredients: [],
    ingredientStatement: '',
    moaGroups: [],
    tags: [],
    registrationNumbers: [],
    isRestrictedUse: null,
    signalWord: null,
    aliases: [],
    mixRank: null,
    defaultRateUnit: 'fl_oz_ac',
    catalogVersion: 1,
    ...overrides,
  };
}
