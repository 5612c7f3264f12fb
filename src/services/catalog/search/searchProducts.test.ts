import { createProduct, getCatalogProduct } from '../../../../test/factories/products';
import { normalizeSearchText } from '../../../utils/normalizeSearchText';
import { loadBundledCatalog } from '../loadBundledCatalog';
import { createSearchIndex } from './createSearchIndex';
import type { SearchIndex } from './SearchIndex';
import { searchProducts } from './searchProducts';
import { splitIntoWords } from './tokenization';

const { products } = loadBundledCatalog();
let catalogIndex: SearchIndex;

beforeAll(async () => {
  catalogIndex = await createSearchIndex(products);
});

function searchNames(query: string, indexes = [catalogIndex]): string[] {
  return searchProducts(indexes, query).map((product) => product.name);
}

test.each(['roundup', 'round up', 'ROUND-UP', ' Róundup ', 'rondup', 'rond up'])(
  '%j ranks the Roundup products first',
  (query) => {
    expect(searchNames(query).slice(0, 4)).toEqual([
      'Roundup Custom',
      'Roundup PowerMAX',
      'Roundup PowerMAX 3',
      'Roundup WeatherMAX',
    ]);
  },
);

describe.each([
  ['24d', '2,4-D'],
  ['2,4-d', '2,4-D'],
  ['2 4 d', '2,4-D'],
  ['glyfosate', 'glyphosate'],
  ['glyphosphate', 'glyphosate'],
  ['klethodim', 'clethodim'],
  ['chlorothanil', 'chlorothalonil'],
  ['lamda', 'lambda-cyhalothrin'],
  ['ams', 'ammonium sulfate'],
  ['ammonium sulphate', 'ammonium sulfate'],
  ['bt', 'Bacillus thuringiensis'],
])('%j', (query, ingredient) => {
  const expectedIds = products
    .filter((product) => product.activeIngredients.includes(ingredient))
    .map((product) => product.id);
  const searchIds = () => searchProducts([catalogIndex], query).map((product) => product.id);

  test(`finds every product with ${ingredient}`, () => {
    expect(searchIds()).toEqual(expect.arrayContaining(expectedIds));
  });

  test(`ranks products with ${ingredient} first`, () => {
    expect(expectedIds).toEqual(expect.arrayContaining(searchIds().slice(0, 5)));
  });
});

test('a brand outranks names that start with their manufacturer', () => {
  expect(searchNames('liberty').slice(0, 2)).toEqual(['Liberty 280 SL', 'Liberty ULTRA']);
});

test.each([
  ['62719-695', 'Enlist One'],
  ['100-1282-5905', 'Halex GT'],
  ['2839-50021', '41-A'],
  ['selectmax', 'Select Max'],
  ['selct max', 'Select Max'],
  ['power max 3', 'Roundup PowerMAX 3'],
  ['dual mag', 'Dual Magnum'],
  ['neo miravis', 'Miravis Neo'],
  ['prowl h20', 'Prowl H2O'],
  ['li700', 'LI 700'],
  ['bravo weatherstick', 'Bravo Weather Stik'],
  ['Zidua® SC herbicide', 'Zidua SC'],
])('%j ranks %s first', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([
  ['syngenta mesotrione', 'Callisto'],
  ['glyphosate+fomesafen', 'Flexstar GT 3.5'],
  ['24d choline', 'Enlist One'],
  ['group 15', 'Zidua SC'],
  ['coc', 'Agri-Dex'],
])('%j finds %s', (query, expected) => {
  expect(searchNames(query)).toContain(expected);
});

test('a full name ranks a product of that name first', () => {
  const removeSeparators = (name = '') => splitIntoWords(name).join('');
  const names = products.filter((_, index) => index % 5 === 0).map((product) => product.name);
  expect(
    names.filter((name) => removeSeparators(searchNames(name)[0]) !== removeSeparators(name)),
  ).toEqual([]);
});

test.each(['xyzzy', '62719-99999', 'roundup xyzzy', 'гербицид', '(.*x[qq'])(
  '%j finds nothing',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  },
);

test('an exact match excludes near spellings', () => {
  expect(searchNames('callisto')).toEqual(['Callisto', 'Callisto GT', 'Callisto Xtra']);
});

test('a product matched by alias has the alias as its name', () => {
  expect(searchProducts([catalogIndex], 'aim ew')).toEqual([
    { ...getCatalogProduct('Shark EW'), name: 'Aim EW' },
  ]);
});

test('a product whose names match equally appears once under its own name', () => {
  expect(searchNames('279-3242')).toEqual(['Shark EW']);
});

test.each(['', '  ', '-'])('%j returns every product in name order', (query) => {
  expect(searchNames(query).map(normalizeSearchText)).toEqual(
    products.map((product) => normalizeSearchText(product.name)).sort(),
  );
});

test.each(['', 'glyphosate'])('the filter applies to query %j', (query) => {
  expect(searchProducts([catalogIndex], query, ({ id }) => id === 'durango-dma')).toEqual([
    getCatalogProduct('Durango DMA'),
  ]);
});

test('results are ranked across indexes', async () => {
  const customIndex = await createSearchIndex([
    createProduct({ name: 'Co-op Callisto' }),
    createProduct({ name: 'Callisto Mix' }),
  ]);
  expect(searchNames('callisto', [catalogIndex, customIndex])).toEqual([
    'Callisto',
    'Callisto GT',
    'Callisto Mix',
    'Callisto Xtra',
    'Co-op Callisto',
  ]);
});

test('an empty index finds nothing', async () => {
  expect(searchNames('roundup', [await createSearchIndex([])])).toEqual([]);
});
