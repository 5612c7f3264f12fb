import { parse } from 'papaparse';

import { COMMA_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLog, createLogLine, createWeatherSnapshot } from '../../../test/factories/logs';
import { TEST_FORECAST } from '../../../test/fakes/FakeApiClient';
import { TEXT_DETAIL_NAMES } from '../logs/logFields';
import { renderLogsCsv } from './logsCsv';

async function renderRows(logs, options = US_OPTIONS) {
  return parse(await renderLogsCsv(logs, options), { header: true, skipEmptyLines: true }).data;
}

async function renderRow(overrides, options) {
  return (await renderRows([createLog(overrides)], options))[0];
}

test('each product applied has a row', async () => {
  const lines = [createLogLine(), createLogLine('17', 'lb_100gal', { name: 'AMS' })];
  expect(await renderRows([createLog({ lines })])).toMatchObject([
    { Product: 'Test Product', Rate: '32', 'Total applied': '3200', 'Total unit': 'fl oz' },
    { Product: 'AMS', 'Rate unit': 'lb/100 gal', 'Total applied': '255', 'Total unit': 'lb' },
  ]);
});

test('a log without products has one row', async () => {
  expect(await renderRows([createLog({ lines: [] })])).toMatchObject([
    { Product: '', 'Total applied': '', 'Field or site': 'North 100' },
  ]);
});

test.each([
  [',', US_OPTIONS],
  [';', COMMA_OPTIONS],
])('the file has a byte order mark, the delimiter %j and CRLF', async (delimiter, options) => {
  expect(await renderLogsCsv([createLog()], options)).toMatch(
    new RegExp(`^\uFEFFDate${delimiter}Start.*\r\n.*\r\n$`),
  );
});

test('numbers follow the units and the decimal separator', async () => {
  expect(await renderRow({}, COMMA_OPTIONS)).toMatchObject({
    'Area treated (ha)': '40,4686',
    'Temperature (°C)': '25',
    Longitude: '-93,77462',
  });
});

test('an unknown number is empty, not 0', async () => {
  expect(
    await renderRow({ details: { reentryIntervalHours: null, preharvestIntervalDays: '0' } }),
  ).toMatchObject({
    'Re-entry interval (hours)': '',
    'Pre-harvest interval (days)': '0',
  });
});

test.each(['2026-06-10T21:45:00.000-05:00', '2026-06-10T20:45:00.000-06:00'])(
  'a job that ends at %s is exported in the zone of its start',
  async (end) => {
    const segments = [{ start: '2026-06-10T20:30:00.000-05:00', end }];
    expect(
      await renderRow({
        timeZone: 'America/Chicago',
        segments,
        createdAt: '2026-06-11T08:00:00.000-05:00',
      }),
    ).toMatchObject({
      Date: '2026-06-10',
      Start: '2026-06-10 20:30',
      End: '2026-06-10 21:45',
      'Time zone': 'America/Chicago (UTC-05:00)',
      'Spraying time (min)': '75',
    });
  },
);

test.each(['100-1234-5678', 'PCP 01234', '62719-695'])(
  'the registration number %s is unchanged',
  async (registrationNumber) => {
    const row = await renderRow({ lines: [{ ...createLogLine(), registrationNumber }] });
    expect(row['Registration number']).toBe(registrationNumber);
  },
);

test.each(['He said "stop", then; left\r\nat 5 🌽', '2,4-D Amine', 'Mayfield 40', '80 North'])(
  'the text %j reads back unchanged',
  async (notes) => {
    expect((await renderRow({ notes })).Notes).toBe(notes);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '＝1'])(
  'the formula %j is marked as text',
  async (notes) => {
    expect((await renderRow({ notes })).Notes).toBe(`'${notes}`);
  },
);

test.each(['00123', '1E5', '7969-10', '10-34-0', '3/4', '10:30', 'May 40', 'MAR-1', '12 June'])(
  '%j, which a spreadsheet would convert, is marked as text',
  async (fieldName) => {
    expect((await renderRow({ details: { fieldName } }))['Field or site']).toBe(`'${fieldName}`);
  },
);

test('no cell starts a formula, whichever text holds one', async () => {
  const formula = '=1+1';
  const snapshot = createWeatherSnapshot({
    ...TEST_FORECAST,
    conditionText: formula,
    attribution: formula,
  });
  const row = await renderRow({
    details: Object.fromEntries(TEXT_DETAIL_NAMES.map((name) => [name, formula])),
    lines: [
      {
        ...createLogLine(null, 'pt_ac', { name: formula, ingredientStatement: formula }),
        registrationNumber: formula,
      },
    ],
    timeZone: formula,
    weatherSnapshots: [snapshot, snapshot],
    corrections: [
      { correctedAt: snapshot.takenAt, label: formula, previousValue: formula, newValue: formula },
    ],
  });
  expect(Object.values(row).filter((cell) => cell.startsWith('='))).toEqual([]);
});
