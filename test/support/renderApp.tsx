import { render, screen } from '@testing-library/react-native';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

import { App } from '../../src/App';
import type { NativeComponents } from '../../src/components/native/NativeComponents';
import type { Product } from '../../src/services/catalog/productSchema';
import { createServices } from '../../src/services/createServices';
import type { Log } from '../../src/services/logs/logSchema';
import { sortProductsByMixRank } from '../../src/services/mix/sortProductsByMixRank';
import type { Settings } from '../../src/services/settings/settingsSchema';
import type { Sheet } from '../../src/services/sheets/sheetSchema';
import { runWrites } from '../../src/services/storage/runWrites';
import { loadRecords } from '../factories/services';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { FakeApiClient } from '../fakes/FakeApiClient';
import { flushUpdates, TEST_START_TIME } from './clock';
import { FAKE_NATIVE_COMPONENTS } from './nativeComponents';

// Every test that renders the app runs on a fake clock, and fails on console errors and warnings.
beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  jest.useRealTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

interface Dependencies {
  device?: FakeDevice;
  api?: FakeApiClient;
  nativeComponents?: Partial<NativeComponents>;
}

export interface RenderOptions extends Dependencies {
  mix?: Product[];
  sheets?: Sheet[];
  logs?: Log[];
  settings?: Partial<Settings>;
}

/** Launches the app on whatever `device` has stored, which by default is nothing. */
export async function launchApp({
  device = createFakeDevice(),
  api = new FakeApiClient(),
  nativeComponents,
}: Dependencies = {}) {
  async function mountApp() {
    const components = { ...FAKE_NATIVE_COMPONENTS, ...nativeComponents };
    render(<App services={createServices(device, api)} nativeComponents={components} />);
    await flushUpdates();
  }

  await mountApp();
  return {
    device,
    api,
    /** Force-quits and relaunches after `downtime`. Only the state of `device` and `api` remains. */
    async restartApp(downtime: Duration = {}) {
      screen.unmount();
      jest.setSystemTime(add(new Date(), downtime));
      await mountApp();
    },
    readStoredSheets: () => loadRecords(createServices(device, api).sheets),
    readStoredLogs: () => loadRecords(createServices(device, api).logs),
  };
}

/** Stores the given records, with the label notice accepted, and launches the app. */
export async function renderApp({
  device = createFakeDevice(),
  api = new FakeApiClient(),
  nativeComponents,
  mix = [],
  sheets = [],
  logs = [],
  settings,
}: RenderOptions = {}) {
  const services = createServices(device, api);
  const result = await runWrites([
    () =>
      services.settings.updateValue((defaults) => ({
        ...defaults,
        hasAcceptedLabelNotice: true,
        ...settings,
      })),
    () => services.mix.updateValue(() => sortProductsByMixRank(mix)),
    () => services.sheets.saveRecords(sheets),
    () => services.logs.saveRecords(logs),
  ]);
  expect(result).toEqual({ kind: 'saved' });
  return launchApp({ device, api, nativeComponents });
}
