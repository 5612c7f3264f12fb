import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import type { Product } from '../../src/services/catalog/productSchema';

export function getCatalogProduct(name: string): Product {
  const product = loadBundledCatalog().products.find((candidate) => candidate.name === name);
  if (!product) throw new Error(`The bundled catalog has no product with name "${name}"`);
  return product;
}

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
