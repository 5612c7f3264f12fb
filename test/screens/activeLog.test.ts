import { screen } from '@testing-library/react-native';

import { doubleTapButton, fillFields, openTab, tapButton } from '../support/actions';
import { advanceClock } from '../support/clock';
import { createCornSheet, createSoybeanSheet } from '../support/fixtures';
import { finishLog, openDraftLog, openSheet, startLogFromSheet } from '../support/flows';
import { expectText, getButton, getField, queryButton } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function renderRunningLog() {
  const app = await renderApp({ sheets: [createSoybeanSheet(), createCornSheet()] });
  await startLogFromSheet('Soybean post');
  return app;
}

describe('stopwatch', () => {
  it('counts the time during which the app was killed', async () => {
    const app = await renderRunningLog();

    await app.restartApp({ hours: 1, minutes: 24 });

    expect(screen.getByRole('timer')).toHaveTextContent('1:24:00');
  });

  it('re-renders only the digits on a tick', async () => {
    await renderRunningLog();
    // A component that renders passes a new props object to each element that it creates.
    const elements = screen.UNSAFE_root.findAll(() => true);
    const previousProps = elements.map((element) => element.props);

    await advanceClock({ seconds: 3 });

    const updatedElements = elements.filter(
      (element, index) => element.props !== previousProps[index],
    );
    expect(screen.getByRole('timer')).toHaveTextContent('0:00:03');
    expect(new Set(updatedElements.map(({ props }) => props.role))).toEqual(new Set(['timer']));
  });

  it('keeps running after a double tap on Start', async () => {
    const app = await renderApp();
    await openDraftLog();

    await doubleTapButton('Start', 'Pause');

    expect(await app.readStoredLogs()).toMatchObject([
      { status: 'running', segments: [{ end: null }] },
    ]);
  });

  it('stays paused after a double tap on Pause', async () => {
    await renderRunningLog();

    await doubleTapButton('Pause', 'Resume');

    expectText('Paused');
  });

  it('shows no negative time when the clock is set back', async () => {
    await renderRunningLog();

    jest.setSystemTime(new Date('2026-06-11T09:00:00Z'));
    await advanceClock({ seconds: 5 });

    expect(screen.getByRole('timer')).toHaveTextContent('0:00:00');
  });
});

describe('active log bar', () => {
  it('leads back to the log from every tab', async () => {
    await renderRunningLog();

    for (const tab of ['Mix', 'Sheets', 'Logs', 'Favorites', 'Settings']) {
      await tapButton('Back');
      await openTab(tab);
      await tapButton('Open the running log, North 90');

      expect(getButton('Finish')).toBeEnabled();
    }
  });

  it('pauses the log', async () => {
    await renderRunningLog();

    await tapButton('Back', 'Pause');

    expectText('Paused · North 90');
  });

  it('disappears after Finish', async () => {
    await renderRunningLog();

    await finishLog();
    await tapButton('Back');

    expect(queryButton(/^Open the \w+ log/)).toBeNull();
  });
});

describe('a second log', () => {
  async function requestSecondLog() {
    const app = await renderRunningLog();
    await tapButton('Back', 'Corn post', 'Start Spray Log');
    expectText('North 90 is still open');
    return app;
  }

  it('is not created when the user opens the active one', async () => {
    const app = await requestSecondLog();

    await tapButton('Open that log');

    expectText('Running');
    expect(await app.readStoredLogs()).toHaveLength(1);
  });

  it('starts once the active one is finished', async () => {
    const app = await requestSecondLog();

    await tapButton('Finish it and continue', 'Start');

    expect(await app.readStoredLogs()).toMatchObject([
      { status: 'running', details: { fieldName: 'Home Quarter' } },
      { status: 'finished', details: { fieldName: 'North 90' } },
    ]);
  });
});

describe('a draft log', () => {
  it('is discarded when it is left empty', async () => {
    await renderApp();
    await openDraftLog();

    await tapButton('Back');

    expectText('No spray logs yet');
  });

  it('is kept when it has notes', async () => {
    await renderApp();
    await openDraftLog();
    await fillFields({ Notes: 'Wait for the dew to dry.' });

    await tapButton('Back', 'Not started');

    expect(getField('Notes')).toHaveDisplayValue('Wait for the dew to dry.');
  });

  it('is reused when the user opens its sheet and starts from there', async () => {
    const app = await renderApp({ sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');
    await tapButton('Start Spray Log');
    await fillFields({ Notes: 'Leave the creek buffer.' });

    await tapButton('Sheet', /^(Start|Open) Spray Log$/, 'Start');

    const logs = await app.readStoredLogs();
    expect(logs.map(({ status, notes }) => [status, notes])).toEqual([
      ['running', 'Leave the creek buffer.'],
    ]);
  });
});
