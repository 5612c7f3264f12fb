import { useKeepAwake } from 'expo-keep-awake';

import { doubleTapButton, fillFields, tapButton } from '../support/actions';
import { createSoybeanSheet } from '../support/fixtures';
import { finishLog, openSheet, selectSheetAction } from '../support/flows';
import {
  expectFigures,
  expectText,
  getButton,
  getCurrentLoadStep,
  getField,
  listFigures,
  listTexts,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const WATER_STEP = 'Water, agitation on, 300 gal';
const FIRST_PRODUCT_STEP = 'Select Max, 3 gal 3 qt';
const SECOND_PRODUCT_STEP = 'Enlist One, 10 gal';

async function openChecklist() {
  const app = await renderApp({ sheets: [createSoybeanSheet()] });
  await openSheet('Soybean post');
  await tapButton('Load the tank');
  return app;
}

async function completeLoad() {
  await tapButton('Added', 'Added', 'Added', 'Load is ready');
}

describe('load checklist', () => {
  it('lists water first, each product with its amount, and the top-up last', async () => {
    await openChecklist();

    expect(listFigures()).toEqual([
      `Add now: ${WATER_STEP}`,
      `To add: ${FIRST_PRODUCT_STEP}`,
      `To add: ${SECOND_PRODUCT_STEP}`,
      'To add: Top up with water, to 600 gal',
    ]);
  });

  it('shows the precautions before the first product', async () => {
    await openChecklist();

    expect(listTexts(/Select Max/)).toEqual(['Caution: Select Max + Enlist One', 'Select Max']);
  });

  it('does not restart from the first step when its progress cannot be read', async () => {
    const app = await openChecklist();
    await tapButton('Added', 'Added');
    const [sheet] = await app.readStoredSheets();
    app.device.storage.failingReadKeys.add(`loadProgress:${sheet.id}`);

    await app.restartApp();
    await selectSheetAction('Soybean post', 'Load the tank');

    expectText('This checklist isn’t available');
  });

  it('keeps the screen awake, unlike the screens before it', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await renderApp({ sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');
    expect(useKeepAwake).not.toHaveBeenCalled();

    await tapButton('Load the tank');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('undoes a step', async () => {
    await openChecklist();

    await tapButton('Added', 'Added', 'Undo');

    expect(getCurrentLoadStep()).toBe(FIRST_PRODUCT_STEP);
  });

  it('completes one step on a double tap', async () => {
    await openChecklist();

    await doubleTapButton('Added');

    expect(getCurrentLoadStep()).toBe(FIRST_PRODUCT_STEP);
  });

  it('resumes at the same step after a restart', async () => {
    const app = await openChecklist();
    await tapButton('Added', 'Added');

    await app.restartApp();
    await selectSheetAction('Soybean post', 'Load the tank');

    expectFigures(`Added: ${FIRST_PRODUCT_STEP}`, `Add now: ${SECOND_PRODUCT_STEP}`);
  });

  it('advances once when a failed write is retried', async () => {
    const { device } = await openChecklist();
    device.storage.remainingWriteCount = 0;
    await tapButton('Added');

    device.storage.remainingWriteCount = Infinity;
    await tapButton('Try again');

    expect(getCurrentLoadStep()).toBe(FIRST_PRODUCT_STEP);
  });

  it('scales the amounts to the last, partial load', async () => {
    await openChecklist();

    await completeLoad();
    await completeLoad();

    expectFigures('To add: Select Max, 120 fl oz', 'To add: Top up with water, to 150 gal');
  });

  it('starts over after a confirmation', async () => {
    await openChecklist();

    await tapButton('Added', 'Added', 'Start over', 'Clear the checklist');

    expect(getCurrentLoadStep()).toBe(WATER_STEP);
  });
});

describe('a sheet edited halfway through a load', () => {
  beforeEach(async () => {
    await openChecklist();
    await tapButton('Added', 'Added', 'Close');
    await fillFields({ 'Rate of Select Max': '16' });
    await tapButton('Continue load 1 of 3');
  });

  it('keeps the amounts of that load, and says so', () => {
    expectText('The sheet changed after loading began');
    expectFigures(`Added: ${FIRST_PRODUCT_STEP}`, `Add now: ${SECOND_PRODUCT_STEP}`);
  });

  it('applies the new amounts to the next load on request', async () => {
    await tapButton('Added', 'Load is ready');
    expectFigures(`To add: ${FIRST_PRODUCT_STEP}`);

    await tapButton('Use the new amounts from here');

    expectText('Load 1 is mixed');
    expectFigures('To add: Select Max, 5 gal');
  });
});

describe('a log started from a sheet with load progress', () => {
  beforeEach(async () => {
    await openChecklist();
    await completeLoad();
    await tapButton('Added', 'Close', 'Start Spray Log', 'Start');
  });

  it('takes over the progress', async () => {
    await tapButton(/^1 of 3 loads mixed · 40 ac/);

    expect(getCurrentLoadStep()).toBe(FIRST_PRODUCT_STEP);
  });

  it('shares one progress record with the sheet', async () => {
    await tapButton('Load the tank', 'Added', 'Close');

    await tapButton('Sheet', 'Continue load 2 of 3');

    expect(getCurrentLoadStep()).toBe(SECOND_PRODUCT_STEP);
  });

  it('suggests the area of the mixed loads at Finish', async () => {
    await tapButton('Finish', 'Finish log');

    expect(getField('Area treated')).toHaveDisplayValue('40');
  });

  it('leaves the sheet at its first step after Finish', async () => {
    await finishLog();

    await tapButton('Open the mix sheet', 'Load the tank');

    expect(getCurrentLoadStep()).toBe(WATER_STEP);
    expect(getButton('Undo')).toBeDisabled();
  });
});
