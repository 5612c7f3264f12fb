import { screen } from '@testing-library/react-native';

import { createSampleLine } from '../../dev/samples/sampleSheets';
import { createProduct } from '../factories/products';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { fillFields, tapButton, tapControl } from '../support/actions';
import { createSoybeanSheet, getCatalogProducts } from '../support/fixtures';
import { openSheet, selectSheetAction } from '../support/flows';
import { expectText } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('after an ingredient is added to a custom product on a saved sheet', () => {
  beforeEach(async () => {
    const product = createProduct({
      id: 'custom-1',
      name: 'Conditioner',
      formulationSource: 'user',
    });
    const editedProduct = {
      ...product,
      name: 'AMS Conditioner',
      category: 'adjuvant',
      tags: ['ammonium'],
      updatedAt: '2026-06-01T00:00:00Z',
    };
    const device = createFakeDevice();
    await device.storage.setItem(
      'customProduct:custom-1',
      JSON.stringify({ version: 1, data: editedProduct }),
    );
    const line = createSampleLine('Engenia', '12', 'fl_oz_ac');
    await renderApp({
      device,
      sheets: [createSoybeanSheet({ lines: [{ ...line, product }, line] })],
    });
  });

  it('the sheet shows the new hazard', async () => {
    await openSheet('Soybean post');

    expectText('Avoid: Engenia + AMS Conditioner');
  });

  it('Use again takes the edited product', async () => {
    await selectSheetAction('Soybean post', 'Use again');
    await tapButton('Create the sheet anyway');

    expect(screen.getByLabelText('Rate of AMS Conditioner')).toHaveDisplayValue('12');
  });
});

it('a catalog product cannot join its corrected copy in a mix', async () => {
  const [original] = getCatalogProducts('Select Max');
  await renderApp({
    mix: [
      { ...original, id: 'custom-1', formulationSource: 'user', originalProductId: original.id },
    ],
  });
  await tapButton('Add products');
  await fillFields({ 'Search products': 'Select Max' });

  await tapControl('checkbox', 'Select Max');

  expectText('Select Max is already in the mix');
});
