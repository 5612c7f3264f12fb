import { z } from 'zod';

import { createFileName } from '../../utils/createFileName';
import type { FormatOptions } from '../../utils/FormatOptions';
import { createTimestamp } from '../../utils/timestamps';
import { isCustomProduct } from '../catalog/customProducts';
import type { Product } from '../catalog/productSchema';
import type { Services } from '../createServices';
import type { ShareContent } from '../documents/shareContent';
import { saveSheet } from '../sheets/sheetActions';
import {
  getSheetTitle,
  listProducts,
  sheetPlanSchema,
  type SheetPlan,
} from '../sheets/sheetSchema';
import type { WriteResult } from '../storage/createRecordStorage';
import { runWrites } from '../storage/runWrites';
import {
  createCorruptFileResult,
  parseTransferFile,
  SHEET_FILE_HEADER,
  type ImportResult,
} from './transferFile';
import { findPlanError } from './validateImports';

const sheetFileSchema = z.object({ sheet: sheetPlanSchema });

export function serializeSheetFile(sheet: SheetPlan): string {
  return JSON.stringify({ ...SHEET_FILE_HEADER, ...sheetFileSchema.parse({ sheet }) });
}

export function createSheetFileContent(sheet: SheetPlan): ShareContent {
  const subject = `Tankside sheet: ${getSheetTitle(sheet)}`;
  return {
    message: {
      subject,
      body: 'Save the attached file to your phone. In Tankside, open the Sheets tab and tap Import.',
    },
    file: {
      name: createFileName(subject, '.json'),
      mimeType: 'application/json',
      text: serializeSheetFile(sheet),
    },
  };
}

export function parseSheetFile(text: string, options: FormatOptions): ImportResult<SheetPlan> {
  const result = parseTransferFile(text, SHEET_FILE_HEADER, sheetFileSchema);
  if (result.kind === 'invalid') return result;

  const error = findPlanError(result.value.sheet, options);
  return error ? createCorruptFileResult(error) : { kind: 'valid', value: result.value.sheet };
}

/** The receiver's own version of a product is never replaced, even if it is unreadable. */
async function addCustomProduct(
  { customProducts }: Services,
  product: Product,
): Promise<WriteResult> {
  if ((await customProducts.loadRecord(product.id)).kind !== 'not_found') return { kind: 'saved' };
  return customProducts.saveRecord({
    ...product,
    formulationSource: 'user',
    updatedAt: createTimestamp(),
  });
}

/** `sheetId` is new, so an import never overwrites one of the receiver's sheets. */
export function saveImportedSheet(
  services: Services,
  sheetId: string,
  plan: SheetPlan,
): Promise<WriteResult> {
  const customProducts = listProducts(plan.lines).filter(isCustomProduct);
  return runWrites([
    ...customProducts.map((product) => () => addCustomProduct(services, product)),
    () => saveSheet(services, sheetId, plan),
  ]);
}
