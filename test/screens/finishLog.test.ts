import type { Log } from '../../src/services/logs/logSchema';
import { fillFields, tapButton } from '../support/actions';
import { advanceClock } from '../support/clock';
import { createCompleteLog, createSoybeanSheet } from '../support/fixtures';
import { finishLog, openLog, selectSheetAction, startLogFromSheet } from '../support/flows';
import {
  expectFigures,
  expectNoText,
  expectText,
  getButton,
  getField,
  getRowValue,
  queryButton,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

async function renderLogAfterFortyMinutes(logs: Log[] = []) {
  const app = await renderApp({ sheets: [createSoybeanSheet()], logs });
  await startLogFromSheet('Soybean post');
  await advanceClock({ minutes: 40 });
  return app;
}

describe('Finish', () => {
  it('keeps the timer running when the confirmation is declined', async () => {
    await renderLogAfterFortyMinutes();

    await tapButton('Finish', 'Keep going');

    expectText('Running');
  });

  it('stops the timer before the details are entered', async () => {
    const app = await renderLogAfterFortyMinutes();
    await tapButton('Finish', 'Finish log');
    expectText('Finished after 40 min');

    await app.restartApp({ hours: 1 });
    await openLog('North 90');

    expectFigures('Spraying time: 40 min');
    expect(queryButton(/^(Start|Resume)$/)).toBeNull();
  });

  it('prefills the area from the sheet', async () => {
    await renderLogAfterFortyMinutes();

    await tapButton('Finish', 'Finish log');

    expect(getField('Area treated')).toHaveDisplayValue('90');
    expect(getRowValue('Enlist One')).toBe('22 gal 2 qt');
  });

  it('recalculates the totals when the area changes', async () => {
    await renderLogAfterFortyMinutes();
    await tapButton('Finish', 'Finish log');

    await fillFields({ 'Area treated': '60' });

    expect(getRowValue('Enlist One')).toBe('15 gal');
  });

  it('saves the details to the record without listing them as corrections', async () => {
    await renderLogAfterFortyMinutes();
    await tapButton('Finish', 'Finish log');

    await fillFields({ 'Area treated': '60', Crop: 'Soybeans' });
    await tapButton('Save record');

    expect(getRowValue('Crop')).toBe('Soybeans');
    expectFigures('Area treated: 60 ac', 'Total: 720 fl oz', 'Total: 120 pt');
    expectNoText('Corrections');
  });

  it('suggests an earlier customer, with the address', async () => {
    await renderLogAfterFortyMinutes([createCompleteLog()]);

    await tapButton('Finish', 'Finish log', 'Miller Farms');

    expect(getField('Customer or farm')).toHaveDisplayValue('Miller Farms');
    expect(getField('Address')).toHaveDisplayValue('100 County Road');
  });

  it('names the missing details after Skip', async () => {
    await renderLogAfterFortyMinutes();

    await finishLog();

    expect(getButton(/record details missing$/)).toHaveTextContent(
      /Crop · Target pest.*Wind and temperature/,
    );
    expect(getRowValue('Re-entry interval')).toBe('Not recorded');
  });

  it('asks before Skip discards typed details', async () => {
    await renderLogAfterFortyMinutes();
    await tapButton('Finish', 'Finish log');
    await fillFields({ Crop: 'Soybeans' });

    await tapButton('Skip', 'Keep editing');

    expect(getField('Crop')).toHaveDisplayValue('Soybeans');
  });

  it('records each segment of a paused log', async () => {
    await renderLogAfterFortyMinutes();
    await tapButton('Pause');
    await advanceClock({ minutes: 20 });
    await tapButton('Resume');
    await advanceClock({ minutes: 10 });

    await finishLog();

    expect(['Segment 1', 'Segment 2', 'Spraying time'].map(getRowValue)).toEqual([
      'Jun 11, 2026, 10:00 AM to 10:40 AM',
      'Jun 11, 2026, 11:00 AM to 11:10 AM',
      '50 min',
    ]);
  });

  it('keeps the products and totals when the sheet is later edited and deleted', async () => {
    const app = await renderLogAfterFortyMinutes();
    await app.restartApp();
    await tapButton(/^Open the running log/, 'Finish', 'Finish log', 'Save record');

    await tapButton('Open the mix sheet');
    await fillFields({ 'Rate of Select Max': '16' });
    await tapButton('Save', 'Back', 'Back');
    await selectSheetAction('Soybean post', 'Delete');
    await tapButton('Delete sheet');
    await openLog('North 90');

    expectFigures('Rate: 12 fl oz/ac', 'Total: 1,080 fl oz', 'Total: 180 pt');
    expect(queryButton('Open the mix sheet')).toBeNull();
  });
});
