import { z } from 'zod';

import { MAX_ADDRESS_LENGTH, MAX_MIX_PRODUCT_COUNT, MAX_NOTES_LENGTH } from '../../config/limits';
import { decimalStringSchema } from '../../utils/decimal';
import { createTextSchema, nameSchema } from '../../utils/textSchemas';
import { timestampSchema } from '../../utils/timestamps';
import { loadProgressSchema, loadTotalSchema } from '../loads/loadProgressSchema';
import { profileSchema } from '../settings/profileSchema';
import { sheetLineSchema, sheetPlanSchema } from '../sheets/sheetSchema';
import type { RecordFormat } from '../storage/recordFormat';
import { weatherSnapshotSchema } from '../weather/weatherSchema';

const segmentSchema = z.object({ start: timestampSchema, end: timestampSchema.nullable() });

const locationFixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().nullable(),
  isApproximate: z.boolean(),
});

/** An empty string or null means unknown, never zero. */
const detailsSchema = profileSchema.extend({
  fieldName: nameSchema,
  customerName: nameSchema,
  customerAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  crop: nameSchema,
  targetPest: nameSchema,
  areaTreatedAc: decimalStringSchema.nullable(),
  sprayVolumeGpa: decimalStringSchema.nullable(),
  reentryIntervalHours: decimalStringSchema.nullable(),
  preharvestIntervalDays: decimalStringSchema.nullable(),
});

const logLineSchema = sheetLineSchema.extend({
  rate: decimalStringSchema.nullable(),
  registrationNumber: nameSchema,
});

/** The values are display text, so that they read the same after any later change. */
const correctionSchema = z.object({
  correctedAt: timestampSchema,
  label: z.string(),
  previousValue: z.string(),
  newValue: z.string().nullable(),
});

export const logSchema = z.object({
  id: z.uuid(),
  status: z.enum(['draft', 'running', 'paused', 'finished']),
  /** May refer to a deleted sheet. */
  mixSheetId: z.uuid().nullable(),
  /** The sheet as it was at Start; its lines are in `lines`. */
  sheetCopy: sheetPlanSchema.omit({ lines: true }).nullable(),
  lines: z.array(logLineSchema).max(MAX_MIX_PRODUCT_COUNT),
  details: detailsSchema,
  segments: z.array(segmentSchema),
  timeZone: nameSchema,
  locationFix: locationFixSchema.nullable(),
  weatherSnapshots: z.array(weatherSnapshotSchema),
  notes: z.string().max(MAX_NOTES_LENGTH),
  /** Present only while the log is active; Finish reduces it to `mixedLoads`. */
  loadProgress: loadProgressSchema.nullable(),
  mixedLoads: loadTotalSchema.nullable(),
  corrections: z.array(correctionSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type Log = z.infer<typeof logSchema>;
export type LogDetails = Log['details'];
export type LogLine = z.infer<typeof logLineSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type LocationFix = z.infer<typeof locationFixSchema>;
export type Correction = z.infer<typeof correctionSchema>;

export const LOG_FORMAT: RecordFormat<Log> = { name: 'log', version: 1, schema: logSchema };

/** The id of the log that was started last, so that launch reads one log and not the history. */
export const LAST_STARTED_LOG_FORMAT: RecordFormat<string | null> = {
  name: 'lastStartedLogId',
  version: 1,
  schema: z.uuid().nullable(),
};

export function isActiveLog({ status }: Log): boolean {
  return status === 'running' || status === 'paused';
}
