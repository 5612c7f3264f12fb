import { createLog, createLogLine } from '../../../test/factories/logs';
import { createRemainderDraft, duplicateLogPlan } from './logSheetDrafts';

test('a duplicate has the corrected rate and spray volume of the record', () => {
  const log = createLog({ lines: [createLogLine('24')], details: { sprayVolumeGpa: '20' } });
  expect(duplicateLogPlan(log)).toMatchObject({
    sprayVolumeGpa: '20',
    tankSizeGal: '300',
    lines: [{ rate: '24' }],
  });
});

test('the remainder is the untreated part of the same field', () => {
  expect(createRemainderDraft(createLog({ details: { areaTreatedAc: '62.5' } }))).toMatchObject({
    fieldName: 'North 100',
    fieldSizeAc: '37.5',
  });
});

test.each(['99.95', '100', '120', null])(
  'treating %s ac of 100 ac leaves no remainder',
  (areaTreatedAc) => {
    expect(createRemainderDraft(createLog({ details: { areaTreatedAc } }))).toBeNull();
  },
);
