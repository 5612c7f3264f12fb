/** Runs imported records through the forms' own rules. Each function returns the first error. */
import { describeSchemaError } from './transferFile';
import type { FormatOptions } from '../../utils/FormatOptions';
import { getFirstError } from '../../utils/formErrors';
import { customProductSchema, isCustomProduct } from '../catalog/customProducts';
import type { Product } from '../catalog/productSchema';
import { getLogPlan } from '../logs/createLog';
import type { Log } from '../logs/logSchema';
import { createRecordFormValues, parseRecordForm } from '../logs/recordForm';
import { parseSheetForm } from '../sheets/parseSheetForm';
import { createSheetFormValues } from '../sheets/sheetFormValues';
import { listProducts, type SheetPlan } from '../sheets/sheetSchema';

const customProductCopySchema = customProductSchema.omit({ updatedAt: true });

function findProductError(products: readonly Product[]): string | undefined {
  if (new Set(products.map(({ id }) => id)).size < products.length)
    return 'A product is listed twice.';
  const error = products
    .filter(isCustomProduct)
    .map((product) => customProductCopySchema.safeParse(product).error)
    .find(Boolean);
  return error && describeSchemaError(error);
}

export function findPlanError(plan: SheetPlan, options: FormatOptions): string | undefined {
  const { errors, requiredErrors } = parseSheetForm(createSheetFormValues(plan, options), options);
  return getFirstError(errors, requiredErrors) ?? findProductError(listProducts(plan.lines));
}

function findSegmentError({ status, segments }: Log): string | undefined {
  if (segments.some(({ start, end }) => end !== null && Date.parse(end) < Date.parse(start)))
    return 'The end is before the start.';

  const expectedOpenIndex = status === 'running' ? segments.length - 1 : -1;
  const isConsistent =
    (status === 'draft') === (segments.length === 0) &&
    segments.findIndex(({ end }) => end === null) === expectedOpenIndex;
  return isConsistent ? undefined : 'Its times don’t match its status.';
}

export function findLogError(log: Log, options: FormatOptions): string | undefined {
  const { errors } = parseRecordForm(createRecordFormValues(log, options), log, options);
  // Loads are still mixed from the plans of an unfinished log.
  const plans = log.status === 'finished' ? [] : [getLogPlan(log), log.loadProgress?.plan];
  const planError = plans
    .map((plan) => (plan ? findPlanError(plan, options) : undefined))
    .find(Boolean);
  return (
    getFirstError(errors) ??
    findSegmentError(log) ??
    findProductError(listProducts(log.lines)) ??
    planError
  );
}
