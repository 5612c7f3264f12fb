import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createId } from '../../../test/factories/ids';
import { createLog } from '../../../test/factories/logs';
import {
  createTestServices,
  getRecord,
  loadRecords,
  relaunchServices,
} from '../../../test/factories/services';
import { createPlan, createSheet, parseTypedSheet } from '../../../test/factories/sheets';
import { createLoadProgress } from '../loads/loadProgress';
import { saveLoadProgress } from '../loads/saveLoadProgress';
import { calculateJob } from './calculateSheet';
import { describeLine } from './describeSheet';
import { parseSheetForm } from './parseSheetForm';
import { formatRate } from './rates';
import { deleteSheet, saveSheet } from './sheetActions';
import { createSheetFormValues } from './sheetFormValues';

const SHEET_ID = createId(1);

afterEach(() => jest.useRealTimers());

async function saveAndReopenSheet(plan) {
  const services = createTestServices();
  await saveSheet(services, SHEET_ID, plan);
  const [sheet] = await loadRecords((await relaunchServices(services)).sheets);
  return sheet;
}

function describeInMetric(sheet) {
  const [line] = sheet.lines;
  return [
    formatRate(line, METRIC_OPTIONS),
    createSheetFormValues(sheet, METRIC_OPTIONS).fieldSizeAc.text,
    describeLine(line, calculateJob(sheet), METRIC_OPTIONS).amounts.at(-1),
  ];
}

test('5 g/ha on 17.26 ha reopens as typed, with 86.3 g', async () => {
  const { plan } = parseTypedSheet({ fieldSize: '17.26', rates: [['5', 'g_ha']] }, METRIC_OPTIONS);
  expect(describeInMetric(await saveAndReopenSheet(plan))).toMatchObject([
    '5 g/ha',
    '17.26',
    { text: '86.3 g' },
  ]);
});

test('750 mL/ha on 10 ha is unchanged by saving in US units', async () => {
  const metricPlan = parseTypedSheet(
    { fieldSize: '10', rates: [['750', 'ml_ha']] },
    METRIC_OPTIONS,
  ).plan;
  const { plan } = parseSheetForm(createSheetFormValues(metricPlan, US_OPTIONS), US_OPTIONS);
  expect(plan).toEqual(metricPlan);
  expect(describeInMetric(await saveAndReopenSheet(plan))).toMatchObject([
    '750 mL/ha',
    '10',
    { compoundText: '7.5 L' },
  ]);
});

test('an edit keeps createdAt and advances updatedAt after the clock is set back', async () => {
  jest.useFakeTimers({ now: Date.parse('2020-01-01T00:00:00Z') });
  const services = createTestServices();
  await services.sheets.saveRecord(createSheet());
  await saveSheet(services, SHEET_ID, createPlan({ name: 'Edited' }));
  expect(getRecord(services.sheets, SHEET_ID)).toMatchObject({
    createdAt: '2026-06-09T08:00:00.000+00:00',
    updatedAt: '2026-06-09T08:00:00.001+00:00',
  });
});

test('deleting a sheet removes its progress and keeps its logs', async () => {
  const services = createTestServices();
  const log = createLog({ mixSheetId: SHEET_ID });
  await saveSheet(services, SHEET_ID, createPlan());
  await saveLoadProgress(
    services,
    { kind: 'sheet', id: SHEET_ID },
    createLoadProgress(createPlan()),
  );
  await services.logs.saveRecord(log);
  await deleteSheet(services, SHEET_ID);
  expect([...services.device.storage.values.keys()]).toEqual([`log:${log.id}`]);
});
