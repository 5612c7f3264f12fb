import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import {
  createDeferred,
  createTestServices,
  flushPromises,
  getRecord,
  startNewLog,
} from '../../../test/factories/services';
import { deleteLog } from './deletedLogs';
import { finishLog } from './logLifecycle';
import { captureLocation, formatAccuracy, isLowAccuracy } from './logLocation';

const LOCATION_FIX = { lat: 42.0311, lon: -93.77462, accuracyM: 5, isApproximate: false };

test('Start saves a location fix', async () => {
  const services = createTestServices();
  const logId = await startNewLog(services);
  expect(getRecord(services.logs, logId).locationFix).toEqual(LOCATION_FIX);
});

test.each(['denied', 'services_off', 'timed_out'])(
  'a retake that ends as %s keeps the earlier fix',
  async (kind) => {
    const services = createTestServices();
    const logId = await startNewLog(services);
    services.device.location.result = { kind };
    await captureLocation(services, logId);
    expect(getRecord(services.logs, logId).locationFix).toEqual(LOCATION_FIX);
    expect(services.locationStatuses.getState()).toEqual({ [logId]: kind });
  },
);

test.each([
  ['finished', finishLog],
  ['deleted', deleteLog],
  ['erased', ({ logs }, logId) => logs.removeRecord(logId)],
])('a fix that arrives after the log is %s is not stored', async (_, closeLog) => {
  const services = createTestServices();
  const request = createDeferred();
  services.device.location.result = request.promise;
  await closeLog(services, await startNewLog(services));
  const storedValues = new Map(services.device.storage.values);

  request.resolve({ kind: 'located', ...LOCATION_FIX });
  await flushPromises();
  expect(services.device.storage.values).toEqual(storedValues);
});

test.each([
  [{ accuracyM: 100 }, false],
  [{ accuracyM: 100.1 }, true],
  [{ accuracyM: null }, false],
  [{ isApproximate: true }, true],
])('isLowAccuracy of a fix with %j is %s', (overrides, expected) => {
  expect(isLowAccuracy({ ...LOCATION_FIX, ...overrides })).toBe(expected);
});

test.each([
  [5, '± 16 ft', US_OPTIONS],
  [5, '± 5 m', METRIC_OPTIONS],
  [null, 'Accuracy unknown', US_OPTIONS],
])('an accuracy of %s m is shown as %s', (accuracyM, expected, options) => {
  expect(formatAccuracy({ ...LOCATION_FIX, accuracyM }, options)).toBe(expected);
});
