import { COMMA_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createProduct } from '../../../test/factories/products';
import { createLine, createPlan, createSheet } from '../../../test/factories/sheets';
import { parseSheetForm } from './parseSheetForm';
import {
  alignLinesWithProducts,
  createDraftLine,
  createSheetFormValues,
  createSheetLineInput,
  duplicateSheet,
} from './sheetFormValues';

test('a new line has no rate', () => {
  expect(
    createSheetLineInput(createDraftLine(createProduct(), US_OPTIONS), US_OPTIONS).rateText,
  ).toBe('');
});

test('a duplicate keeps the mix and the sprayer, but not the field or the residual volume', () => {
  expect(duplicateSheet(createSheet({ residualVolumeGal: '50' }))).toEqual({
    name: 'Soybean post',
    sprayVolumeGpa: '15',
    tankSizeGal: '300',
    shouldEqualizeLoads: false,
    lines: [createLine()],
  });
});

test('a rate of 1.125 reopens unchanged in a comma region', () => {
  const plan = createPlan({ lines: [createLine('1.125', 'l_ha')] });
  expect(parseSheetForm(createSheetFormValues(plan, COMMA_OPTIONS), COMMA_OPTIONS).plan).toEqual(
    plan,
  );
});

describe('changing the products', () => {
  const [first, second, third] = ['A', 'B', 'C'].map((name) => createProduct({ name }));
  const lines = [
    { product: first, rateText: '1' },
    { product: second, rateText: '2' },
  ];
  const listRateTexts = (products) =>
    alignLinesWithProducts(lines, products, (product) => ({ product, rateText: '' })).map(
      ({ rateText }) => rateText,
    );

  test('each rate stays with its product', () => {
    expect(listRateTexts([second, third, first])).toEqual(['2', '', '1']);
  });

  const customCopy = { ...first, id: 'custom-1', originalProductId: first.id };

  test('a custom copy that replaces its original takes its rate', () => {
    expect(listRateTexts([customCopy, second])).toEqual(['1', '2']);
  });

  test('a custom copy that is added beside its original has no rate', () => {
    expect(listRateTexts([first, customCopy])).toEqual(['1', '']);
  });

  test('a product that became dry loses its rate', () => {
    expect(listRateTexts([{ ...first, physicalForm: 'dry' }, second])).toEqual(['', '2']);
  });
});
