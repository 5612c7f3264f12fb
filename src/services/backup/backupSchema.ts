import { z } from 'zod';

import { timestampSchema } from '../../utils/timestamps';
import { customProductSchema } from '../catalog/customProducts';
import { RECENT_PRODUCTS_FORMAT } from '../catalog/recentProducts';
import { favoriteSchema } from '../favorites/favoriteSchema';
import { feedbackReportSchema } from '../feedback/feedbackSchema';
import { sheetProgressSchema } from '../loads/loadProgressSchema';
import { logSchema } from '../logs/logSchema';
import { MIX_FORMAT } from '../mix/mixProducts';
import { profileSchema } from '../settings/profileSchema';
import { settingsSchema } from '../settings/settingsSchema';
import { sheetSchema } from '../sheets/sheetSchema';

/** Everything that the user made. The entitlement is absent: only the app store grants it. */
export const backupSchema = z.object({
  createdAt: timestampSchema,
  unitSystem: settingsSchema.shape.unitSystem,
  profile: profileSchema,
  mix: MIX_FORMAT.schema,
  recentProducts: RECENT_PRODUCTS_FORMAT.schema,
  favorites: z.array(favoriteSchema),
  customProducts: z.array(customProductSchema),
  feedbackReports: z.array(feedbackReportSchema),
  loadProgress: z.array(sheetProgressSchema),
  sheets: z.array(sheetSchema),
  logs: z.array(logSchema),
});

export type Backup = z.infer<typeof backupSchema>;
