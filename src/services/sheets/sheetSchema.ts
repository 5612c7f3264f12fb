import { z } from 'zod';

import { MAX_MIX_PRODUCT_COUNT } from '../../config/limits';
import { RATE_UNITS } from '../../config/rateUnits';
import { AMOUNT_UNITS } from '../../utils/amounts';
import { memoizeByReference } from '../../utils/collections';
import { decimalStringSchema } from '../../utils/decimal';
import { nameSchema } from '../../utils/textSchemas';
import { timestampSchema } from '../../utils/timestamps';
import { productSchema, type Product } from '../catalog/productSchema';
import type { RecordFormat } from '../storage/recordFormat';

export const sheetLineSchema = z.object({
  /** A copy, so that a catalog change never rewrites the line. */
  product: productSchema,
  rate: decimalStringSchema,
  rateUnit: z.enum(RATE_UNITS),
  containerSize: z.object({ value: decimalStringSchema, unit: z.enum(AMOUNT_UNITS) }).nullable(),
});

/** A sheet's contents without its identity. Amounts are calculated, never stored. */
export const sheetPlanSchema = z.object({
  name: nameSchema,
  fieldName: nameSchema,
  fieldSizeAc: decimalStringSchema,
  sprayVolumeGpa: decimalStringSchema,
  tankSizeGal: decimalStringSchema,
  residualVolumeGal: decimalStringSchema,
  shouldEqualizeLoads: z.boolean(),
  /** In mixing order. */
  lines: z.array(sheetLineSchema).min(1).max(MAX_MIX_PRODUCT_COUNT),
});

export const sheetSchema = sheetPlanSchema.extend({
  id: z.uuid(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SheetLine = z.infer<typeof sheetLineSchema>;
export type SheetPlan = z.infer<typeof sheetPlanSchema>;
export type Sheet = z.infer<typeof sheetSchema>;

export const SHEET_FORMAT: RecordFormat<Sheet> = { name: 'sheet', version: 1, schema: sheetSchema };

/** Drops every field that is not part of the plan, such as a sheet's id and timestamps. */
export const extractPlan = memoizeByReference((source: SheetPlan): SheetPlan =>
  sheetPlanSchema.parse(source),
);

export function listProducts(lines: readonly { product: Product }[]): Product[] {
  return lines.map((line) => line.product);
}

interface TitleSource {
  name: string;
  lines: readonly { product: Product }[];
}

/** `name`, or else the first product that is not an adjuvant: "Zidua SC + 4 more". */
export function getSheetTitle({ name, lines }: TitleSource): string {
  const products = listProducts(lines);
  const mainProduct = products.find(({ category }) => category !== 'adjuvant') ?? products[0];
  if (name.trim() !== '' || !mainProduct) return name.trim();
  return products.length === 1
    ? mainProduct.name
    : `${mainProduct.name} + ${products.length - 1} more`;
}
