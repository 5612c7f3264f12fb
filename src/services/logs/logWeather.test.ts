import { createLog, createWeatherSnapshot } from '../../../test/factories/logs';
import {
  createDeferred,
  createTestServices,
  getRecord,
  saveDraftLog,
  startNewLog,
} from '../../../test/factories/services';
import { TEST_FORECAST } from '../../../test/fakes/FakeApiClient';
import { deleteLog } from './deletedLogs';
import { finishLog } from './logLifecycle';
import { pauseTimer } from './logTransitions';
import { addWeatherSnapshot, captureWeather } from './logWeather';
import { updateLog } from './updateLog';

let services;

beforeEach(() => {
  services = createTestServices();
});

const captureForLog = (logId) => captureWeather(services, getRecord(services.logs, logId));

test('a draft takes a fix, then the forecast for it', async () => {
  const logId = await saveDraftLog(services);
  expect(await captureForLog(logId)).toBe('captured');
  expect(services.api.weatherRequests).toEqual([{ lat: 42.0311, lon: -93.77462 }]);
  expect(getRecord(services.logs, logId).weatherSnapshots).toMatchObject([TEST_FORECAST]);
});

test('without a fix, no request is made', async () => {
  services.device.location.result = { kind: 'denied' };
  expect(await captureForLog(await saveDraftLog(services))).toBe('no_location');
  expect(services.api.weatherRequests).toEqual([]);
});

test.each(['unavailable', 'rejected'])('a request that is %s creates no snapshot', async (kind) => {
  services.api.weatherResult = { kind };
  const logId = await startNewLog(services);
  expect(await captureForLog(logId)).toBe('unavailable');
  expect(getRecord(services.logs, logId).weatherSnapshots).toEqual([]);
});

test('a failed write is reported', async () => {
  const logId = await startNewLog(services);
  services.device.storage.remainingWriteCount = 0;
  expect(await captureForLog(logId)).toBe('write_failed');
});

describe('a late reply', () => {
  /** Runs `changeLog` while the request is pending. Returns the log before and after the reply. */
  async function replyAfter(changeLog) {
    const logId = await startNewLog(services);
    const request = createDeferred();
    services.api.fetchWeather = () => request.promise;
    const capture = captureForLog(logId);
    await changeLog(services, logId);
    const logBeforeReply = getRecord(services.logs, logId);
    request.resolve({ kind: 'success', data: TEST_FORECAST });
    await capture;
    return { logBeforeReply, logAfterReply: getRecord(services.logs, logId) };
  }

  test.each([
    ['finished', finishLog],
    ['deleted', deleteLog],
    ['erased', ({ logs }, logId) => logs.removeRecord(logId)],
  ])('does not change a log that was %s', async (_, closeLog) => {
    const { logBeforeReply, logAfterReply } = await replyAfter(closeLog);
    expect(logAfterReply).toBe(logBeforeReply);
  });

  test('keeps a pause that was made meanwhile', async () => {
    const { logAfterReply } = await replyAfter((_, logId) =>
      updateLog(services, logId, pauseTimer),
    );
    expect(logAfterReply).toMatchObject({ status: 'paused', weatherSnapshots: [TEST_FORECAST] });
  });
});

test('snapshots stay in time order', () => {
  const times = ['2026-06-10T16:00:00Z', '2026-06-10T14:00:00Z', '2026-06-10T10:00:00-05:00'];
  const log = times
    .map((takenAt) => createWeatherSnapshot({ takenAt }))
    .reduce(addWeatherSnapshot, createLog({ weatherSnapshots: [] }));
  expect(log.weatherSnapshots.map(({ takenAt }) => takenAt)).toEqual([
    times[1],
    times[2],
    times[0],
  ]);
});
