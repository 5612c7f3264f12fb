import type { Severity } from '../catalog/precautionSchema';
import type { Product } from '../catalog/productSchema';
import type { PrecautionMatch } from './findPrecautions';
import { isCustomOrder } from './mixProducts';

export const SEVERITY_LABELS: Record<Severity, string> = {
  avoid: 'Avoid',
  caution: 'Caution',
  info: 'Note',
};

export const CUSTOM_ORDER_TITLE = 'Custom order';
export const WATER_STEP_TEXT = 'Half fill with water and start agitation';
export const TOP_UP_STEP_TEXT = 'Top up with water';
export const LABEL_REMINDER =
  'This order is a guideline. Read and follow each label. No warning does not mean a mix is safe.';

/** "Caution: Select Max + Enlist One" */
export function formatPrecautionTitle({ precaution, products }: PrecautionMatch): string {
  return `${SEVERITY_LABELS[precaution.severity]}: ${products.map(({ name }) => name).join(' + ')}`;
}

export function getOrderTitle(products: readonly Product[]): string {
  return isCustomOrder(products) ? CUSTOM_ORDER_TITLE : 'Mixing order';
}
