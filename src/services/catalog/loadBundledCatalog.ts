import type { Catalog } from './catalogSchema';

/**
 * Evaluates the bundled JSON on the first call, so launch does not pay for it. The file is
 * validated by its tests, not at run time.
 */
export function loadBundledCatalog(): Catalog {
  return require('../../../assets/catalog/catalog.json') as Catalog;
}
