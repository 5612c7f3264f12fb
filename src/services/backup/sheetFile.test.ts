import { createBackup } from '../../../test/factories/backups';
import { createCustomProduct } from '../../../test/factories/customProducts';
import { COMMA_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createId } from '../../../test/factories/ids';
import { createTestServices, loadRecords } from '../../../test/factories/services';
import { createLine, createPlan, createSheet } from '../../../test/factories/sheets';
import { saveCustomProduct } from '../catalog/customProducts';
import { productSchema } from '../catalog/productSchema';
import { collectBackup, serializeBackup } from './createBackup';
import {
  createSheetFileContent,
  parseSheetFile,
  saveImportedSheet,
  serializeSheetFile,
} from './sheetFile';
import { SHEET_FILE_HEADER } from './transferFile';

const customProduct = productSchema.parse(createCustomProduct());
const createCustomLine = (overrides) => ({
  ...createLine(),
  product: { ...customProduct, ...overrides },
});
const plan = createPlan({
  lines: [
    createCustomLine(),
    {
      ...createLine('70', 'g_ha', { formulation: 'WG' }),
      containerSize: { value: '5', unit: 'kg' },
    },
  ],
});

test('a file carries the rates, the custom order and the custom products', () => {
  expect(parseSheetFile(serializeSheetFile(createSheet(plan)), COMMA_OPTIONS)).toEqual({
    kind: 'valid',
    value: plan,
  });
});

test('a file is named for its sheet', () => {
  expect(createSheetFileContent(plan).file.name).toBe('Tankside sheet Soybean post.json');
});

test.each([
  ['Field size must be 0.1 to 100,000 ac.', { fieldSizeAc: '100001' }],
  ['Leftover can’t be more than the 300 gal tank.', { residualVolumeGal: '301' }],
  ['“sheet tankSizeGal”', { tankSizeGal: '1,200' }],
  ['“sheet lines”', { lines: [] }],
  [
    '“sheet lines”',
    {
      lines: Array.from({ length: 20 }, (_, index) =>
        createLine('1', 'pt_ac', { name: `Product ${index}` }),
      ),
    },
  ],
  ['“sheet lines 1 rate”', { lines: [createLine('-1')] }],
  ['“sheet lines 1 rateUnit”', { lines: [createLine('1', 'cups')] }],
  ['The liquids add up to more than the whole load.', { lines: [createLine('150', 'pct_vv')] }],
  [
    'Choose a unit for a dry product.',
    { lines: [createLine('1', 'pt_ac', { physicalForm: 'dry' })] },
  ],
  [
    'Container size must be',
    { lines: [{ ...createLine(), containerSize: { value: '0', unit: 'gal' } }] },
  ],
  [
    'Choose a container unit for a liquid product.',
    { lines: [{ ...createLine(), containerSize: { value: '5', unit: 'lb' } }] },
  ],
  ['A product is listed twice.', { lines: [createLine(), createLine()] }],
  ['“id”', { lines: [createCustomLine({ id: 'engenia' })] }],
  ['“name”', { lines: [createCustomLine({ name: 'a'.repeat(121) })] }],
  [
    '“registrationNumbers 1”',
    { lines: [createLine('1', 'pt_ac', { registrationNumbers: ['1'.repeat(121)] })] },
  ],
])('a file is refused with the cause %s', (cause, overrides) => {
  const text = JSON.stringify({ ...SHEET_FILE_HEADER, sheet: createPlan(overrides) });
  expect(parseSheetFile(text, US_OPTIONS).message).toContain(cause);
});

test('a backup is directed to Settings', async () => {
  const [{ text }] = await serializeBackup(createBackup());
  expect(parseSheetFile(text, US_OPTIONS).message).toBe(
    'This file is a Tankside backup. Open it in Settings, under Backup and restore.',
  );
});

test('an import saves the sheet and adds its custom products', async () => {
  const services = createTestServices();
  await saveImportedSheet(services, createId(7), plan);
  expect(await collectBackup(services)).toMatchObject({
    sheets: [{ ...plan, id: createId(7) }],
    customProducts: [customProduct],
  });
});

test('an import keeps the receiver’s version of a custom product', async () => {
  const services = createTestServices();
  await saveCustomProduct(services, createCustomProduct({ name: 'Local name' }));
  await saveImportedSheet(services, createId(7), plan);
  expect(await loadRecords(services.customProducts)).toMatchObject([{ name: 'Local name' }]);
});

test('an import keeps a custom product that a newer app version saved', async () => {
  const key = `customProduct:${customProduct.id}`;
  const storedText = JSON.stringify({ version: 2, data: {} });
  const services = createTestServices([[key, storedText]]);
  await saveImportedSheet(services, createId(7), plan);
  expect(services.device.storage.values.get(key)).toBe(storedText);
});
