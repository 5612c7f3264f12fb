import { z } from 'zod';

import { timestampSchema } from '../../utils/timestamps';
import type { RecordFormat } from '../storage/recordFormat';

export const settingsSchema = z.object({
  unitSystem: z.enum(['us', 'metric']),
  hasAcceptedLabelNotice: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_FORMAT: RecordFormat<Settings> = {
  name: 'settings',
  version: 1,
  schema: settingsSchema,
};

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'us',
  hasAcceptedLabelNotice: false,
  lastBackupAt: null,
};
