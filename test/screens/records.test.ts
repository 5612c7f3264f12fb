import { fillFields, openTab, tapButton } from '../support/actions';
import { advanceClock } from '../support/clock';
import { createCompleteLog, createSoybeanSheet } from '../support/fixtures';
import { openLog } from '../support/flows';
import {
  expectFigures,
  expectNoText,
  expectText,
  getButton,
  getRowValue,
  listErrors,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

async function openRecord(log = createCompleteLog()) {
  await renderApp({ logs: [log] });
  await openLog('North 90');
}

describe('record detail', () => {
  it('shows when re-entry and harvest are allowed', async () => {
    await openRecord();

    expect(getRowValue('Keep out until')).toBe('Jun 10, 2026, 3:15 AM');
    expect(getRowValue('Earliest harvest')).toBe('Aug 8, 2026, 3:15 PM');
  });

  it('shows a Chicago job in its own time zone on a phone set to UTC', async () => {
    const segments = [{ start: '2026-06-10T20:30:00-05:00', end: '2026-06-10T21:45:00-05:00' }];

    await openRecord(createCompleteLog({ segments, timeZone: 'America/Chicago' }));

    expect(['Start', 'End', 'Time zone'].map(getRowValue)).toEqual([
      'Jun 10, 2026, 8:30 PM',
      'Jun 10, 2026, 9:45 PM',
      'America/Chicago (UTC-05:00)',
    ]);
  });

  it('offers a sheet for the untreated part of the field', async () => {
    await openRecord(createCompleteLog({ details: { areaTreatedAc: '60' } }));

    await tapButton('Plan the remaining 30 ac');

    expectFigures('Field: 360 fl oz');
  });
});

describe('a correction', () => {
  it('keeps the earlier value and the time of the change', async () => {
    await openRecord();

    await tapButton('Edit');
    await fillFields({ 'Area treated': '60' });
    await tapButton('Save record');

    expectFigures('Area treated: 60 ac');
    expectText(/Was 90 ac, now 60 ac\s+Jun 11, 2026, 10:00 AM/);
  });

  it('of the end time changes the duration', async () => {
    await openRecord();

    await tapButton('Edit');
    await fillFields({ 'End time': '16:00' });
    await tapButton('Save record');

    expectFigures('Spraying time: 2 h');
    expectText(/Was Jun 9, 2026, 2:00 PM to 3:15 PM, now Jun 9, 2026, 2:00 PM to 4:00 PM/);
  });

  it('is listed for removed weather', async () => {
    await openRecord();

    await tapButton('Remove the weather from 2:00 PM', 'Remove');

    expectText(/Was 6 mph from SW.*, now removed/);
  });
});

describe('a past job', () => {
  async function openPastJobForm() {
    const app = await renderApp({ sheets: [createSoybeanSheet()] });
    await openTab('Logs');
    await tapButton('Enter a past job', 'Soybean post');
    return app;
  }

  it('is saved with the entered date and times', async () => {
    await openPastJobForm();

    await fillFields({ 'Start date': '2026-06-10', 'Start time': '20:30', 'End time': '21:45' });
    await tapButton('Save record');

    expect(['Start', 'End'].map(getRowValue)).toEqual([
      'Jun 10, 2026, 8:30 PM',
      'Jun 10, 2026, 9:45 PM',
    ]);
  });

  it('appears in the list as finished', async () => {
    await openPastJobForm();

    await tapButton('Save record', 'Back');

    expect(getButton('North 90')).toHaveTextContent(/Finished.*Soybean post · 90 ac · 1 h/);
  });

  it.each([
    ['08:00', 'The end is before the start.'],
    ['10:30', 'That time is in the future.'],
  ])('cannot be saved with the end time %s: "%s"', async (endTime, expectedError) => {
    await openPastJobForm();

    await fillFields({ 'Start time': '09:00', 'End time': endTime });

    expect(listErrors()).toEqual([expectedError]);
    expect(getButton('Save record')).toBeDisabled();
  });

  it('stores nothing when the form is closed', async () => {
    const app = await openPastJobForm();

    await tapButton('Close');

    expect(await app.readStoredLogs()).toEqual([]);
  });
});

describe('the re-entry banner', () => {
  beforeEach(async () => {
    await renderApp({
      logs: [
        createCompleteLog({
          start: '2026-06-11T07:00:00Z',
          details: { reentryIntervalHours: '4' },
        }),
      ],
    });
    await openTab('Logs');
  });

  it('names the field and the end of the interval', () => {
    expectText('Keep out of North 90', 'Re-entry today at 12:15 PM');
  });

  it('is not hidden by a search', async () => {
    await fillFields({ 'Search logs': 'orchard' });

    expectText('No logs found', 'Keep out of North 90');
  });

  it('disappears when the interval ends', async () => {
    await advanceClock({ hours: 2, minutes: 16 });

    expectNoText('Keep out of North 90');
  });
});
