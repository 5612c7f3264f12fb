import { fillFields, tapButton } from '../support/actions';
import { createSoybeanSheet } from '../support/fixtures';
import { finishLog, openSheet, startLogFromSheet } from '../support/flows';
import { expectFigures, expectText, getField } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('starting a log after a rate was edited during loading', () => {
  it.each([
    [/^As loaded/, 'Rate: 12 fl oz/ac'],
    [/^As on the sheet now/, 'Rate: 16 fl oz/ac'],
  ])('records the mix chosen with %s', async (choice, expectedFigure) => {
    await renderApp({ sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');
    await tapButton('Load the tank', 'Added', 'Added', 'Close');
    await fillFields({ 'Rate of Select Max': '16' });

    await tapButton('Start Spray Log', 'Start', choice);
    await finishLog();

    expectFigures(expectedFigure);
  });
});

describe('finishing a log', () => {
  it('warns that a load is partly mixed', async () => {
    await renderApp({ sheets: [createSoybeanSheet()] });
    await startLogFromSheet('Soybean post');
    await tapButton(/^Load the tank/, 'Added', 'Close');

    await tapButton('Finish');

    expectText(/Load 1 is only partly mixed/);
  });
});

describe('a running log with one load mixed', () => {
  beforeEach(async () => {
    await renderApp({ sheets: [createSoybeanSheet()] });
    await startLogFromSheet('Soybean post');
    await tapButton(/^Load the tank/, 'Added', 'Added', 'Added', 'Load is ready', 'Close');
  });

  it('returns its progress to the sheet when it is deleted', async () => {
    await tapButton('Delete log', 'Delete');

    await openSheet('Soybean post');

    expectText('Continue load 2 of 3');
  });

  it('doses the next load for a leftover entered on the sheet', async () => {
    await tapButton('Sheet', /^Load options/);
    await fillFields({ 'Leftover in the tank': '300' });

    await tapButton('Continue load 2 of 3', 'Use the new amounts from here');

    expectFigures('To add: Enlist One, 5 gal');
  });

  it('offers the unsprayed mix as leftover for the rest of the field', async () => {
    await tapButton('Finish', 'Finish log');
    await fillFields({ 'Area treated': '30' });

    await tapButton('Save record', /^Plan the remaining 60 ac/, 'Yes, 150 gal');

    expectText('Load 1, with 150 gal leftover');
  });

  it('still suggests its area after the Finish screen was skipped', async () => {
    await finishLog();

    await tapButton('Edit');

    expect(getField('Area treated')).toHaveDisplayValue('40');
  });
});

describe('a sheet with leftover', () => {
  it('asks to check the tank before the first step', async () => {
    await renderApp({ sheets: [createSoybeanSheet({ residualVolumeGal: '150' })] });
    await openSheet('Soybean post');

    await tapButton('Load the tank');

    expectText('Check that 150 gal of this mix is in the tank');
  });
});
