import { createLog, summarizeLogs } from '../../../test/factories/logs';
import { isBackupDue } from './isBackupDue';

const NOW_MS = Date.parse('2026-07-31T00:00:00Z');
const createMidnight = (monthAndDay) => monthAndDay && `2026-${monthAndDay}T00:00:00Z`;

test.each([
  ['07-01', '07-01', null, true],
  ['07-02', '07-02', null, false],
  ['05-01', '07-30', null, true],
  ['05-01', '05-01', '05-02', false],
  ['05-01', '06-01', '05-02', true],
  ['07-30', '07-30', '01-01', false],
])(
  'for a log created %s and changed %s, with a backup of %s, the result is %s',
  (createdDate, updatedDate, backupDate, expected) => {
    const log = createLog({
      createdAt: createMidnight(createdDate),
      updatedAt: createMidnight(updatedDate),
    });
    expect(isBackupDue(summarizeLogs([log]), createMidnight(backupDate), NOW_MS)).toBe(expected);
  },
);

test('no backup is due without a log', () => {
  expect(isBackupDue([], null, NOW_MS)).toBe(false);
});
