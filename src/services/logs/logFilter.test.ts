import { createId } from '../../../test/factories/ids';
import { createLog, createLogLine, summarizeLogs } from '../../../test/factories/logs';
import { EMPTY_LOG_FILTER, filterLogs, listFilterNames, toggleYear } from './logFilter';
import { groupByMonth, sumAreaAc } from './logSummaries';

const summaries = summarizeLogs([
  createLog({
    id: createId(1),
    segments: [{ start: '2025-12-31T22:00:00-06:00', end: '2025-12-31T23:00:00-06:00' }],
    details: { fieldName: 'East', customerName: 'Smithson' },
    notes: 'Left a buffer by Peña’s pond',
  }),
  createLog({
    id: createId(2),
    calendarDate: '2026-06-01',
    details: { fieldName: 'West', areaTreatedAc: '40.5' },
    lines: [
      createLogLine('1', 'qt_ac', {
        name: 'AAtrex',
        activeIngredients: ['atrazine'],
        isRestrictedUse: true,
      }),
    ],
  }),
  createLog({ id: createId(3), details: { fieldName: 'North', customerName: 'SMITH', crop: '' } }),
  createLog({
    id: createId(4),
    details: { fieldName: 'Deleted' },
    deletedAt: '2026-06-11T00:00:00Z',
  }),
]);

test.each([
  [{}, ['North', 'West', 'East']],
  [{ dateRange: { startDate: '2025-01-01', endDate: '2025-12-31' } }, ['East']],
  [{ dateRange: { startDate: '2026-06-01', endDate: '2026-06-10' } }, ['North', 'West']],
  [{ fieldName: 'west' }, ['West']],
  [{ customerName: 'Smith' }, ['North', 'West']],
  [{ productName: 'AAtrex' }, ['West']],
  [{ isRestrictedUseOnly: true }, ['West']],
  [{ isIncompleteOnly: true }, ['North']],
  [{ isIncompleteOnly: true, isRestrictedUseOnly: true }, []],
  [{ query: 'smith ATRAZ' }, ['West']],
  [{ query: "pena's" }, ['East']],
  [{ query: '(.*' }, []],
])('the filter %j shows %j', (criteria, expected) => {
  expect(
    filterLogs(summaries, { ...EMPTY_LOG_FILTER, ...criteria }).map(
      ({ log }) => log.details.fieldName,
    ),
  ).toEqual(expected);
});

test('names that differ only in case are offered once', () => {
  expect(listFilterNames(summaries, 'customerName')).toEqual(['SMITH', 'Smithson']);
});

test('months follow the zone of each record and total its area', () => {
  expect(
    [...groupByMonth(summaries)].map(([month, group]) => `${month}: ${sumAreaAc(group)}`),
  ).toEqual(['2026-06: 140.5', '2025-12: 100']);
});

test.each([
  [['2026'], { startDate: '2026-01-01', endDate: '2026-12-31' }],
  [['2026', '2025'], { startDate: '2025-01-01', endDate: '2026-12-31' }],
  [['2026', '2025', '2026'], { startDate: '2025-01-01', endDate: '2025-12-31' }],
  [['2026', '2025', '2025'], { startDate: '2026-01-01', endDate: '2026-12-31' }],
  [['2026', '2026'], null],
])('toggling the years %j selects %j', (years, expected) => {
  expect(years.reduce(toggleYear, null)).toEqual(expected);
});
