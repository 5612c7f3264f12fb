import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/navigation/TabBar';
import { fillFields, openTab, tapButton } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { startLog } from '../support/flows';
import { expectNoText, expectText, getButton, getField } from '../support/queries';
import { launchApp, renderApp } from '../support/renderApp';

async function renderRunningLog() {
  const app = await renderApp();
  await startLog();
  const { reminders } = app.device;
  return { ...app, reminders, logId: reminders.scheduled[0].logId };
}

describe('reminder schedule', () => {
  it('counts from Start, also after a pause and a restart', async () => {
    const { reminders, restartApp } = await renderRunningLog();
    const [, secondReminder] = reminders.scheduled;
    await tapButton('Pause');

    await restartApp({ minutes: 90 });
    await tapButton(/^Open the paused log/);

    expect(reminders.scheduled[0]).toEqual(secondReminder);
    expectText(/Next reminder 12:00 PM/);
  });

  it('is canceled when the log is deleted', async () => {
    const { reminders } = await renderRunningLog();

    await tapButton('Delete log', 'Delete');

    expect(reminders.scheduled).toEqual([]);
  });

  it('can be retried after scheduling fails', async () => {
    const { device } = await renderApp();
    device.reminders.shouldFail = true;
    await startLog();
    device.reminders.shouldFail = false;

    await tapButton('Set reminders again');

    expectText(/Next reminder 11:00 AM/);
  });
});

describe('a reminder tap', () => {
  it('opens the log from another tab', async () => {
    const { reminders, logId } = await renderRunningLog();
    await tapButton('Back');
    await openTab('Settings');

    await dispatchEvent(() => reminders.emitTap(logId));

    expect(getButton('Finish')).toBeEnabled();
  });

  it('opens the log at a cold start', async () => {
    const { device, reminders, logId } = await renderRunningLog();
    screen.unmount();

    reminders.emitTap(logId);
    await launchApp({ device });

    expect(getButton('Finish')).toBeEnabled();
  });

  it('does not push a second screen for a log that is already open', async () => {
    const { reminders, logId } = await renderRunningLog();

    await dispatchEvent(() => reminders.emitTap(logId));
    await tapButton('Back');

    expect(screen.getByRole(TAB_ROLE, { name: 'Logs' })).toBeSelected();
  });

  it('does not discard a form above the log without a confirmation', async () => {
    const { reminders, logId } = await renderRunningLog();
    await tapButton('Enter by hand');
    await fillFields({ 'Wind speed': '7' });

    await dispatchEvent(() => reminders.emitTap(logId));
    await tapButton('Keep editing');

    expect(getField('Wind speed')).toHaveDisplayValue('7');
  });

  it('says that a deleted log is not available', async () => {
    const { reminders, logId } = await renderRunningLog();
    await tapButton('Delete log', 'Delete');

    await dispatchEvent(() => reminders.emitTap(logId));

    expectText('This log isn’t available');
  });
});

describe('denied notifications', () => {
  async function startLogWithNotificationsDenied() {
    const { device } = await renderApp();
    device.reminders.permissionStatus = 'denied';
    await startLog();
    return device;
  }

  it('show a banner instead of the next reminder, while the log runs', async () => {
    await startLogWithNotificationsDenied();

    expectText('Running', 'Notifications are off');
    expectNoText(/Next reminder/);
  });

  it('link to the system settings', async () => {
    const { system } = await startLogWithNotificationsDenied();

    await tapButton('Open notification settings');

    expect(system.appSettingsOpenCount).toBe(1);
  });

  it('stop showing the banner once the permission is granted', async () => {
    const { reminders, system } = await startLogWithNotificationsDenied();
    reminders.permissionStatus = 'granted';

    await dispatchEvent(() => system.emitForeground());

    expectNoText('Notifications are off');
  });
});
