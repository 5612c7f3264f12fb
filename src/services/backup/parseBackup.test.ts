import { createBackup } from '../../../test/factories/backups';
import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLog, createLogLine } from '../../../test/factories/logs';
import { createProduct } from '../../../test/factories/products';
import { createLine, createPlan, createSheet } from '../../../test/factories/sheets';
import { createLoadProgress } from '../loads/loadProgress';
import { parseBackup } from './parseBackup';
import { serializeSheetFile } from './sheetFile';
import { BACKUP_FILE_HEADER } from './transferFile';

function parseContents(contents) {
  return parseBackup(
    JSON.stringify({ ...BACKUP_FILE_HEADER, ...createBackup(), ...contents }),
    US_OPTIONS,
  );
}

function createProgressContents(overrides) {
  const { id, updatedAt } = createSheet();
  return {
    loadProgress: [
      { id, updatedAt, progress: { ...createLoadProgress(createPlan()), ...overrides } },
    ],
  };
}

test.each([
  ['The value “logs” is missing or not valid.', { logs: undefined }],
  [
    'Sheet 1: Tank size must be 1 to 10,000 gal.',
    { sheets: [createSheet({ tankSizeGal: '0.5' })] },
  ],
  ['Sheet 2: It is listed twice.', { sheets: [createSheet(), createSheet()] }],
  ['Log 2: Its contents are not valid.', { logs: [createLog(), null] }],
  ['The current mix: A product is listed twice.', { mix: [createProduct(), createProduct()] }],
  [
    'A load in progress: The rate must be more than 0.',
    createProgressContents({ plan: createPlan({ lines: [createLine('0')] }) }),
  ],
  [
    'A load in progress: Its checked steps don’t match its sheet.',
    createProgressContents({ completedStepCount: 3 }),
  ],
  [
    'A load in progress: Its checked steps don’t match its sheet.',
    createProgressContents({ completedLoadCount: 6 }),
  ],
])('refuses the file with the cause "%s"', async (cause, contents) => {
  expect(await parseContents(contents)).toEqual({
    kind: 'invalid',
    message: `This file is damaged. ${cause}`,
  });
});

test.each([
  ['The value “id” is missing or not valid.', { id: '../settings' }],
  ['The value “notes” is missing or not valid.', { notes: 'a'.repeat(5001) }],
  ['The value “createdAt” is missing or not valid.', { createdAt: '2026-02-30T10:00:00Z' }],
  ['The rate can be at most 1,000 fl oz/ac.', { lines: [createLogLine('1001')] }],
  ['A product is listed twice.', { lines: [createLogLine(), createLogLine()] }],
  [
    'Re-entry interval must be 0 to 2,400 hours.',
    { details: { reentryIntervalHours: '999999999999' } },
  ],
  [
    'The end is before the start.',
    { segments: [{ start: '2026-06-10T14:00:00Z', end: '2026-06-10T13:00:00Z' }] },
  ],
  ['Its times don’t match its status.', { status: 'running' }],
  ['Its times don’t match its status.', { segments: [] }],
  ['Enter the tank size.', { status: 'paused', sheetCopy: createPlan({ tankSizeGal: '0' }) }],
  [
    'Its checked steps don’t match its sheet.',
    {
      status: 'paused',
      loadProgress: { ...createLoadProgress(createPlan()), completedStepCount: 9 },
    },
  ],
])('refuses a log with the cause "%s"', async (cause, overrides) => {
  expect((await parseContents({ logs: [createLog(overrides)] })).message).toBe(
    `This file is damaged. Log 1: ${cause}`,
  );
});

test('accepts a checklist whose loads are all mixed', async () => {
  expect((await parseContents(createProgressContents({ completedLoadCount: 5 }))).kind).toBe(
    'valid',
  );
});

test('accepts times that a clock change left in the future and out of order', async () => {
  const segments = [
    { start: '2999-06-10T14:00:00Z', end: '2999-06-10T15:00:00Z' },
    { start: '2026-06-10T15:10:00Z', end: '2026-06-10T16:00:00Z' },
  ];
  expect((await parseContents({ logs: [createLog({ segments })] })).kind).toBe('valid');
});

test('a sheet file is directed to the Sheets tab', async () => {
  expect((await parseBackup(serializeSheetFile(createPlan()), US_OPTIONS)).message).toBe(
    'This file is a mix sheet. Open it with Import on the Sheets tab.',
  );
});
