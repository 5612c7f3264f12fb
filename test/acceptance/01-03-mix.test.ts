import { screen } from '@testing-library/react-native';

import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import { openTab, tapButton } from '../support/actions';
import { addProductsToMix, selectProducts } from '../support/flows';
import { expectText, getButton, listMixingOrder, listTexts } from '../support/queries';
import { launchApp, renderApp } from '../support/renderApp';

describe('1. Fresh install', () => {
  it.each([
    ['Sheets', 'No mix sheets yet', 'Create a mix sheet'],
    ['Logs', 'No spray logs yet', 'Start a spray log'],
  ])('shows an empty state with a create action on the %s tab', async (tab, title, action) => {
    await launchApp();
    await tapButton('I understand');

    await openTab(tab);

    expectText(title);
    expect(getButton(action)).toBeEnabled();
  });
});

describe('2. Mix order', () => {
  it('lists the WG fungicide, then the EC herbicide, then the surfactant', async () => {
    await renderApp();

    await addProductsToMix('Induce', 'Select Max', 'Pristine');

    expect(listMixingOrder()).toEqual(['Pristine', 'Select Max', 'Induce']);
    expect(listTexts(/^(WG|EC|ADJ)$/)).toEqual(['WG', 'EC', 'ADJ']);
  });
});

describe('3. Product limit', () => {
  it('blocks a 20th product, and the counter reads 19/19', async () => {
    await renderApp({ mix: loadBundledCatalog().products.slice(0, 18) });
    await tapButton('Add products');

    await selectProducts('Pristine', 'Select Max');

    expectText('This mix is full');
    await tapButton('OK');
    expect(screen.getByRole('checkbox', { name: 'Select Max' })).not.toBeChecked();
    expectText('19/19');
  });
});
