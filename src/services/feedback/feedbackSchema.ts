import { z } from 'zod';

import {
  MAX_FEEDBACK_LENGTH,
  MAX_MIX_PRODUCT_COUNT,
  MIN_FEEDBACK_LENGTH,
} from '../../config/limits';
import { createTextSchema } from '../../utils/textSchemas';
import { timestampSchema } from '../../utils/timestamps';
import { productReferenceSchema } from '../catalog/resolveProducts';
import type { RecordFormat } from '../storage/recordFormat';

export const feedbackFormSchema = z.object({
  products: z
    .array(productReferenceSchema)
    .min(1, 'Choose at least one product.')
    .max(MAX_MIX_PRODUCT_COUNT),
  // The server counts code points, so five emoji are not ten characters.
  text: createTextSchema(MAX_FEEDBACK_LENGTH).refine(
    (text) => Array.from(text).length >= MIN_FEEDBACK_LENGTH,
    `Describe the problem in at least ${MIN_FEEDBACK_LENGTH} characters.`,
  ),
});

export const feedbackReportSchema = feedbackFormSchema.extend({
  id: z.uuid(),
  status: z.enum(['queued', 'sent', 'rejected']),
  createdAt: timestampSchema,
});

export type FeedbackFormValues = z.infer<typeof feedbackFormSchema>;
export type FeedbackReport = z.infer<typeof feedbackReportSchema>;

export const FEEDBACK_REPORT_FORMAT: RecordFormat<FeedbackReport> = {
  name: 'feedbackReport',
  version: 1,
  schema: feedbackReportSchema,
};

/** The ids of the reports that may still be queued, so that launch need not list all reports. */
export const FEEDBACK_QUEUE_FORMAT: RecordFormat<string[]> = {
  name: 'feedbackQueue',
  version: 1,
  schema: z.array(z.uuid()),
};
