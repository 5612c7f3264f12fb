import { createSampleLine } from '../../dev/samples/sampleSheets';
import { fillFields, tapButton } from '../support/actions';
import {
  createCompleteLog,
  createCornSheet,
  createSoybeanSheet,
  getCatalogProducts,
} from '../support/fixtures';
import { openLog, openSheet, selectRateUnit, selectSheetAction } from '../support/flows';
import { expectFigures, expectText, getButton, getField } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('Use again', () => {
  it('saves the same mix for an earlier field as a new sheet, with no typing', async () => {
    const sheet = createSoybeanSheet();
    const app = await renderApp({ sheets: [sheet, createCornSheet()] });

    await selectSheetAction('Soybean post', 'Use again');
    await tapButton('Home Quarter · 160 ac', 'Save');

    const [newSheet, ...earlierSheets] = await app.readStoredSheets();
    expect(newSheet).toMatchObject({
      fieldName: 'Home Quarter',
      fieldSizeAc: '160',
      tankSizeGal: '600',
      lines: sheet.lines,
    });
    expect(earlierSheets).toContainEqual(sheet);
  });

  it('opens a copy with no field from the editor', async () => {
    await renderApp({ sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');

    await tapButton('Use again');

    expect(getField('Field size')).toHaveDisplayValue('');
    expect(getField('Rate of Select Max')).toHaveDisplayValue('12');
  });

  it('copies the products and rates of a log', async () => {
    await renderApp({ logs: [createCompleteLog()] });
    await openLog('North 90');

    await tapButton('Use again');
    await fillFields({ 'Field size': '100' });

    expectFigures('Field: 1,200 fl oz', 'Field: 200 pt');
  });

  it('asks for a confirmation if the mix has an "avoid" precaution', async () => {
    const lines = [
      createSampleLine('N-Pak AMS Liquid', '2.5', 'pct_vv'),
      createSampleLine('Engenia', '12.8', 'fl_oz_ac'),
    ];
    await renderApp({ logs: [createCompleteLog({ sheet: createSoybeanSheet({ lines }) })] });
    await openLog('North 90');

    await tapButton('Use again');

    expectText('This mix should be avoided');
  });
});

describe('a new sheet after an earlier one', () => {
  async function openNewSheet() {
    const app = await renderApp({
      sheets: [createSoybeanSheet()],
      mix: getCatalogProducts('Select Max'),
    });
    await tapButton('Create Mix Sheet', 'North 90 · 90 ac', 'Last used: 15 gal/ac, 600 gal tank');
    return app;
  }

  async function saveRate(rate: string, unit = 'fl oz/ac') {
    const app = await openNewSheet();
    await fillFields({ 'Rate of Select Max': rate });
    await selectRateUnit('Select Max', unit);
    await tapButton('Save');
    return app;
  }

  it('takes the field and the sprayer from suggestions', async () => {
    await openNewSheet();

    expect(getField('Field name')).toHaveDisplayValue('North 90');
    expectFigures('Tanks: 3', 'Per tank: 40 ac');
  });

  it('fills in the last rate only when its suggestion is tapped', async () => {
    await openNewSheet();
    expect(getField('Rate of Select Max')).toHaveDisplayValue('');

    await tapButton('Last used: 12 fl oz/ac');

    expect(getField('Rate of Select Max')).toHaveDisplayValue('12');
  });

  it.each([
    ['12', 'pt/ac', '16 times more'],
    ['1.2', 'fl oz/ac', '10 times less'],
  ])('asks for a confirmation of %s %s, which is %s', async (rate, unit, comparison) => {
    await saveRate(rate, unit);

    expectText(`Select Max: ${rate} ${unit} is ${comparison} than the 12 fl oz/ac you used last.`);
  });

  it('saves an outlier rate once it is confirmed', async () => {
    const app = await saveRate('49');

    await tapButton('It matches the label');

    expect((await app.readStoredSheets())[0].lines).toMatchObject([{ rate: '49' }]);
  });

  it('saves nothing when the user chooses to change an outlier rate', async () => {
    const app = await saveRate('49');

    await tapButton('Change it');

    expect(await app.readStoredSheets()).toHaveLength(1);
  });

  it('saves exactly 4 times the last rate without a confirmation', async () => {
    await saveRate('48');

    expect(getButton('Saved')).toBeDisabled();
  });
});
