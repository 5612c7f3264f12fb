/** Runs imported records through the forms' own rules. Each function returns the first error. */
import { z } from 'zod';

import type { FormatOptions } from '../../utils/FormatOptions';
import { getFirstError } from '../../utils/formErrors';
import { nameSchema } from '../../utils/textSchemas';
import { customProductSchema, isCustomProduct } from '../catalog/customProducts';
import type { Product } from '../catalog/productSchema';
import { countAllLoads, countMixedLoads, listCurrentSteps } from '../loads/loadProgress';
import type { LoadProgress } from '../loads/loadProgressSchema';
import { getLogPlan } from '../logs/createLog';
import type { Log } from '../logs/logSchema';
import { createRecordFormValues, parseRecordForm } from '../logs/recordForm';
import { parseSheetForm } from '../sheets/parseSheetForm';
import { createSheetFormValues } from '../sheets/sheetFormValues';
import { listProducts, type SheetPlan } from '../sheets/sheetSchema';
import { describeSchemaError } from './transferFile';

const customProductCopySchema = customProductSchema.omit({ updatedAt: true });
/** A log copies the registration number, and cannot be saved with a longer one. */
const registrationSchema = z.object({ registrationNumbers: z.array(nameSchema) });

function findProductSchemaError(product: Product): z.ZodError | undefined {
  const error = isCustomProduct(product)
    ? customProductCopySchema.safeParse(product).error
    : undefined;
  return error ?? registrationSchema.safeParse(product).error;
}

export function findProductError(products: readonly Product[]): string | undefined {
  if (new Set(products.map(({ id }) => id)).size < products.length) {
    return 'A product is listed twice.';
  }
  const error = products.map(findProductSchemaError).find(Boolean);
  return error && describeSchemaError(error);
}

export function findPlanError(plan: SheetPlan, options: FormatOptions): string | undefined {
  const { errors, requiredErrors } = parseSheetForm(createSheetFormValues(plan, options), options);
  return getFirstError(errors, requiredErrors) ?? findProductError(listProducts(plan.lines));
}

export function findProgressError(
  progress: LoadProgress,
  options: FormatOptions,
): string | undefined {
  const planError = findPlanError(progress.plan, options);
  if (planError) return planError;

  const { completedStepCount } = progress;
  const isInRange =
    countMixedLoads(progress) <= countAllLoads(progress) &&
    (completedStepCount === 0 || completedStepCount < listCurrentSteps(progress).length);
  return isInRange ? undefined : 'Its checked steps don’t match its sheet.';
}

/** Loads are still mixed from the plan and the progress of an unfinished log. */
function findLoadError(log: Log, options: FormatOptions): string | undefined {
  if (log.status === 'finished') return undefined;
  const plan = getLogPlan(log);
  const planError = plan ? findPlanError(plan, options) : undefined;
  return planError ?? (log.loadProgress ? findProgressError(log.loadProgress, options) : undefined);
}

function findSegmentError({ status, segments }: Log): string | undefined {
  if (segments.some(({ start, end }) => end !== null && Date.parse(end) < Date.parse(start))) {
    return 'The end is before the start.';
  }

  const expectedOpenIndex = status === 'running' ? segments.length - 1 : -1;
  const isConsistent =
    (status === 'draft') === (segments.length === 0) &&
    segments.findIndex(({ end }) => end === null) === expectedOpenIndex;
  return isConsistent ? undefined : 'Its times don’t match its status.';
}

export function findLogError(log: Log, options: FormatOptions): string | undefined {
  const { errors } = parseRecordForm(createRecordFormValues(log, options), log, options);
  return (
    getFirstError(errors) ??
    findSegmentError(log) ??
    findProductError(listProducts(log.lines)) ??
    findLoadError(log, options)
  );
}
