import { screen } from '@testing-library/react-native';

import { fillFields, openTab, tapButton, tapControl } from '../support/actions';
import { addProductsToMix, selectProducts } from '../support/flows';
import {
  expectText,
  getField,
  getRowValue,
  listMixingOrder,
  listProductRows,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

async function openPicker(query = '') {
  const app = await renderApp();
  await tapButton('Add products');
  await fillFields({ 'Search products': query });
  return app;
}

describe('product picker', () => {
  it('finds a product by its registration number', async () => {
    await openPicker('62719-695');

    expect(listProductRows()[0]).toBe('Enlist One');
  });

  it('counts a product as it is added and removed', async () => {
    await openPicker('Induce');

    await tapControl('checkbox', 'Induce');
    expectText('1/19');

    await tapControl('checkbox', 'Induce');
    expectText('0/19');
  });

  it('narrows the results to the selected category', async () => {
    await openPicker('pristine');

    await tapControl('checkbox', 'Fungicides');
    expect(listProductRows()).toContain('Pristine');

    await tapControl('checkbox', 'Herbicides');
    expect(listProductRows()).not.toContain('Pristine');
  });

  it('offers to clear the filters that hide every match', async () => {
    await openPicker('pristine');
    await tapControl('checkbox', 'Favorites');
    expectText('Nothing matches with these filters on.');

    await tapButton('Clear filters');

    expect(listProductRows()[0]).toBe('Pristine');
  });

  it('lists recently used products first while the query is empty', async () => {
    const app = await renderApp();
    await addProductsToMix('Zidua SC', 'Select Max');

    await app.restartApp();
    await tapButton('Add products');

    expectText('Recently used');
    expect(listProductRows().slice(0, 2)).toEqual(['Select Max', 'Zidua SC']);
  });

  it('keeps the selected alias after a restart', async () => {
    const app = await renderApp();
    await addProductsToMix('Rely 280');

    await app.restartApp();

    expect(listMixingOrder()).toEqual(['Rely 280']);
  });

  it('uses the selected alias on a new sheet', async () => {
    await renderApp();
    await addProductsToMix('Rely 280');

    await tapButton('Create Mix Sheet');

    expect(getField('Rate of Rely 280')).toBeOnTheScreen();
  });

  it('treats an alias and its product as one entry of the mix', async () => {
    await openPicker();
    await selectProducts('Rely 280');

    await fillFields({ 'Search products': 'Liberty 280 SL' });

    expect(screen.getByRole('checkbox', { name: 'Liberty 280 SL' })).toBeChecked();
  });

  it('shows the label details of a product', async () => {
    await openPicker('AAtrex 4L');

    await tapButton('Info on AAtrex 4L');

    expectText('Suspension concentrate', 'The formulation comes from the product’s name.');
    expect(
      ['Ingredients', 'Mode of action', 'Registration number', 'Signal word', 'Restricted use'].map(
        getRowValue,
      ),
    ).toEqual(['Atrazine 42.6%', 'Group 5', '100-497', 'Caution', 'Yes']);
  });
});

describe('favorites', () => {
  async function addFavorite(name: string) {
    const app = await openPicker(name);
    await tapControl('checkbox', `Favorite: ${name}`);
    return app;
  }

  it('does not add a starred product to the mix', async () => {
    await addFavorite('Callisto');

    expectText('0/19');
  });

  it('filters the picker to the starred products', async () => {
    await addFavorite('Callisto');
    await tapButton('Clear search');

    await tapControl('checkbox', 'Favorites');

    expect(listProductRows()).toEqual(['Callisto']);
  });

  it('adds a favorite to the mix from its tab after a restart', async () => {
    const app = await addFavorite('Rely 280');
    await app.restartApp();

    await openTab('Favorites');
    await tapControl('checkbox', 'Rely 280');
    await openTab('Mix');

    expect(listMixingOrder()).toEqual(['Rely 280']);
  });

  it('returns to the empty state when the last star is removed', async () => {
    await addFavorite('Callisto');
    await tapButton('Close');
    await openTab('Favorites');

    await tapControl('checkbox', 'Favorite: Callisto');

    expectText('No favorites yet');
  });
});
