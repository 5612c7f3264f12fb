import { getCatalogProduct } from '../../../test/factories/products';
import { findPrecautions } from '../mix/findPrecautions';
import { matchesSelector } from '../mix/matchesSelector';
import { loadBundledCatalog } from './loadBundledCatalog';
import type { Precaution } from './precautionSchema';

const { products, precautions } = loadBundledCatalog();
const AMS = 'N-Pak AMS Liquid';
const UAN = 'Urea Ammonium Nitrate 28% (UAN 28)';
const ROUNDUP = 'Roundup PowerMAX 3';
const CAPTAN = 'Captan Gold 80WDG';
const BRAVO = 'Bravo Weather Stik';
const COPPER = 'Champ Dry Prill';
const WARRIOR = 'Warrior II with Zeon Technology';

function findMixPrecautions(names: string[]): Precaution[] {
  return findPrecautions(names.map(getCatalogProduct), precautions).map(
    (match) => match.precaution,
  );
}

test('at least 55 distinct problems are published', () => {
  const problemIds = precautions
    .filter(({ published }) => published)
    .map(({ problemId }) => problemId);
  expect(new Set(problemIds).size).toBeGreaterThanOrEqual(55);
});

test.each(precautions)('$id matches catalog products', (precaution) => {
  const { selectorA, selectorB } = precaution;
  const candidates = products.filter(
    (product) =>
      matchesSelector(product, selectorA) || matchesSelector(product, selectorB ?? selectorA),
  );
  expect(findPrecautions(candidates, [precaution]).map((match) => match.precaution.id)).toEqual([
    precaution.id,
  ]);
});

test('every value in every selector matches a catalog product', () => {
  const unmatchedValues = precautions
    .flatMap(({ selectorA, selectorB }) => (selectorB ? [selectorA, selectorB] : [selectorA]))
    .flatMap(({ except = {}, ...criteria }) => [
      ...Object.entries(criteria),
      ...Object.entries(except),
    ])
    .flatMap(([key, values]) =>
      values.filter(
        (value) => !products.some((product) => matchesSelector(product, { [key]: [value] })),
      ),
    );
  expect(unmatchedValues).toEqual([]);
});

test('a single product raises only info', () => {
  const severities = precautions
    .filter(({ selectorB }) => selectorB === null)
    .map(({ severity }) => severity);
  expect([...new Set(severities)]).toEqual(['info']);
});

test.each([
  ['Prep', 'Thio-Sul', 'avoid', 'ethephon-ammonium-thiosulfate'],
  ['Super Boll', 'Defol 5', 'avoid', 'ethephon-sodium-chlorate'],
  ['Sulforix', 'LI 700', 'avoid', 'lime-sulfur-acid'],
  ['Defol 5', 'Microthiol Disperss', 'avoid', 'sodium-chlorate-sulfur'],
  ['Engenia', AMS, 'avoid', 'dicamba-over-the-top-ammonium'],
  ['Stryax', UAN, 'avoid', 'dicamba-over-the-top-ammonium'],
  ['Tavium Plus VaporGrip Technology', 'Class Act NG', 'avoid', 'dicamba-over-the-top-ammonium'],
  ['Accent Q', 'Warhawk', 'avoid', 'organophosphate-corn-group-2'],
  ['Callisto', 'Warhawk', 'avoid', 'organophosphate-corn-group-27'],
  ['Duet', 'Sevin XLR Plus', 'avoid', 'propanil-carbamate'],
  [CAPTAN, 'Damoil', 'avoid', 'captan-oil'],
  [CAPTAN, 'Bifenthrin 2EC', 'avoid', 'captan-solvent'],
  ['Microthiol Disperss', 'Agri-Dex', 'avoid', 'sulfur-oil'],
  [COPPER, 'Aliette WDG', 'avoid', 'copper-fosetyl'],
  [COPPER, 'LI 700', 'avoid', 'copper-acidifier'],
  [BRAVO, 'Agri-Dex', 'avoid', 'chlorothalonil-oil'],
  ['Rally 40WSP', 'Solubor', 'avoid', 'soluble-bag-boron'],
  ['Clarity', AMS, 'caution', 'dicamba-ammonium'],
  ['Sentris', ROUNDUP, 'caution', 'potassium-carbonate-glyphosate'],
  ['Select Max', 'Enlist One', 'caution', 'group-1-phenoxy'],
  [ROUNDUP, 'Enlist One', 'caution', 'glyphosate-potassium-phenoxy-salt'],
  [ROUNDUP, 'Manganese Sulfate (MnSO4)', 'caution', 'glyphosate-manganese'],
  ['Sulforix', 'Damoil', 'caution', 'lime-sulfur-oil'],
  [COPPER, 'ProPhyt', 'caution', 'copper-phosphite'],
  [BRAVO, 'DiPel DF', 'caution', 'chlorothalonil-dipel-latron'],
  ['YaraLiva CN-9', 'Nachurs 3-18-18', 'caution', 'calcium-phosphate'],
  ['Boron 10% Liquid', 'Ag-Cal 10% Foliar Calcium', 'caution', 'liquid-boron-liquid-calcium'],
  ['Select Max', 'Bifenthrin 2EC', 'info', 'ec-ec'],
])('the worst match of %s + %s is %s: %s', (firstName, secondName, severity, id) => {
  expect(findMixPrecautions([firstName, secondName])[0]).toMatchObject({ id, severity });
});

