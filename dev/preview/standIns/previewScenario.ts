import { z } from 'zod';

/** URL query parameters that select outcomes other than success, as in `/?location=denied`. */
const previewScenarioSchema = z
  .object({
    billing: z.enum(['owned', 'pending', 'cancelled', 'failed', 'unavailable']),
    files: z.enum(['failed']),
    location: z.enum([
      'denied',
      'services_off',
      'timed_out',
      'low_accuracy',
      'approximate',
      'pending',
    ]),
    notifications: z.enum(['denied']),
    storage: z.enum(['full']),
  })
  .partial();

export type PreviewScenario = z.infer<typeof previewScenarioSchema>;

export function parsePreviewScenario(queryString: string): PreviewScenario {
  const parameters = Object.fromEntries(new URLSearchParams(queryString));
  const result = previewScenarioSchema.safeParse(parameters);
  if (!result.success) {
    throw new Error(`Invalid preview query "${queryString}":\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
