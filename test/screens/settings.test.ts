import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import { FakeApiClient } from '../fakes/FakeApiClient';
import { fillFields, openTab, tapButton } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { createCatalogUpdate, createCornSheet, getCatalogProducts } from '../support/fixtures';
import { finishLog, openSheet, startLog } from '../support/flows';
import { expectText, getButton, getField, getRowValue, listTexts } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('catalog section', () => {
  async function openSettingsOffline() {
    const api = new FakeApiClient();
    api.catalogResult = { kind: 'unavailable' };
    const app = await renderApp({
      api,
      mix: getCatalogProducts('Select Max', 'Induce'),
      sheets: [createCornSheet()],
    });
    await openTab('Settings');
    return app;
  }

  it('shows the bundled catalog when the server is unreachable', async () => {
    await openSettingsOffline();

    expectText(/^Couldn’t reach the server/);
    expect(getRowValue('Products')).toBe(
      loadBundledCatalog().products.length.toLocaleString('en-US'),
    );
    expect(getRowValue('Last check')).toBe('Never');
  });

  it('records the time of a check that finds no update', async () => {
    const { api } = await openSettingsOffline();
    api.catalogResult = { kind: 'success', data: null };

    await tapButton('Check now');

    expectText('The catalog is up to date.');
    expect(getRowValue('Last check')).toBe('Jun 11, 2026, 10:00 AM');
  });

  it('keeps a downloaded catalog across an offline restart', async () => {
    const app = await openSettingsOffline();
    app.api.catalogResult = createCatalogUpdate();
    await tapButton('Check now');
    expectText('The catalog was updated.');

    app.api.catalogResult = { kind: 'unavailable' };
    await app.restartApp();
    await openTab('Settings');

    expect(getRowValue('Products')).toBe('3');
  });

  it('applies a newly published precaution to the current mix', async () => {
    const { api } = await openSettingsOffline();
    const precaution = {
      ...loadBundledCatalog().precautions[0],
      selectorA: { productIds: ['select-max'] },
      selectorB: { productIds: ['induce'] },
      severity: 'caution' as const,
    };
    api.catalogResult = createCatalogUpdate({ precautions: [precaution] });

    await tapButton('Check now');
    await openTab('Mix');

    expectText('Caution: Select Max + Induce');
  });

  it('keeps a product that left the catalog on a saved sheet', async () => {
    const { api } = await openSettingsOffline();
    api.catalogResult = createCatalogUpdate();

    await tapButton('Check now');
    await openSheet('Corn post');

    expect(getField('Rate of AAtrex 4L')).toHaveDisplayValue('1');
  });
});

describe('permissions section', () => {
  it('shows the current statuses when the app returns to the foreground', async () => {
    const { device } = await renderApp();
    await openTab('Settings');
    expect(listTexts(/^Allowed$/)).toHaveLength(2);
    device.location.permissionStatus = 'approximate';
    device.reminders.permissionStatus = 'denied';

    await dispatchEvent(() => device.system.emitForeground());

    expect(getButton('Location')).toHaveTextContent(/Approximate/);
    expect(getButton('Notifications')).toHaveTextContent(/Not allowed/);
  });

  it.each(['Location', 'Notifications'])('opens the system settings from %s', async (name) => {
    const { device } = await renderApp();
    await openTab('Settings');

    await tapButton(name);

    expect(device.system.appSettingsOpenCount).toBe(1);
  });
});

describe('applicator profile', () => {
  it('is copied to a new log', async () => {
    await renderApp();
    await openTab('Settings');
    await tapButton('Applicator profile');
    await fillFields({ Applicator: 'Dana Reyes', 'License number': 'IA 04512' });
    await tapButton('Save');

    await startLog();
    await finishLog();

    expect(['Applicator', 'License number'].map(getRowValue)).toEqual(['Dana Reyes', 'IA 04512']);
  });
});

describe('about section', () => {
  it.each([
    ['What leaves this phone', 'Your sheets and logs stay on this phone'],
    ['Data credits', 'MET Norway'],
  ])('opens "%s"', async (name, expectedText) => {
    await renderApp();
    await openTab('Settings');

    await tapButton(name);

    expectText(expectedText);
  });
});