test.each([
  ['Engenia', 'Class Act Ridion'],
  ['Engenia', 'Liberty 280 SL'],
  [ROUNDUP, AMS],
  [ROUNDUP, 'Chelated Manganese 6% (Mn EDTA)'],
  ['Durango DMA', 'Enlist One'],
  ['Ammonium Sulfate (AMS), Dry', 'Agri-Dex'],
  ['MAX-IN Sulfur', 'Agri-Dex'],
  [COPPER, 'Damoil'],
])('%s + %s raises no precaution', (firstName, secondName) => {
  expect(findMixPrecautions([firstName, secondName])).toEqual([]);
});

test.each([
  ['Enlist soybeans', ['Enlist One', 'Liberty 280 SL', ROUNDUP, 'Dual II Magnum', AMS]],
  ['dicamba-tolerant soybeans', ['Engenia', ROUNDUP, 'Sentris', 'Intact', 'Class Act Ridion']],
  ['soybean grass control', ['Flexstar GT 3.5', 'Select Max', 'Agri-Dex', AMS]],
  ['soybean pod set', ['Miravis Neo', WARRIOR, 'Induce']],
  ['burndown', ['Sharpen', ROUNDUP, 'Albaugh 2,4-D LV 6', 'MSO Concentrate', AMS]],
  ['corn with dicamba', ['Status', ROUNDUP, AMS, 'Induce']],
  ['corn with UAN', ['DiFlexx', 'Laudis', UAN, 'MSO Concentrate']],
  ['corn with mesotrione', ['Callisto', 'AAtrex 4L', 'Accent Q', 'Agri-Dex', WARRIOR]],
  ['wheat', ['Huskie', 'Express XP', 'Tilt', 'Loveland Dimethoate 400']],
  ['alfalfa', ['Pursuit', 'Loveland Dimethoate 400', 'Induce', AMS]],
  ['cotton thrips', ['Staple LX', ROUNDUP, 'Tide Acephate 90 WDG']],
  ['cotton defoliation', ['Prep', 'Folex 6 EC', 'FreeFall SC']],
  ['desiccation', ['Defol 5', 'Gramoxone SL 3.0', 'Induce']],
  ['rice', ['Duet', 'Permit', WARRIOR, 'Agri-Dex']],
  ['potato blight', [BRAVO, 'Quadris Opti', 'InterLock']],
  ['almond dormant scab', [BRAVO, 'Superior Dormant Spray Oil']],
  ['apple cover spray', [CAPTAN, 'Inspire Super', 'Imidan 70-W']],
  ['apple thinning', ['Sevin XLR Plus', 'Damoil']],
  ['dormant spray', ['Sulforix', 'Superior Dormant Spray Oil']],
  ['organic vegetables', ['Serenade ASO', COPPER, 'DiPel DF']],
])('the routine mix for %s raises no avoid', (_, names) => {
  expect(findMixPrecautions(names).filter(({ severity }) => severity === 'avoid')).toEqual([]);
});

test.each(['Status', 'DiFlexx DUO'])('the remedy for %s with calcium omits AMS', (name) => {
  const messages = findMixPrecautions([name, 'YaraLiva CN-9']).map(({ message }) => message);
  expect(messages).toEqual([expect.not.stringContaining('AMS')]);
});

test('a dicamba and 2,4-D premix with a grass herbicide raises one precaution', () => {
  expect(findMixPrecautions(['Brash', 'Select Max']).map(({ summary }) => summary)).toEqual([
    'Grass control may be reduced.',
  ]);
});
