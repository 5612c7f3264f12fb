import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createId } from '../../../test/factories/ids';
import { createLog, createLogLine, summarizeLogs } from '../../../test/factories/logs';
import { EMPTY_LOG_FILTER } from '../logs/logFilter';
import { createExportContent, planLogExports } from './exportLogs';

function summarizeOverrides(overridesList) {
  return summarizeLogs(
    overridesList.map((overrides, index) => createLog({ id: createId(index), ...overrides })),
  );
}

function planExportsOfSize(logCount, format) {
  return planLogExports(summarizeOverrides(Array(logCount).fill({})), EMPTY_LOG_FILTER, format);
}

/** Returns the PDF's text, with a vertical bar between elements. */
async function renderPdfText(overridesList) {
  const [logExport] = planLogExports(summarizeOverrides(overridesList), EMPTY_LOG_FILTER, 'pdf');
  const { file } = await createExportContent(logExport, 'pdf', US_OPTIONS);
  return file.html.replace(/(<[^>]+>)+/g, '|');
}

test.each([
  [0, 'pdf', []],
  [300, 'pdf', [300]],
  [301, 'pdf', [300, 1]],
  [601, 'pdf', [300, 300, 1]],
  [601, 'csv', [601]],
])('%d records as %s come in parts of %j', (logCount, format, expected) => {
  expect(planExportsOfSize(logCount, format).map(({ summaries }) => summaries.length)).toEqual(
    expected,
  );
});

test('the parts of a PDF hold every record once', async () => {
  const contents = await Promise.all(
    planExportsOfSize(301, 'pdf').map((part) => createExportContent(part, 'pdf', US_OPTIONS)),
  );
  const footers = contents.flatMap(({ file }) => file.html.match(/Record [\d-]{36}/g));
  expect([footers.length, new Set(footers).size]).toEqual([301, 301]);
});

test('a part has its dates and number in its file name', async () => {
  const { file } = await createExportContent(planExportsOfSize(301, 'pdf')[1], 'pdf', US_OPTIONS);
  expect(file.name).toBe('Application records 2026-06-10 to 2026-06-10 part 2 of 2.pdf');
});

test('an export holds the finished records that pass the filter, oldest first', () => {
  const summaries = summarizeOverrides([
    { calendarDate: '2026-05-01' },
    { calendarDate: '2025-05-01' },
    { status: 'paused' },
    { deletedAt: '2026-06-11T00:00:00Z' },
    { details: { customerName: 'Smithson' } },
  ]);
  const [logExport] = planLogExports(
    summaries,
    { ...EMPTY_LOG_FILTER, customerName: 'Smith' },
    'csv',
  );
  expect(logExport.summaries.map(({ calendarDate }) => calendarDate)).toEqual([
    '2025-05-01',
    '2026-05-01',
  ]);
});

describe('product totals', () => {
  test('add amounts in different units', async () => {
    expect(await renderPdfText([{}, { lines: [createLogLine('1', 'pt_ac')] }])).toContain(
      '|Test Product|524-549|2|200 ac|37 gal 2 qt|',
    );
  });

  test('say how many records have no total', async () => {
    expect(await renderPdfText([{}, { details: { areaTreatedAc: null } }])).toContain(
      '|2|100 ac|25 gal|Plus 1 record with no total|',
    );
  });

  test('keep the dry and liquid versions of a product apart', async () => {
    expect(await renderPdfText([{}, { lines: [createLogLine('2', 'lb_ac')] }])).toContain(
      '|1|100 ac|200 lb|Test Product|524-549|1|100 ac|25 gal|',
    );
  });
});
