import { openTab, tapButton } from '../support/actions';
import { createCompleteLog } from '../support/fixtures';
import { openLog } from '../support/flows';
import { expectText } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function deleteOnlyLog() {
  const app = await renderApp({ logs: [createCompleteLog()] });
  await openLog('North 90');
  await tapButton('Delete log', 'Delete');
  return app;
}

async function openDeletedLogs() {
  await openTab('Settings');
  await tapButton('Recently deleted');
}

describe('a deleted log', () => {
  it('leaves the list at once', async () => {
    await deleteOnlyLog();

    expectText('No spray logs yet');
  });

  it('can be restored with its weather after 29 days', async () => {
    const app = await deleteOnlyLog();
    await app.restartApp({ days: 29 });
    await openDeletedLogs();
    expectText('1 day left');

    await tapButton('Restore North 90', 'Back');
    await openLog('North 90');

    expectText('6 mph from SW');
  });

  it('is removed from storage after 30 days', async () => {
    const app = await deleteOnlyLog();

    await app.restartApp({ days: 30 });
    await openDeletedLogs();

    expectText('Nothing deleted');
    expect(await app.readStoredLogs()).toEqual([]);
  });

  it('can be erased after a confirmation', async () => {
    const app = await deleteOnlyLog();
    await openDeletedLogs();

    await tapButton('Erase North 90', 'Erase');

    expect(await app.readStoredLogs()).toEqual([]);
  });
});
