import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { parseTypedSheet } from '../../../test/factories/sheets';
import { AREA, formatQuantity } from '../../utils/quantities';
import { calculateSheet } from './calculateSheet';

function calculateTypedSheet(typedSheet, options = US_OPTIONS) {
  return calculateSheet(parseTypedSheet(typedSheet, options).plan);
}

function listLoads({ loadGroups }) {
  return loadGroups.map(({ loadCount, fillVolumeGal }) => `${loadCount} × ${fillVolumeGal} gal`);
}

describe('published arithmetic', () => {
  test.each([
    ['3', 'qt_ac', '1875 qt'],
    ['0.25', 'pct_vv', '15.625 gal'],
    ['17', 'lb_100gal', '1062.5 lb'],
  ])('625 ac at 10 gal/ac with %s %s takes %s', (rate, rateUnit, expected) => {
    const [line] = calculateTypedSheet({
      fieldSize: '625',
      sprayVolume: '10',
      rates: [[rate, rateUnit]],
    }).lines;
    expect(`${line.perField} ${line.outUnit}`).toBe(expected);
  });

  test('500 gal at 15 gal/ac covers 33.33 ac and takes 1,066.67 fl oz at 32 fl oz/ac', () => {
    const { acresPerTank, lines } = calculateTypedSheet({ tankSize: '500' });
    expect([acresPerTank.toFixed(2), lines[0].perTank.toFixed(2)]).toEqual(['33.33', '1066.67']);
  });

  test('2,000 L at 100 L/ha covers 20 ha and takes 30 L at 1.5 L/ha', () => {
    const { acresPerTank, lines } = calculateTypedSheet(
      { sprayVolume: '100', tankSize: '2000', rates: [['1.5', 'l_ha']] },
      METRIC_OPTIONS,
    );
    expect(formatQuantity(acresPerTank, AREA, METRIC_OPTIONS)).toBe('20 ha');
    expect(`${lines[0].perTank} ${lines[0].outUnit}`).toBe('30 L');
  });
});

describe('rate units', () => {
  test.each([
    ['fl_oz_ac', '40 and 200 fl oz'],
    ['pt_ac', '40 and 200 pt'],
    ['qt_ac', '40 and 200 qt'],
    ['gal_ac', '40 and 200 gal'],
    ['oz_ac', '40 and 200 oz'],
    ['lb_ac', '40 and 200 lb'],
    ['fl_oz_100gal', '6 and 30 fl oz'],
    ['pt_100gal', '6 and 30 pt'],
    ['qt_100gal', '6 and 30 qt'],
    ['gal_100gal', '6 and 30 gal'],
    ['oz_100gal', '6 and 30 oz'],
    ['lb_100gal', '6 and 30 lb'],
    ['pct_vv', '6 and 30 gal'],
  ])('2 %s gives %s for a 300 gal tank and 100 ac at 15 gal/ac', (rateUnit, expected) => {
    const [line] = calculateTypedSheet({ rates: [['2', rateUnit]] }).lines;
    expect(`${line.perTank} and ${line.perField} ${line.outUnit}`).toBe(expected);
  });

  test.each([
    ['ml_ha', '10 and 60 mL'],
    ['l_ha', '10 and 60 L'],
    ['g_ha', '10 and 60 g'],
    ['kg_ha', '10 and 60 kg'],
    ['ml_100l', '20 and 120 mL'],
    ['l_100l', '20 and 120 L'],
    ['g_100l', '20 and 120 g'],
    ['kg_100l', '20 and 120 kg'],
  ])('2 %s gives %s for a 1,000 L tank and 30 ha at 200 L/ha', (rateUnit, expected) => {
    const [line] = calculateTypedSheet(
      { fieldSize: '30', sprayVolume: '200', tankSize: '1000', rates: [['2', rateUnit]] },
      METRIC_OPTIONS,
    ).lines;
    expect(`${line.perTank} and ${line.perField} ${line.outUnit}`).toBe(expected);
  });
});

describe('worked jobs', () => {
  test('200 ac at 15 gal/ac is six full 500 gal tanks', () => {
    expect(listLoads(calculateTypedSheet({ fieldSize: '200', tankSize: '500' }))).toEqual([
      '6 × 500 gal',
    ]);
  });

  test('90 ac at 20 ac a tank leaves 10 ac for the fifth tank', () => {
    const { tankCount, lastTankAcres, lines } = calculateTypedSheet({ fieldSize: '90' });
    expect([tankCount, lastTankAcres, lines[0].perLastTank].map(Number)).toEqual([5, 10, 320]);
  });

  test.each([
    ['20', '500', '2000', 5],
    ['5', '100', '500', 1],
  ])(
    '%s ha at %s L/ha with a %s L tank has a tank count of %d',
    (fieldSize, sprayVolume, tankSize, expected) => {
      expect(
        calculateTypedSheet({ fieldSize, sprayVolume, tankSize }, METRIC_OPTIONS).tankCount,
      ).toBe(expected);
    },
  );

  test('640 ac at 20 gal/ac is ten full 1,200 gal loads and one of 800 gal', () => {
    const sheet = calculateTypedSheet({ fieldSize: '640', sprayVolume: '20', tankSize: '1200' });
    expect(listLoads(sheet)).toEqual(['10 × 1200 gal', '1 × 800 gal']);
  });

  test('a residual volume reduces the product in the first load only', () => {
    const sheet = calculateTypedSheet({
      fieldSize: '640',
      tankSize: '1200',
      residualVolume: '150',
      rates: [['2', 'pt_ac']],
    });
    expect(listLoads(sheet)).toEqual(['1 × 1200 gal', '7 × 1200 gal']);
    expect(sheet.lines[0].perLoad.map(Number)).toEqual([140, 160]);
  });

  test('190 ac at 15 gal/ac is three equal loads of 950 gal', () => {
    const sheet = calculateTypedSheet({
      fieldSize: '190',
      tankSize: '1200',
      shouldEqualizeLoads: true,
    });
    expect(listLoads(sheet)).toEqual(['3 × 950 gal']);
  });

  test('a residual volume above the equal share is a first load with no product', () => {
    const sheet = calculateTypedSheet({
      fieldSize: '190',
      tankSize: '1200',
      residualVolume: '1050',
      shouldEqualizeLoads: true,
    });
    expect(listLoads(sheet)).toEqual(['1 × 1050 gal', '2 × 900 gal']);
    expect(sheet.lines[0].perLoad.map(Number)).toEqual([0, 1920]);
  });

  test.each(['150', '200'])(
    'a residual volume of %s gal covers a 150 gal job',
    (residualVolume) => {
      const { tankCount, lines } = calculateTypedSheet({ fieldSize: '10', residualVolume });
      expect([tankCount, lines[0].newMixTotal, lines[0].perField].map(Number)).toEqual([0, 0, 320]);
    },
  );

  test('the largest job is one group of loads', () => {
    const sheet = calculateTypedSheet({ fieldSize: '100000', sprayVolume: '200', tankSize: '1' });
    expect(listLoads(sheet)).toEqual(['20000000 × 1 gal']);
  });
});
