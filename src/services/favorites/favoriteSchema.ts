import type { z } from 'zod';

import { timestampSchema } from '../../utils/timestamps';
import { productReferenceSchema } from '../catalog/resolveProducts';
import type { RecordFormat } from '../storage/recordFormat';

/** `id` is the product's id. */
export const favoriteSchema = productReferenceSchema.extend({ addedAt: timestampSchema });

export type Favorite = z.infer<typeof favoriteSchema>;

export const FAVORITE_FORMAT: RecordFormat<Favorite> = {
  name: 'favorite',
  version: 1,
  schema: favoriteSchema,
};
