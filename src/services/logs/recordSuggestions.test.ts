import { createId } from '../../../test/factories/ids';
import { createLog, summarizeLogs } from '../../../test/factories/logs';
import { createProduct } from '../../../test/factories/products';
import {
  findIntervalSource,
  listDistinctDetails,
  listSuggestionSources,
} from './recordSuggestions';

test('logs of the same field are suggested before newer ones', () => {
  const log = createLog({ id: createId(1) });
  const sameFieldLog = createLog({ id: createId(2), calendarDate: '2025-06-01' });
  const newerLog = createLog({ id: createId(3), details: { fieldName: 'South' } });
  expect(listSuggestionSources(summarizeLogs([log, sameFieldLog, newerLog]), log)).toEqual([
    sameFieldLog,
    newerLog,
  ]);
});

test('each earlier value is suggested once', () => {
  const logs = ['Corn', '', 'Wheat', 'Corn'].map((crop) => createLog({ details: { crop } }));
  expect(listDistinctDetails(logs, 'crop').map(({ crop }) => crop)).toEqual(['Corn', 'Wheat']);
});

describe('intervals', () => {
  const product = createProduct();

  test('are suggested for the same products on the same crop', () => {
    expect(findIntervalSource([createLog()], [product], 'soybeans').preharvestIntervalDays).toBe(
      '30',
    );
  });

  test.each([
    ['another crop', [product], 'Corn'],
    ['an added product', [product, createProduct({ name: 'Other' })], 'Soybeans'],
  ])('are not suggested for %s', (_, products, crop) => {
    expect(findIntervalSource([createLog()], products, crop)).toBeUndefined();
  });

  test('are not suggested when the crop of both logs is unknown', () => {
    expect(
      findIntervalSource([createLog({ details: { crop: '' } })], [product], ''),
    ).toBeUndefined();
  });
});
