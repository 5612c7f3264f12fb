import { z } from 'zod';

import { CATEGORIES, FORMULATIONS } from './productSchema';

/** Worst first. */
export const SEVERITIES = ['avoid', 'caution', 'info'] as const;

const valueListSchema = z.array(z.string().min(1)).min(1);

const criteriaSchema = z
  .object({
    productIds: valueListSchema,
    formulations: z.array(z.enum(FORMULATIONS)).min(1),
    categories: z.array(z.enum(CATEGORIES)).min(1),
    subcategories: valueListSchema,
    ingredients: valueListSchema,
    moaGroups: valueListSchema,
    tags: valueListSchema,
  })
  .partial();

/**
 * One side of a precaution. A product matches when it has a value from every list that is present,
 * and no value from any list under `except`.
 */
const selectorSchema = criteriaSchema.extend({ except: criteriaSchema.optional() });

export const precautionSchema = z.object({
  id: z.string().min(1),
  /** Precautions that describe one problem share this key, and so share one banner. */
  problemId: z.string().min(1),
  selectorA: selectorSchema,
  /** Null for a precaution about a single product. */
  selectorB: selectorSchema.nullable(),
  severity: z.enum(SEVERITIES),
  /** One short sentence for the banner. */
  summary: z.string().min(1),
  /** The scope, what happens and what to do. */
  message: z.string().min(1),
  source: z.string().min(1),
  sourceUrl: z.string().nullable(),
  published: z.boolean(),
});

export type Precaution = z.infer<typeof precautionSchema>;
export type Selector = Precaution['selectorA'];
export type Severity = Precaution['severity'];
