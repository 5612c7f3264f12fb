import { z } from 'zod';

import { precautionSchema } from './precautionSchema';
import { productSchema } from './productSchema';

export const catalogProductSchema = productSchema.extend({
  formulationSource: productSchema.shape.formulationSource.exclude(['user']),
});

export const catalogSchema = z.object({
  /** Unix time in seconds of the last change, so bundled and downloaded copies are comparable. */
  catalogVersion: z.int().positive(),
  products: z.array(catalogProductSchema).min(1),
  precautions: z.array(precautionSchema),
});

export type Catalog = z.infer<typeof catalogSchema>;
