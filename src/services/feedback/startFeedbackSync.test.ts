import { createFeedbackReport } from '../../../test/factories/feedbackReports';
import {
  createTestServices,
  flushPromises,
  getRecord,
  relaunchServices,
} from '../../../test/factories/services';
import { enqueueFeedback } from './feedbackQueue';
import { startFeedbackSync } from './startFeedbackSync';

const MINUTE_MS = 60_000;
const report = createFeedbackReport();

let services;
let stopSync;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  services = createTestServices();
  stopSync = startFeedbackSync(services);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function getSettledStatus() {
  await flushPromises();
  return getRecord(services.feedbackReports, report.id).status;
}

async function enqueueWhileOffline() {
  services.api.feedbackOutcome = 'unavailable';
  await enqueueFeedback(services, report);
  expect(await getSettledStatus()).toBe('queued');
  services.api.feedbackOutcome = 'success';
}

test('a new report is sent at once', async () => {
  await flushPromises();
  await enqueueFeedback(services, report);
  expect(await getSettledStatus()).toBe('sent');
});

test.each([
  ['reconnect', ({ connectivity }) => connectivity.emitReconnect()],
  ['foreground', ({ system }) => system.emitForeground()],
])('a queued report is sent on %s', async (_, emitEvent) => {
  await enqueueWhileOffline();
  emitEvent(services.device);
  expect(await getSettledStatus()).toBe('sent');
});

test('a queued report is sent at the next launch', async () => {
  await enqueueWhileOffline();
  stopSync();
  services = await relaunchServices(services);
  stopSync = startFeedbackSync(services);
  expect(await getSettledStatus()).toBe('sent');
});

test('the retry delay doubles from 1 minute to a cap of 30', async () => {
  const attemptMinutes = [];
  services.api.sendFeedback = async () => {
    attemptMinutes.push(Date.now() / MINUTE_MS);
    return { kind: 'unavailable' };
  };
  await flushPromises();
  await enqueueFeedback(services, report);
  await jest.advanceTimersByTimeAsync(100 * MINUTE_MS);
  expect(attemptMinutes).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('nothing is sent after the sync stops', async () => {
  await enqueueWhileOffline();
  stopSync();
  services.device.connectivity.emitReconnect();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(await getSettledStatus()).toBe('queued');
});
