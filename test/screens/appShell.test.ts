import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/navigation/TabBar';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { openTab, tapButton } from '../support/actions';
import { advanceClock } from '../support/clock';
import { createSoybeanSheet } from '../support/fixtures';
import { startLog } from '../support/flows';
import { expectNoText, expectText, listLabels } from '../support/queries';
import { launchApp, renderApp } from '../support/renderApp';

describe('label notice', () => {
  it('blocks the tabs on a fresh install', async () => {
    await launchApp();

    expectText(/Read and follow each product’s label/);
    expect(listLabels(TAB_ROLE, /^(Mix|Sheets|Logs|Favorites|Settings)$/)).toEqual([]);
  });

  it('returns on the next launch if it was not accepted', async () => {
    const app = await launchApp();

    await app.restartApp();

    expectText('The label comes first');
  });

  it('does not return once accepted', async () => {
    const app = await launchApp();
    await tapButton('I understand');

    await app.restartApp();

    expectNoText('The label comes first');
    expect(listLabels(TAB_ROLE, /^(Mix|Sheets|Logs|Favorites|Settings)$/)).toEqual([
      'Mix',
      'Sheets',
      'Logs',
      'Favorites',
      'Settings',
    ]);
  });
});

describe('unreadable records', () => {
  async function renderWithStoredValue(key: string, value: string) {
    const device = createFakeDevice();
    device.storage.values.set(key, value);
    return renderApp({ device, sheets: [createSoybeanSheet()] });
  }

  it('reports a corrupt sheet, keeps it and lists the others', async () => {
    const { device } = await renderWithStoredValue('sheet:corrupt', '{"version":1,"da');

    await openTab('Sheets');

    expectText('1 saved item can’t be read', 'Soybean post');
    expect(device.storage.values.get('sheet:corrupt')).toBe('{"version":1,"da');
  });

  it('asks for an update when a newer version saved a log', async () => {
    await renderWithStoredValue('log:newer', '{"version":99,"data":{}}');

    await openTab('Logs');

    expectText('1 saved item can’t be read', /Update Tankside/);
  });

  it('offers a retry, not an empty state, when storage cannot be listed', async () => {
    const { device } = await renderApp({ sheets: [createSoybeanSheet()] });
    jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await openTab('Sheets');
    expectText('Couldn’t read your sheets');

    await tapButton('Try again');

    expectText('Soybean post');
  });
});

describe('error boundary', () => {
  it('reopens the app after a render error, with the timer still running', async () => {
    function FailingMap(): never {
      throw new Error('LocationMap failed to render');
    }
    await renderApp({ nativeComponents: { LocationMap: FailingMap } });
    // React logs each error that a boundary catches.
    const consoleError = jest.mocked(console.error).mockImplementationOnce(() => {});
    await startLog();
    expect(consoleError).toHaveBeenCalledTimes(1);
    consoleError.mockClear();
    expectText('Something went wrong');

    await advanceClock({ minutes: 2 });
    await tapButton('Reopen Tankside');

    expect(screen.getByRole('timer')).toHaveTextContent('0:02:00');
  });
});
