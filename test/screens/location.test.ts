import { screen } from '@testing-library/react-native';

import type { LocationResult } from '../../src/services/device/LocationService';
import { createDeferred } from '../factories/services';
import { tapButton } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { finishLog, openDraftLog, startLog } from '../support/flows';
import { expectNoText, expectText } from '../support/queries';
import { renderApp } from '../support/renderApp';

const LOCATED_RESULT = {
  kind: 'located',
  lat: 41.5,
  lon: -93.25,
  accuracyM: 5,
  isApproximate: false,
} as const;
const COORDINATES = '41.50000, -93.25000';

async function startLogWithResult(result: LocationResult | Promise<LocationResult>) {
  const app = await renderApp();
  app.device.location.result = result;
  if ('kind' in result && (result.kind === 'denied' || result.kind === 'services_off')) {
    app.device.location.permissionStatus = result.kind;
  }
  await startLog();
  return app;
}

function queryMap() {
  return screen.queryByTestId('location-map', { includeHiddenElements: true });
}

describe('a location fix', () => {
  it('is shown on the map with its coordinates and accuracy', async () => {
    await startLogWithResult(LOCATED_RESULT);

    expectText(COORDINATES, '± 16 ft');
    expect(queryMap()).toHaveTextContent('Map of 41.5, -93.25');
  });

  it('is shown as coordinates in a build without a map', async () => {
    const { device } = await renderApp({ nativeComponents: { LocationMap: null } });
    device.location.result = LOCATED_RESULT;

    await startLog();

    expectText(COORDINATES);
    expect(queryMap()).toBeNull();
  });

  it.each([
    [100, '± 328 ft'],
    [101, 'Low accuracy · ± 331 ft'],
    [null, 'Accuracy unknown'],
  ])('with accuracyM %s has the badge "%s"', async (accuracyM, expectedBadge) => {
    await startLogWithResult({ ...LOCATED_RESULT, accuracyM });

    expectText(expectedBadge);
  });

  it('can be taken on a draft', async () => {
    const { device } = await renderApp();
    device.location.result = LOCATED_RESULT;
    await openDraftLog();

    await tapButton('Get location');

    expectText('Not started', COORDINATES);
  });

  it('is replaced by a retake', async () => {
    const { device } = await startLogWithResult({ ...LOCATED_RESULT, lat: 40 });
    device.location.result = LOCATED_RESULT;

    await tapButton('Retake location');

    expectText(COORDINATES);
  });

  it('is kept when a retake fails', async () => {
    const { device } = await startLogWithResult(LOCATED_RESULT);
    device.location.result = { kind: 'timed_out' };

    await tapButton('Retake location');

    expectText(COORDINATES);
  });
});

describe('a pending location request', () => {
  it('does not delay Start', async () => {
    await startLogWithResult(new Promise(() => {}));

    expectText('Running', 'Finding your location…');
  });

  it('does not change the log when it resolves after Finish', async () => {
    const request = createDeferred<LocationResult>();
    const app = await startLogWithResult(request.promise);
    await finishLog();
    const logsAtFinish = await app.readStoredLogs();

    await dispatchEvent(() => request.resolve(LOCATED_RESULT));

    expect(await app.readStoredLogs()).toEqual(logsAtFinish);
  });
});

describe('the location banner', () => {
  it.each<[string, LocationResult]>([
    ['Location is switched off', { kind: 'services_off' }],
    ['No GPS fix yet', { kind: 'timed_out' }],
    ['Precise location is off', { ...LOCATED_RESULT, isApproximate: true }],
  ])('reads "%s" while the log runs', async (expectedTitle, result) => {
    await startLogWithResult(result);

    expectText('Running', expectedTitle);
  });

  it('still explains a denied permission after a restart', async () => {
    const app = await startLogWithResult({ kind: 'denied' });

    await app.restartApp();
    await tapButton(/^Open the running log/);

    expectText('Tankside can’t use your location');
  });

  it('disappears once the permission is granted in the system settings', async () => {
    const { device } = await startLogWithResult({ kind: 'denied' });
    device.location.permissionStatus = 'granted';
    device.location.result = LOCATED_RESULT;

    await dispatchEvent(() => device.system.emitForeground());

    expectNoText('Tankside can’t use your location');
  });
});
