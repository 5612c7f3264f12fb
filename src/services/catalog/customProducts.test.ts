import { createCatalog } from '../../../test/factories/catalogs';
import { createCustomProduct } from '../../../test/factories/customProducts';
import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createProduct, getCatalogProduct } from '../../../test/factories/products';
import {
  createTestServices,
  getRecord,
  loadRecords,
  relaunchServices,
} from '../../../test/factories/services';
import { createLine, createPlan, createSheet } from '../../../test/factories/sheets';
import { collectBackup } from '../backup/createBackup';
import { parseSheetFile, serializeSheetFile } from '../backup/sheetFile';
import { renderText } from '../documents/renderText';
import { buildSheetDocument } from '../documents/sheetDocument';
import { findCurrentPrecautions } from '../mix/findCurrentPrecautions';
import { sortProductsByMixRank } from '../mix/sortProductsByMixRank';
import { deleteCustomProduct, saveCustomProduct } from './customProducts';
import { loadBundledCatalog } from './loadBundledCatalog';
import { refreshCatalog } from './refreshCatalog';

const engenia = getCatalogProduct('Engenia');
const ammoniumSulfate = getCatalogProduct('N-Pak AMS Liquid');

afterEach(() => jest.useRealTimers());

function findWorstPrecaution(products) {
  return findCurrentPrecautions(products, loadBundledCatalog())[0]?.precaution;
}

describe('"Co-op Gly 5.4" (SL)', () => {
  const product = createCustomProduct();

  test('sorts between emulsions and adjuvants', () => {
    const [adjuvant, emulsion] = ['ADJ', 'EC'].map((formulation) =>
      createProduct({ name: formulation, formulation }),
    );
    expect(sortProductsByMixRank([product, adjuvant, emulsion])).toEqual([
      emulsion,
      product,
      adjuvant,
    ]);
  });

  test('is calculated and exported', () => {
    const text = renderText(
      buildSheetDocument(createSheet({ lines: [{ ...createLine(), product }] }), [], US_OPTIONS),
    );
    expect(text).toMatch(/1\. Co-op Gly 5\.4 .*\n +Rate: 32 fl oz\/ac\n +Full tank: 640 fl oz/);
  });

  test('survives a catalog refresh and a relaunch', async () => {
    const services = createTestServices();
    await saveCustomProduct(services, product);
    await services.mix.updateValue(() => [product]);
    services.api.catalogResult = { kind: 'success', data: createCatalog(1) };
    await refreshCatalog(services);

    const { customProducts, mix } = await relaunchServices(services);
    expect(await loadRecords(customProducts)).toEqual([product]);
    expect(mix.state.getState()).toMatchObject([{ name: 'Co-op Gly 5.4' }]);
  });

  test('matches a precaution through its ingredient', () => {
    expect(findWorstPrecaution([product, getCatalogProduct('Manganese Sulfate (MnSO4)')]).id).toBe(
      'glyphosate-manganese',
    );
  });
});

describe('a copy of Engenia', () => {
  const copy = createCustomProduct({ name: 'Engenia (shed)' }, engenia);

  test('keeps its avoid precaution with ammonium sulfate', () => {
    expect(findWorstPrecaution([copy, ammoniumSulfate]).severity).toBe('avoid');
  });

  test('keeps that precaution after an edit and a transfer in a sheet file', () => {
    const product = createCustomProduct({ name: 'Renamed' }, copy);
    const { value } = parseSheetFile(
      serializeSheetFile(createPlan({ lines: [{ ...createLine(), product }] })),
      US_OPTIONS,
    );
    expect(findWorstPrecaution([value.lines[0].product, ammoniumSulfate]).severity).toBe('avoid');
  });

  test.each([
    [
      ['dicamba', 'glyphosate'],
      ['HRAC 4', 'HRAC 9'],
    ],
    [['glyphosate'], ['HRAC 9']],
  ])('with the ingredients %j has the groups %j', (activeIngredients, expected) => {
    expect(createCustomProduct({ activeIngredients }, engenia).moaGroups).toEqual(expected);
  });
});

test.each([
  [{ formulation: 'WG', physicalForm: 'liquid' }, 'dry', 'oz_ac'],
  [{ formulation: 'SC', physicalForm: 'dry' }, 'liquid', 'fl_oz_ac'],
  [{ formulation: 'ADJ', category: 'adjuvant', physicalForm: 'dry' }, 'dry', 'lb_100gal'],
  [{ formulation: 'ADJ', category: 'adjuvant' }, 'liquid', 'pct_vv'],
  [{ formulation: 'SP', category: 'foliar_nutrition' }, 'dry', 'lb_ac'],
  [{ formulation: 'SL', category: 'foliar_nutrition' }, 'liquid', 'qt_ac'],
])('%j is %s, in %s', (values, physicalForm, defaultRateUnit) => {
  expect(createCustomProduct(values)).toMatchObject({ physicalForm, defaultRateUnit });
});

test('an edit is newer than the stored version after the clock is set back', async () => {
  const services = createTestServices();
  jest.useFakeTimers({ now: Date.parse('2026-06-10T12:00:00Z') });
  await saveCustomProduct(services, createCustomProduct());
  jest.setSystemTime(Date.parse('2026-06-01T12:00:00Z'));
  await saveCustomProduct(services, createCustomProduct({ formulation: 'EC' }));
  expect(getRecord(services.customProducts, 'custom-1').updatedAt).toBe(
    '2026-06-10T12:00:00.001+00:00',
  );
});

test('a deleted product leaves the mix and the favorites, and stays on its sheets', async () => {
  const services = createTestServices();
  const product = createCustomProduct();
  const sheet = createSheet({ lines: [{ ...createLine(), product }] });
  await saveCustomProduct(services, product);
  await services.mix.updateValue(() => [product]);
  await services.favorites.saveRecord({
    id: product.id,
    name: product.name,
    addedAt: product.updatedAt,
  });
  await services.sheets.saveRecord(sheet);
  await deleteCustomProduct(services, product.id);
  expect(await collectBackup(services)).toMatchObject({
    customProducts: [],
    mix: [],
    favorites: [],
    sheets: [sheet],
  });
});

describe('a copy of a product with a mixRank override', () => {
  const baseProduct = createProduct({ formulation: 'SL', subcategory: null, mixRank: 2 });

  test('keeps the override', () => {
    expect(createCustomProduct({ formulation: 'SL' }, baseProduct).mixRank).toBe(2);
  });

  test('drops the override when its formulation changes', () => {
    expect(createCustomProduct({ formulation: 'EC' }, baseProduct).mixRank).toBeNull();
  });
});
