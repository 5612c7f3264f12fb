import { screen } from '@testing-library/react-native';

import type { PickFileResult } from '../../src/services/device/FileService';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { fillFields, openTab, tapButton } from '../support/actions';
import { createCompleteLog, createEntitledDevice, createSoybeanSheet } from '../support/fixtures';
import { openLog } from '../support/flows';
import { expectFigures, expectNoText, expectText, getRowValue } from '../support/queries';
import { launchApp, renderApp } from '../support/renderApp';

async function openBackupScreen() {
  await openTab('Settings');
  await tapButton('Backup and restore');
}

/** Backs up an entitled device with one sheet and one log, then quits the app. */
async function createBackupFile() {
  const { device } = await renderApp({
    device: createEntitledDevice(),
    sheets: [createSoybeanSheet()],
    logs: [createCompleteLog()],
  });
  await openBackupScreen();
  await tapButton('Back up now', 'Yes, it’s saved');
  screen.unmount();
  const [{ text }] = device.files.textFiles;
  return { sourceDevice: device, file: { kind: 'picked' as const, text } };
}

async function pickBackupFile(pickResult: PickFileResult, device = createFakeDevice()) {
  const app = await renderApp({ device });
  device.files.pickResult = pickResult;
  await openBackupScreen();
  device.storage.writeCount = 0;
  await tapButton('Restore from a file');
  return app;
}

describe('backup', () => {
  it.each([
    ['Yes, it’s saved', 'Last backup Jun 11, 2026'],
    ['Not yet', 'No backup yet'],
  ])('answered with "%s" reads "%s" in Settings', async (answer, expectedText) => {
    const { device } = await renderApp({ logs: [createCompleteLog()] });
    await openBackupScreen();

    await tapButton('Back up now', answer, 'Back');

    expect(device.sharing.sharedFiles).toMatchObject([{ name: 'Tankside backup 2026-06-11.json' }]);
    expectText(expectedText);
  });
});

describe('backup reminder', () => {
  it('appears once a record has had no backup for 30 days', async () => {
    const app = await renderApp({ logs: [createCompleteLog({ start: '2026-05-13T08:00:00Z' })] });
    await openTab('Logs');
    expectNoText('Time for a backup');

    await app.restartApp({ days: 1 });
    await openTab('Logs');

    expectText('Time for a backup');
  });

  it('disappears after a backup', async () => {
    await renderApp({ logs: [createCompleteLog({ start: '2026-04-01T08:00:00Z' })] });
    await openTab('Logs');

    await tapButton('Time for a backup', 'Back up now', 'Yes, it’s saved', 'Back');

    expectNoText('Time for a backup');
  });
});

describe('restore', () => {
  it('previews the changes before it writes anything', async () => {
    const { device } = await pickBackupFile((await createBackupFile()).file);

    expect(device.storage.writeCount).toBe(0);
    expect(['Logs', 'Sheets', 'Favorites'].map(getRowValue)).toEqual(['1 new', '1 new', 'None']);
  });

  it('shows the records on another phone', async () => {
    await pickBackupFile((await createBackupFile()).file);

    await tapButton('Restore', 'OK', 'Back');

    await openTab('Sheets');
    expectText('Soybean post');
    await openLog('North 90');
    expectFigures('Total: 1,080 fl oz');
  });

  it('does not grant the entitlement', async () => {
    await pickBackupFile((await createBackupFile()).file);

    await tapButton('Restore', 'OK', 'Back');

    expectText('Locked');
  });

  it('keeps a record that changed after the backup', async () => {
    const { file, sourceDevice } = await createBackupFile();
    await launchApp({ device: sourceDevice });
    await openLog('North 90');
    await fillFields({ Notes: 'Added after the backup.' });
    screen.unmount();

    const app = await pickBackupFile(file, sourceDevice);
    expect(getRowValue('Logs')).toBe('1 already here');
    await tapButton('Restore');

    expect(await app.readStoredLogs()).toMatchObject([{ notes: 'Added after the backup.' }]);
  });

  it('completes on retry after a write fails halfway', async () => {
    const app = await pickBackupFile((await createBackupFile()).file);
    app.device.storage.remainingWriteCount = 3;
    await tapButton('Restore');
    app.device.storage.remainingWriteCount = Infinity;

    await tapButton('Try again');

    expectText('Backup restored');
    expect(await app.readStoredLogs()).toHaveLength(1);
  });

  it.each([
    ['foreign', 'Field,Acres', /wasn’t made by Tankside/],
    ['truncated', '{"format":"tankside-backup","version":1,"logs":[', /is damaged/],
    ['newer', '{"format":"tankside-backup","version":99}', /newer version of Tankside/],
    ['sheet', '{"format":"tankside-sheet","version":1}', /Import on the Sheets tab/],
  ])('refuses a %s file and names the cause', async (_kind, text, expectedMessage) => {
    const { device } = await pickBackupFile({ kind: 'picked', text });

    expect(device.storage.writeCount).toBe(0);
    expectText('Can’t restore this file', expectedMessage);
  });

  it('refuses an oversized file', async () => {
    await pickBackupFile({ kind: 'too_large' });

    expectText(/larger than the 50 MB/);
  });
});
