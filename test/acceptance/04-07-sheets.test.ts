import { LIGHT_THEME } from '../../src/config/theme';
import { fillFields, tapButton } from '../support/actions';
import { getCatalogProducts } from '../support/fixtures';
import { addProductsToMix } from '../support/flows';
import {
  expectFigures,
  expectNoText,
  expectText,
  getButton,
  getField,
  listErrors,
  listMixingOrder,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

async function createHundredAcreSheet() {
  await renderApp({ mix: getCatalogProducts('Roundup PowerMAX 3') });
  await tapButton('Create Mix Sheet');
  await fillFields({
    'Field size': '100',
    'Spray volume': '15',
    'Tank size': '300',
    'Rate of Roundup PowerMAX 3': '32',
  });
}

describe('4. Per-acre calculation', () => {
  it('shows 20 ac per tank, 5 tanks, 640 fl oz per tank and 3,200 fl oz per field', async () => {
    await createHundredAcreSheet();

    expectFigures('Per tank: 20 ac', 'Tanks: 5', 'Full tank: 640 fl oz', 'Field: 3,200 fl oz');
    expectNoText('Last tank');
  });
});

describe('5. Partial tank', () => {
  it('shows 5 tanks with 10 ac in the last one for a 90 ac field', async () => {
    await createHundredAcreSheet();

    await fillFields({ 'Field size': '90' });

    expectFigures('Tanks: 5', 'Last tank: 10 ac', 'Last tank: 320 fl oz');
  });
});

describe('6. Validation', () => {
  it('disables Save and shows an error for a tank size of 0', async () => {
    await createHundredAcreSheet();
    expect(getButton('Save')).toBeEnabled();

    await fillFields({ 'Tank size': '0' });

    expect(getButton('Save')).toBeDisabled();
    expect(listErrors()).toEqual(['Tank size must be 1 to 10,000 gal.']);
  });
});

describe('7. Precaution', () => {
  beforeEach(async () => {
    await renderApp();
    await addProductsToMix('Engenia', 'N-Pak AMS Liquid');
  });

  it('shows a red banner for a pair with an "avoid" precaution', () => {
    expect(getButton('Avoid: Engenia + N-Pak AMS Liquid')).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.dangerContainer,
    });
  });

  it('opens the sheet only after a confirmation', async () => {
    await tapButton('Create Mix Sheet');
    expectText('This mix should be avoided');

    await tapButton('Create the sheet anyway');

    expect(getField('Rate of Engenia')).toBeOnTheScreen();
  });

  it('stays on the mix when the confirmation is declined', async () => {
    await tapButton('Create Mix Sheet', 'Go back');

    expect(listMixingOrder()).toEqual(['N-Pak AMS Liquid', 'Engenia']);
  });
});
