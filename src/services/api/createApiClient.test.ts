/**
 * The Node environment resolves axios to its HTTP adapter, which can reach the fake server.
 *
 * @jest-environment node
 */
import { createFakeServerData, FIXED_WEATHER } from '../../../dev/fakeServer/routeRequest';
import { startFakeServer } from '../../../dev/fakeServer/startFakeServer';
import { createCatalog } from '../../../test/factories/catalogs';
import { createFeedbackReport } from '../../../test/factories/feedbackReports';
import { getRecord } from '../../../test/factories/services';
import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { getCatalog, refreshCatalog } from '../catalog/refreshCatalog';
import { createServices } from '../createServices';
import { enqueueFeedback, flushFeedbackQueue } from '../feedback/feedbackQueue';
import { createApiClient } from './createApiClient';

const SHORT_TIMEOUT_MS = 300;
const report = createFeedbackReport();
const position = { lat: 42.0311, lon: -93.77462 };

let server;
let services;

beforeEach(async () => {
  server = await startFakeServer(createFakeServerData(createCatalog(1)));
  services = createServices(createFakeDevice(), createApiClient(server.url));
});

afterEach(() => server.stopServer());

async function runWithFault(switches, operation) {
  const previousSwitches = { ...server.switches };
  const isSlow = switches.delayMs > 0 || switches.bodyFault === 'slow';
  const api = isSlow ? createApiClient(server.url, SHORT_TIMEOUT_MS) : services.api;
  Object.assign(server.switches, switches);
  const result = await operation({ ...services, api });
  Object.assign(server.switches, previousSwitches);
  return result;
}

function getQueueState() {
  const { status } = getRecord(services.feedbackReports, report.id);
  return { status, queuedIds: services.feedbackQueue.state.getState() };
}

const TEMPORARY_FAULTS = [
  ['a closed connection', { isOffline: true }],
  ['a timeout', { delayMs: 60_000 }],
  ['a slow body', { bodyFault: 'slow' }],
  ['a truncated body', { bodyFault: 'truncated' }],
  ['a 200 with HTML', { bodyFault: 'html' }],
  ...[500, 502, 503, 408, 429].map((status) => [`status ${status}`, { refusalStatus: status }]),
];
const PERMANENT_FAULTS = [400, 404, 413, 422].map((status) => [
  `status ${status}`,
  { refusalStatus: status },
]);
const ALL_FAULTS = [...TEMPORARY_FAULTS, ...PERMANENT_FAULTS];

describe('catalog', () => {
  test('downloads a newer version', async () => {
    expect(await refreshCatalog(services)).toBe('updated');
    expect(getCatalog(services)).toEqual(createCatalog(1));
  });

  test('reads status 204 as current', async () => {
    server.data.catalog = createCatalog(0);
    expect(await refreshCatalog(services)).toBe('current');
  });

  test.each(ALL_FAULTS)('keeps the stored copy after %s', async (_, switches) => {
    await refreshCatalog(services);
    const storedValues = new Map(services.device.storage.values);
    server.data.catalog = createCatalog(2);

    expect(await runWithFault(switches, refreshCatalog)).toBe('unavailable');
    expect(getCatalog(services)).toEqual(createCatalog(1));
    expect(services.device.storage.values).toEqual(storedValues);
  });
});

describe('feedback', () => {
  beforeEach(() => enqueueFeedback(services, report));

  test.each(TEMPORARY_FAULTS)(
    'stays queued after %s, and arrives once on retry',
    async (_, switches) => {
      await runWithFault(switches, flushFeedbackQueue);
      expect(getQueueState()).toEqual({ status: 'queued', queuedIds: [report.id] });

      await flushFeedbackQueue(services);
      expect(getQueueState()).toEqual({ status: 'sent', queuedIds: [] });
      expect([...server.data.reportsById.keys()]).toEqual([report.id]);
    },
  );

  test.each(PERMANENT_FAULTS)('is rejected after %s, and not retried', async (_, switches) => {
    await runWithFault(switches, flushFeedbackQueue);
    await flushFeedbackQueue(services);
    expect(getQueueState()).toEqual({ status: 'rejected', queuedIds: [] });
    expect(server.data.reportsById.size).toBe(0);
  });
});

describe('weather', () => {
  test('sends the position rounded to two decimal places', async () => {
    await services.api.fetchWeather(position);
    expect(server.data.lastWeatherQuery).toBe('?lat=42.03&lon=-93.77');
  });

  test('returns the forecast', async () => {
    expect(await services.api.fetchWeather(position)).toEqual({
      kind: 'success',
      data: FIXED_WEATHER,
    });
  });

  test.each([
    ['a provider error', null],
    ['a missing wind speed', { ...FIXED_WEATHER, windSpeedMph: null }],
    ['an impossible temperature', { ...FIXED_WEATHER, tempF: 900 }],
  ])('returns no forecast after %s', async (_, weather) => {
    server.data.weather = weather;
    expect(await services.api.fetchWeather(position)).toEqual({ kind: 'unavailable' });
  });

  test.each(TEMPORARY_FAULTS)('is unavailable after %s', async (_, switches) => {
    const result = await runWithFault(switches, ({ api }) => api.fetchWeather(position));
    expect(result).toEqual({ kind: 'unavailable' });
  });
});
