import { createId } from '../../../test/factories/ids';
import { createProduct } from '../../../test/factories/products';
import { createLine, createPlan, createSheet } from '../../../test/factories/sheets';
import { findLastLine, findRateOutliers, getSheetHistory, searchSheets } from './sheetHistory';

const sheets = [
  createSheet({
    id: createId(1),
    fieldName: 'north 100',
    lines: [createLine('8')],
    updatedAt: '2026-06-10T01:00:00+00:00',
  }),
  createSheet({
    id: createId(2),
    lines: [createLine('32')],
    updatedAt: '2026-06-09T21:00:00-05:00',
  }),
  createSheet({
    id: createId(3),
    name: 'Corn pre',
    fieldName: 'Peña’s',
    lines: [createLine('1', 'qt_ac', { name: 'Atrazine 4L' })],
  }),
];
const history = getSheetHistory(new Map(sheets.map((sheet) => [sheet.id, sheet])));

function listOutliers(line, savedLines = []) {
  return findRateOutliers(createPlan({ lines: [line] }), savedLines, history).map(
    ({ factor, direction }) => `${factor} times ${direction}`,
  );
}

test('the last rate is from the sheet saved last, whatever its time zone', () => {
  expect(findLastLine(history, createProduct()).rate).toBe('32');
});

test('each field is offered once, from its latest sheet', () => {
  expect(history.fieldSheets.map(({ fieldName }) => fieldName)).toEqual(['North 100', 'Peña’s']);
});

test.each(['CORN', "pena's", 'atraz pre'])('the query %j finds one sheet', (query) => {
  expect(searchSheets(sheets, query)).toEqual([sheets[2]]);
});

test.each([
  ['32', 'pt_ac', ['16 times more']],
  ['2', 'fl_oz_ac', ['16 times less']],
  ['129.6', 'fl_oz_ac', ['4.05 times more']],
  ['10', 'pct_vv', ['6 times more']],
  ['128', 'fl_oz_ac', []],
  ['8', 'fl_oz_ac', []],
  ['2', 'pt_ac', []],
  ['2.3', 'l_ha', []],
])('after 32 fl oz/ac, %s %s gives the outliers %j', (rate, rateUnit, expected) => {
  expect(listOutliers(createLine(rate, rateUnit))).toEqual(expected);
});

test('a rate that the sheet already had is not an outlier', () => {
  expect(listOutliers(createLine('2'), [createLine('2')])).toEqual([]);
});

test('the first rate of a product is not an outlier', () => {
  expect(listOutliers(createLine('900', 'fl_oz_ac', { name: 'New' }))).toEqual([]);
});

test('a product that became dry is not compared with its liquid rate', () => {
  expect(listOutliers(createLine('1', 'oz_ac'))).toEqual([]);
});
