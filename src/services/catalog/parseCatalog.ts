import { z } from 'zod';

import { mapInBatches } from '../../utils/batches';
import { catalogProductSchema, catalogSchema, type Catalog } from './catalogSchema';

const shallowCatalogSchema = catalogSchema.extend({ products: z.array(z.unknown()).min(1) });

/** Validates like `catalogSchema.parse`, without blocking input. Rejects if `body` is invalid. */
export async function parseCatalog(body: unknown): Promise<Catalog> {
  const catalog = shallowCatalogSchema.parse(body);
  const products = await mapInBatches(catalog.products, (item) => catalogProductSchema.parse(item));
  return { ...catalog, products };
}
