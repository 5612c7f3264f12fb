import { createDeferred } from '../factories/services';
import { TEST_FORECAST } from '../fakes/FakeApiClient';
import { fillFields, tapButton, tapControl } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { createEntitledDevice } from '../support/fixtures';
import { finishLog, openDraftLog } from '../support/flows';
import { expectNoText, expectText, getButton, listTexts } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('weather capture', () => {
  async function openEntitledDraft() {
    const app = await renderApp({ device: createEntitledDevice() });
    await openDraftLog();
    return app;
  }

  it('attaches the forecast for the location fix before spraying', async () => {
    const { api } = await openEntitledDraft();

    await tapButton('Capture weather');

    expect(api.weatherRequests).toEqual([{ lat: 42.0311, lon: -93.77462 }]);
    expectText('Not started', '6 mph from SW', /74 °F · Partly cloudy/);
  });

  it('labels the values as a forecast and credits the provider', async () => {
    await openEntitledDraft();

    await tapButton('Capture weather');

    expectText(/Forecast .* not a reading at the boom.*US National Weather Service/);
  });

  it('makes no request without a location fix', async () => {
    const { api, device } = await openEntitledDraft();
    device.location.result = { kind: 'timed_out' };

    await tapButton('Capture weather');

    expectText('Capture needs your location');
    expect(api.weatherRequests).toEqual([]);
  });

  it('succeeds on Retry', async () => {
    const { api } = await openEntitledDraft();
    api.weatherResult = { kind: 'unavailable' };
    await tapButton('Capture weather');
    api.weatherResult = { kind: 'success', data: TEST_FORECAST };

    await tapButton('Retry');

    expectText('6 mph from SW');
    expectNoText('Couldn’t get the weather');
  });

  it('keeps several snapshots, newest first', async () => {
    const { api } = await openEntitledDraft();
    await tapButton('Capture weather');
    api.weatherResult = { kind: 'success', data: { ...TEST_FORECAST, windSpeedMph: 8 } };

    await tapButton('Capture weather', 'Show 1 earlier reading');

    expect(listTexts(/mph from SW$/)).toEqual(['8 mph from SW', '6 mph from SW']);
  });

  it('drops a response that arrives after Finish', async () => {
    const app = await openEntitledDraft();
    const response = createDeferred<typeof app.api.weatherResult>();
    jest.spyOn(app.api, 'fetchWeather').mockReturnValue(response.promise);
    await tapButton('Start', 'Capture weather');
    await finishLog();

    await dispatchEvent(() => response.resolve({ kind: 'success', data: TEST_FORECAST }));

    expect(await app.readStoredLogs()).toMatchObject([
      { status: 'finished', weatherSnapshots: [] },
    ]);
  });
});

describe('manual weather, with no entitlement and no location fix', () => {
  async function openWeatherForm(unitSystem: 'us' | 'metric' = 'us') {
    await renderApp({ settings: { unitSystem } });
    await openDraftLog();
    await tapButton('Enter by hand');
  }

  it('saves 18 mph and 96 °F as typed, with a drift caution', async () => {
    await openWeatherForm();

    await fillFields({ 'Wind speed': '18', Temperature: '96' });
    await tapControl('radio', 'W');
    await tapButton('Save weather');

    expectText('18 mph from W', '96 °F', 'Drift caution: wind is above 10 mph');
  });

  it('saves 0 mph without a direction as calm, with the inversion caution', async () => {
    await openWeatherForm();

    await fillFields({ 'Wind speed': '0', Temperature: '60' });
    await tapButton('Save weather');

    expectText('Calm', /an inversion is possible/);
  });

  it('reads back metric values as typed, below zero too', async () => {
    await openWeatherForm('metric');

    await fillFields({ 'Wind speed': '20', Temperature: '2' });
    await tapControl('radio', 'N');
    await tapButton('Switch between above and below zero', 'Save weather');

    expectText('20 km/h from N', '-2 °C', 'Drift caution: wind is above 16.1 km/h');
  });

  it('requires a direction unless the air is calm', async () => {
    await openWeatherForm();

    await fillFields({ 'Wind speed': '5', Temperature: '60' });

    expectText('Choose where the wind comes from.');
    expect(getButton('Save weather')).toBeDisabled();
  });
});
