import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { getCatalogProduct } from '../../../test/factories/products';
import { createLine, createSheet } from '../../../test/factories/sheets';
import { loadBundledCatalog } from '../catalog/loadBundledCatalog';
import { findCurrentPrecautions } from '../mix/findCurrentPrecautions';
import { renderText } from './renderText';
import { createPdfContent } from './shareContent';
import { buildSheetDocument, buildSheetSummary } from './sheetDocument';

function renderSheetText(overrides, matches = []) {
  return renderText(buildSheetDocument(createSheet(overrides), matches, US_OPTIONS));
}

function createSheetPdf(overrides) {
  const sheet = createSheet(overrides);
  return createPdfContent(buildSheetDocument(sheet, [], US_OPTIONS), sheet.updatedAt).file;
}

test('the text lists the inputs', () => {
  expect(renderSheetText({ fieldSizeAc: '90' })).toContain(
    'Field size: 90 ac\nSpray volume: 15 gal/ac\nTank size: 300 gal\nTanks: 5 (1,350 gal in all)',
  );
});

test('the text lists the amounts for each tank and for the field', () => {
  const expectedLines = [
    'Rate: 32 fl oz/ac',
    'Full tank: 640 fl oz (5 gal)',
    'Last tank: 320 fl oz (2 gal 2 qt)',
    'Field: 2,880 fl oz (22 gal 2 qt)',
  ];
  expect(renderSheetText({ fieldSizeAc: '90' })).toContain(expectedLines.join('\n   '));
});

test('the text ends with the label reminder', () => {
  expect(renderSheetText()).toMatch(
    /Read and follow each label\. No warning does not mean a mix is safe\.$/,
  );
});

test('a job smaller than the tank shows the full-tank amount nowhere', () => {
  const text = renderSheetText({
    fieldSizeAc: '172',
    sprayVolumeGpa: '2',
    tankSizeGal: '500',
    lines: [createLine('1.5')],
  });
  expect(text).toMatch(/Fill to: 344 gal.*One load: 258 fl oz/s);
  expect(text).not.toContain('375');
});

test('a residual volume that covers the job says that there is nothing to mix', () => {
  const text = renderSheetText({ fieldSizeAc: '10', residualVolumeGal: '200' });
  expect(text).toContain('NOTHING TO MIX\nThis job takes 150 gal');
  expect(text).not.toContain('Add the products');
});

test('a reordered mix reads as a custom order', () => {
  const lines = [createLine(), createLine('2', 'oz_ac', { name: 'Granule', formulation: 'WG' })];
  expect(renderSheetText({ lines })).toMatch(/CUSTOM ORDER.*1\. Test Product.*2\. Granule/s);
});

test('a precaution and its source come before the amounts', () => {
  const products = ['Engenia', 'N-Pak AMS Liquid'].map(getCatalogProduct);
  const text = renderSheetText({}, findCurrentPrecautions(products, loadBundledCatalog()));
  expect(text).toMatch(/Avoid: Engenia \+ N-Pak AMS Liquid.*Source: .*MIXING ORDER AND AMOUNTS/s);
});

test('the PDF has a readable and safe file name', () => {
  expect(createSheetPdf({ name: 'Corn/soy: "pre"' }).name).toBe(
    'Mix sheet Corn soy pre 2026-06-09.pdf',
  );
});

test('the PDF of the largest job has no more elements than that of a small one', () => {
  const countElements = (overrides) => createSheetPdf(overrides).html.match(/<\w/g).length;
  expect(
    countElements({ fieldSizeAc: '100000', sprayVolumeGpa: '200', tankSizeGal: '1' }),
  ).toBeLessThanOrEqual(countElements());
});

test('the social summary has no field name, sheet name or rate', () => {
  expect(buildSheetSummary(createSheet(), US_OPTIONS)).toBe(
    'Tank mix for 100 ac in 5 loads: Test Product. Always read the label. Planned with Tankside.',
  );
});

test('the first water leaves room for liquids that fill most of the load', () => {
  expect(renderSheetText({ lines: [createLine('80', 'pct_vv')] })).toContain('First water: 60 gal');
});
