import { createId } from '../../../test/factories/ids';
import { createLog, createLogLine } from '../../../test/factories/logs';
import { createDraftLog } from './createLog';
import { listMissingDetails } from './listMissingDetails';

const createUnregisteredLine = (category) => ({
  ...createLogLine('1', 'pt_ac', { category }),
  registrationNumber: '',
});

test.each([
  ['a complete record', {}],
  ['an interval of 0', { details: { preharvestIntervalDays: '0' } }],
  ['an adjuvant without a registration number', { lines: [createUnregisteredLine('adjuvant')] }],
])('%s has no missing detail', (_, overrides) => {
  expect(listMissingDetails(createLog(overrides))).toEqual([]);
});

test('a pesticide needs its rate and registration number', () => {
  const lines = [{ ...createUnregisteredLine('herbicide'), rate: null }];
  expect(listMissingDetails(createLog({ lines }))).toEqual([
    'Rate of Test Product',
    'Registration number of Test Product',
  ]);
});

test('an empty log lacks every detail', () => {
  expect(listMissingDetails(createDraftLog(createId(1), 'UTC', null))).toEqual([
    'Field or site',
    'Crop',
    'Target pest',
    'Customer or farm',
    'Address',
    'Applicator',
    'License number',
    'Equipment',
    'Nozzle',
    'Area treated',
    'Spray volume',
    'Re-entry interval',
    'Pre-harvest interval',
    'Products',
    'Wind and temperature',
  ]);
});
