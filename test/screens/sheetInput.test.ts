import { createFakeDevice } from '../fakes/createFakeDevice';
import { fillFields, tapButton, tapControl, typeKeys } from '../support/actions';
import { createSoybeanSheet, getCatalogProducts } from '../support/fixtures';
import { openSheet, selectRateUnit, selectUnitSystem } from '../support/flows';
import {
  expectFigures,
  expectNoText,
  expectText,
  getButton,
  getField,
  listErrors,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

const RATE_LABEL = 'Rate of Select Max';

describe('typing a rate key by key', () => {
  async function clearRate(device = createFakeDevice()) {
    await renderApp({ device, sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');
    await fillFields({ [RATE_LABEL]: '' });
  }

  it('keeps a cleared rate empty and disables Save', async () => {
    await clearRate();

    expect(getField(RATE_LABEL)).toHaveDisplayValue('');
    expect(listErrors()).toEqual(['Enter the rate for Select Max.']);
    expect(getButton('Save')).toBeDisabled();
  });

  it.each([
    ['.5', ['.', '.5'], 'Field: 45 fl oz'],
    ['12.8', ['1', '12', '12.', '12.8'], 'Field: 1,152 fl oz'],
  ])('displays each key of %s and calculates with it', async (keys, expectedTexts, figure) => {
    await clearRate();

    expect(await typeKeys(RATE_LABEL, keys)).toEqual(expectedTexts);

    expectFigures(figure);
  });

  it('keeps -1 as typed, with an error', async () => {
    await clearRate();

    expect(await typeKeys(RATE_LABEL, '-1')).toEqual(['-', '-1']);

    expect(listErrors()).toEqual(['The rate must be more than 0.']);
    expect(getButton('Save')).toBeDisabled();
  });

  it('reads 12,5 as a decimal in a region with a decimal comma', async () => {
    const device = createFakeDevice();
    device.region.decimalSeparator = ',';
    await clearRate(device);

    await typeKeys(RATE_LABEL, '12,5');

    expectFigures('Full tank: 500 fl oz');
  });
});

describe('a new sheet', () => {
  beforeEach(async () => {
    await renderApp({ mix: getCatalogProducts('Induce') });
    await tapButton('Create Mix Sheet');
  });

  it('disables Save without marking untouched fields as errors', () => {
    expect(getButton('Save')).toBeDisabled();
    expect(listErrors()).toEqual([]);
  });

  it('shows an error for 150% v/v', async () => {
    await fillFields({ 'Rate of Induce': '150' });

    expect(listErrors()).toEqual([expect.stringContaining('more than the whole load')]);
  });

  it('warns when a tank covers less than 1 acre, and still allows saving', async () => {
    await fillFields({
      'Field size': '1',
      'Spray volume': '20',
      'Tank size': '4',
      'Rate of Induce': '0.1',
    });

    expectText('A full tank covers less than 1 acre');
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('metric round trips', () => {
  async function saveMetricSheet(productName: string, rate: string, unit: string, areaHa: string) {
    const app = await renderApp({
      mix: getCatalogProducts(productName),
      settings: { unitSystem: 'metric' },
    });
    await tapButton('Create Mix Sheet');
    await selectRateUnit(productName, unit);
    await fillFields({
      'Field size': areaHa,
      'Spray volume': '100',
      'Tank size': '500',
      [`Rate of ${productName}`]: rate,
    });
    await tapButton('Save', 'Back');
    return app;
  }

  it('reopens 5 g/ha on 17.26 ha as typed, with 86.3 g', async () => {
    const app = await saveMetricSheet('Pristine', '5', 'g/ha', '17.26');

    await app.restartApp();
    await openSheet('Pristine');

    expect(getField('Field size')).toHaveDisplayValue('17.26');
    expect(getField('Rate of Pristine')).toHaveDisplayValue('5');
    expectText('g/ha');
    expectFigures('Field: 86.3 g');
  });

  it('keeps 750 mL/ha on 10 ha exact after a save in US units', async () => {
    await saveMetricSheet('Select Max', '750', 'mL/ha', '10');

    await selectUnitSystem('US');
    await openSheet('Select Max');
    expect(getField('Field size')).toHaveDisplayValue('24.71');
    await fillFields({ 'Sheet name': 'Saved in US units' });
    await tapButton('Save', 'Back');
    await selectUnitSystem('Metric');
    await openSheet('Saved in US units');

    expect(getField('Field size')).toHaveDisplayValue('10');
    expect(getField(RATE_LABEL)).toHaveDisplayValue('750');
    expectText('mL/ha', '7.5 L');
    expectFigures('Tanks: 2', 'Field: 7,500 mL');
  });
});

describe('load options', () => {
  async function openLoadOptions() {
    await renderApp({ sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');
    expectNoText('Leftover in the tank');
    await tapButton('Load options');
  }

  it('replaces a small last load with even loads', async () => {
    await openLoadOptions();

    await tapControl('switch', 'Even loads');

    expectText('450 gal', 'Loads 1 to 3');
    expectFigures('Each load: 360 fl oz', 'Each load: 60 pt');
  });

  it('doses the first load only for the volume above the residual', async () => {
    await openLoadOptions();

    await fillFields({ 'Leftover in the tank': '150' });

    expectFigures('First tank: 60 pt', 'Full tank: 80 pt');
  });

  it('says that there is nothing to mix when the residual covers the job', async () => {
    await openLoadOptions();

    await fillFields({ 'Field size': '8', 'Leftover in the tank': '150' });

    expectText('Nothing to mix');
  });

  it('counts the containers to pour and to bring', async () => {
    await openLoadOptions();

    await fillFields({ 'Container size of Select Max': '2.5' });

    expectText(/1 jug \+ 1 gal 1 qt/, 'Bring 4 jugs of 2.5 gal');
  });

  it.each([
    ['Leftover in the tank', '601', 'Leftover can’t be more than the 600 gal tank.'],
    ['Container size of Select Max', '0', 'Container size must be 0.01 to 100,000 gal.'],
  ])('shows an error for "%s" of %s', async (label, text, expectedError) => {
    await openLoadOptions();

    await fillFields({ [label]: text });

    expect(listErrors()).toEqual([expectedError]);
    expect(getButton('Save')).toBeDisabled();
  });

  it('applies to the checklist', async () => {
    await openLoadOptions();
    await fillFields({ 'Leftover in the tank': '150' });

    await tapButton('Load the tank');

    expectFigures('Add now: Water, agitation on, to 375 gal', 'To add: Enlist One, 7 gal 2 qt');
  });
});
