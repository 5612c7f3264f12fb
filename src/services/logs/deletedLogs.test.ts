import { createLog, summarizeLogs } from '../../../test/factories/logs';
import {
  createTestServices,
  getRecord,
  loadRecords,
  startNewLog,
} from '../../../test/factories/services';
import {
  countRemainingRetentionDays,
  deleteLog,
  listDeletedLogs,
  purgeExpiredLogs,
  restoreDeletedLog,
} from './deletedLogs';
import { isActiveLog } from './logSchema';

const log = createLog();

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2026-07-01T12:00:00Z') });
  services = createTestServices();
  await services.logs.saveRecord(log);
  await deleteLog(services, log.id);
});
afterEach(() => jest.useRealTimers());

test('a deleted log moves from the list to the deleted logs, for 30 days', async () => {
  const logs = await loadRecords(services.logs);
  expect(summarizeLogs(logs)).toEqual([]);
  expect(listDeletedLogs(logs).map(countRemainingRetentionDays)).toEqual([30]);
});

test('a restored log is whole, with its weather', async () => {
  await restoreDeletedLog(services, log.id);
  expect(getRecord(services.logs, log.id)).toEqual({
    ...log,
    updatedAt: '2026-07-01T12:00:00.001+00:00',
  });
});

test('restoring a log that was deleted while running creates no second active log', async () => {
  const deletedLogId = await startNewLog(services);
  await deleteLog(services, deletedLogId);
  const activeLogId = await startNewLog(services);
  await restoreDeletedLog(services, deletedLogId);
  expect((await loadRecords(services.logs)).filter(isActiveLog)).toMatchObject([
    { id: activeLogId },
  ]);
});

test.each([
  ['2026-07-31T11:59:59Z', 1],
  ['2026-07-31T12:00:00Z', 0],
  ['2020-01-01T00:00:00Z', 1],
])('a purge at %s leaves a log count of %d', async (timestamp, expected) => {
  jest.setSystemTime(Date.parse(timestamp));
  await purgeExpiredLogs(services);
  expect(services.device.storage.values.size).toBe(expected);
});

test('a purge keeps a log whose restoration is still being written', async () => {
  jest.setSystemTime(Date.parse('2026-08-01T00:00:00Z'));
  await services.logs.loadAllRecords();
  await Promise.all([purgeExpiredLogs(services), restoreDeletedLog(services, log.id)]);
  expect(await loadRecords(services.logs)).toMatchObject([{ id: log.id, deletedAt: null }]);
});
