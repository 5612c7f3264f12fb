import { z } from 'zod';

import { decimalStringSchema } from '../../utils/decimal';
import { timestampSchema } from '../../utils/timestamps';
import { sheetPlanSchema } from '../sheets/sheetSchema';
import type { RecordFormat } from '../storage/recordFormat';

export const loadTotalSchema = z.object({
  loadCount: z.int().nonnegative(),
  areaAc: decimalStringSchema,
});

export type LoadTotal = z.infer<typeof loadTotalSchema>;

export const loadProgressSchema = z.object({
  /** The copy that the steps come from, so that editing the sheet cannot change a completed step. */
  plan: sheetPlanSchema,
  /** The loads mixed under earlier plans. */
  priorLoads: loadTotalSchema,
  /** Those of `priorLoads` that had other products or rates than `plan`. */
  otherMixLoads: loadTotalSchema,
  /** The part of `priorLoads` that was still in the tank when `plan` was adopted. */
  carryoverVolumeGal: decimalStringSchema,
  /** The loads mixed under `plan`. */
  completedLoadCount: z.int().nonnegative(),
  /** Within the current load. */
  completedStepCount: z.int().nonnegative(),
});

export type LoadProgress = z.infer<typeof loadProgressSchema>;

/** A sheet's progress until a log takes it over. `id` is the sheet's id. */
export const sheetProgressSchema = z.object({
  id: z.uuid(),
  progress: loadProgressSchema,
  updatedAt: timestampSchema,
});

export type SheetProgress = z.infer<typeof sheetProgressSchema>;

export const SHEET_PROGRESS_FORMAT: RecordFormat<SheetProgress> = {
  name: 'loadProgress',
  version: 1,
  schema: sheetProgressSchema,
};
