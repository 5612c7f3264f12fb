import { screen } from '@testing-library/react-native';

import { fillFields, tapButton, tapControl } from '../support/actions';
import { advanceClock } from '../support/clock';
import { createEntitledDevice } from '../support/fixtures';
import { finishLog, startLog } from '../support/flows';
import { expectText, getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('8. Stopwatch survives restart', () => {
  it('continues from 5 min after a pause, a force-quit and a resume', async () => {
    const app = await renderApp();
    await startLog();
    await advanceClock({ minutes: 5 });
    await tapButton('Pause');

    await app.restartApp({ minutes: 20 });
    await tapButton(/^Open the paused log/, 'Resume');

    expect(screen.getByRole('timer')).toHaveTextContent('0:05:00');
    await advanceClock({ seconds: 30 });
    expect(screen.getByRole('timer')).toHaveTextContent('0:05:30');
  });
});

describe('9. Hourly reminder', () => {
  it('has the first reminder due after 60 min, and not earlier', async () => {
    const { device } = await renderApp();
    const listDueReminders = () =>
      device.reminders.scheduled.filter(({ triggerAt }) => triggerAt <= new Date());
    await startLog();

    await advanceClock({ minutes: 59, seconds: 59 });
    expect(listDueReminders()).toEqual([]);

    await advanceClock({ seconds: 1 });
    expect(listDueReminders()).toMatchObject([{ title: 'Spray log is still open' }]);
  });

  it('cancels all further reminders on Finish', async () => {
    const { device } = await renderApp();
    await startLog();
    await advanceClock({ minutes: 60 });
    expect(device.reminders.scheduled.length).toBeGreaterThan(1);

    await finishLog();

    expect(device.reminders.scheduled).toEqual([]);
  });
});

describe('10. Weather locked and offline', () => {
  async function captureWeatherOffline() {
    const app = await renderApp({ device: createEntitledDevice() });
    app.api.weatherResult = { kind: 'unavailable' };
    await startLog();
    await tapButton('Capture weather');
    return app;
  }

  it('opens the purchase screen without the entitlement', async () => {
    const { api } = await renderApp();
    await startLog();

    await tapButton('Capture weather');

    expect(getButton('Unlock for $9.99')).toBeEnabled();
    expect(api.weatherRequests).toEqual([]);
  });

  it('offers Retry and manual entry offline, and stores no snapshot', async () => {
    const app = await captureWeatherOffline();

    expect(getButton('Retry')).toBeEnabled();
    expect(getButton('Enter by hand')).toBeEnabled();
    expect(await app.readStoredLogs()).toMatchObject([{ weatherSnapshots: [] }]);
  });

  it('saves a manual entry with source "manual"', async () => {
    const app = await captureWeatherOffline();

    await tapButton('Enter by hand');
    await fillFields({ 'Wind speed': '7', Temperature: '74' });
    await tapControl('radio', 'SW');
    await tapButton('Save weather');

    expect(await app.readStoredLogs()).toMatchObject([
      { weatherSnapshots: [{ source: 'manual', windSpeedMph: 7, windDirDeg: 225, tempF: 74 }] },
    ]);
  });
});

describe('11. Location denied', () => {
  async function startLogWithLocationDenied() {
    const app = await renderApp();
    app.device.location.permissionStatus = 'denied';
    app.device.location.result = { kind: 'denied' };
    await startLog();
    return app;
  }

  it('runs the log without coordinates', async () => {
    const app = await startLogWithLocationDenied();

    expect(await app.readStoredLogs()).toMatchObject([{ status: 'running', locationFix: null }]);
  });

  it('shows a banner that opens the system settings', async () => {
    const { device } = await startLogWithLocationDenied();

    expectText('Tankside can’t use your location');
    await tapButton('Open location settings');

    expect(device.system.appSettingsOpenCount).toBe(1);
  });
});
