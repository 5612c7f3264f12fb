import { fillFields, tapButton, typeKeys } from '../support/actions';
import { createCompleteLog } from '../support/fixtures';
import { finishLog, openDraftLog, openLog, startLog } from '../support/flows';
import { getField, listErrors } from '../support/queries';
import { renderApp } from '../support/renderApp';

const NOTES = 'Left 60 ft along the creek.';

describe('notes', () => {
  it('are saved as they are typed, without leaving the field', async () => {
    const app = await renderApp();
    await startLog();
    await typeKeys('Notes', 'Wet end');

    await app.restartApp();
    await tapButton(/^Open the running log/);

    expect(getField('Notes')).toHaveDisplayValue('Wet end');
  });

  it('stay editable on a finished log', async () => {
    const app = await renderApp({ logs: [createCompleteLog()] });
    await openLog('North 90');

    await fillFields({ Notes: NOTES });

    expect(await app.readStoredLogs()).toMatchObject([{ notes: NOTES }]);
  });
});

describe('notes whose write failed', () => {
  async function typeNotesWithFullStorage(openLogScreen = startLog) {
    const app = await renderApp();
    await openLogScreen();
    app.device.storage.remainingWriteCount = 0;
    await fillFields({ Notes: NOTES });
    app.device.storage.remainingWriteCount = Infinity;
    expect(listErrors()).toEqual([expect.stringContaining('These notes aren’t saved.')]);
    return app;
  }

  it('are saved on retry', async () => {
    const app = await typeNotesWithFullStorage();

    await tapButton('Save notes again');

    expect(listErrors()).toEqual([]);
    expect(await app.readStoredLogs()).toMatchObject([{ notes: NOTES }]);
  });

  it('are not discarded by Back without a confirmation', async () => {
    await typeNotesWithFullStorage();

    await tapButton('Back', 'Keep editing');

    expect(getField('Notes')).toHaveDisplayValue(NOTES);
  });

  it('stay on an otherwise empty draft when Back is declined', async () => {
    await typeNotesWithFullStorage(openDraftLog);

    await tapButton('Back', 'Keep editing');

    expect(getField('Notes')).toHaveDisplayValue(NOTES);
  });

  it('are not discarded by Finish', async () => {
    await typeNotesWithFullStorage();

    await finishLog();

    expect(getField('Notes')).toHaveDisplayValue(NOTES);
  });
});
