import { FakeApiClient } from '../fakes/FakeApiClient';
import { fillFields, tapButton, tapControl } from '../support/actions';
import { createCatalogUpdate, getCatalogProducts } from '../support/fixtures';
import { openSheet } from '../support/flows';
import {
  expectText,
  getField,
  listErrors,
  listMixingOrder,
  listProductRows,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

const PRODUCT_NAME = 'Co-op Gly 5.4';

async function selectOption(label: string, option: string | RegExp) {
  await tapButton(new RegExp(`^${label}: `));
  await tapControl('radio', option);
}

/** Adds an SL glyphosate while offline, and ends on the Mix tab. */
async function addCustomProduct(mix = getCatalogProducts('Select Max', 'Induce')) {
  const api = new FakeApiClient();
  api.catalogResult = { kind: 'unavailable' };
  const app = await renderApp({ api, mix });
  await tapButton('Add products');
  await fillFields({ 'Search products': PRODUCT_NAME });
  await tapButton('Add your own product');
  await selectOption('Category', 'Herbicide');
  await selectOption('Formulation', /^SL/);
  await fillFields({ 'Active ingredients': 'glyphosate' });
  await tapControl('checkbox', 'glyphosate');
  await tapButton('Save and add to mix', 'Show mixing order');
  return app;
}

async function saveSheetWithCustomProduct() {
  const app = await addCustomProduct([]);
  await tapButton('Create Mix Sheet');
  await fillFields({
    'Field size': '100',
    'Spray volume': '15',
    'Tank size': '300',
    [`Rate of ${PRODUCT_NAME}`]: '32',
  });
  await tapButton('Save');
  return app;
}

async function deleteCustomProduct() {
  await tapButton(PRODUCT_NAME, 'Edit or delete', 'Delete product', 'Delete');
}

describe('a custom product', () => {
  it('joins the mix at the step of its formulation', async () => {
    await addCustomProduct();

    expect(listMixingOrder()).toEqual(['Select Max', PRODUCT_NAME, 'Induce']);
  });

  it('requires a name, a category and a formulation', async () => {
    await renderApp();

    await tapButton('Add products', 'Add own', 'Save and add to mix');

    expect(listErrors()).toEqual([
      'Enter the name on the label.',
      'Choose a category.',
      'Choose the formulation on the label.',
    ]);
  });

  it('matches precautions through its ingredients', async () => {
    await addCustomProduct(getCatalogProducts('Engenia'));

    expectText(`Caution: Engenia + ${PRODUCT_NAME}`);
  });

  it('survives a catalog refresh, in the mix and in the picker', async () => {
    const app = await addCustomProduct();
    app.api.catalogResult = createCatalogUpdate();

    await app.restartApp();

    expect(listMixingOrder()).toEqual(['Select Max', PRODUCT_NAME, 'Induce']);
    await tapButton('Add products');
    expect(listProductRows()).toEqual([PRODUCT_NAME, 'Enlist One', 'Induce', 'Select Max']);
  });

  it('is calculated and exported like a catalog product', async () => {
    const { device } = await saveSheetWithCustomProduct();

    await tapButton('Share', 'Share…');

    expect(device.files.pdfs[0].html).toMatch(/1\. Co-op Gly 5\.4.*640 fl oz.*3,200 fl oz/);
  });

  it('moves in the mix when its formulation is edited', async () => {
    await addCustomProduct();

    await tapButton(PRODUCT_NAME, 'Edit or delete');
    await selectOption('Formulation', /^WG/);
    await tapButton('Save', 'Back');

    expect(listMixingOrder()).toEqual([PRODUCT_NAME, 'Select Max', 'Induce']);
  });

  it('leaves the mix and the picker when deleted', async () => {
    await addCustomProduct();

    await deleteCustomProduct();

    expect(listMixingOrder()).toEqual(['Select Max', 'Induce']);
    await tapButton('Add products');
    await tapControl('checkbox', 'My products');
    expectText('No products found');
  });

  it('stays on a saved sheet when deleted', async () => {
    await saveSheetWithCustomProduct();
    await tapButton('Back');

    await deleteCustomProduct();

    await openSheet(PRODUCT_NAME);
    expect(getField(`Rate of ${PRODUCT_NAME}`)).toHaveDisplayValue('32');
  });

  it('is named in feedback about it', async () => {
    const { api } = await addCustomProduct([]);

    await tapButton('Send feedback about a missing precaution');
    await fillFields({ 'What happened?': 'It gelled in cold water.' });
    await tapButton('Send feedback');

    expect(api.sentReports).toMatchObject([{ productNames: [PRODUCT_NAME] }]);
  });
});

describe('a corrected copy of a catalog product', () => {
  beforeEach(() => renderApp({ mix: getCatalogProducts('Select Max', 'Enlist One') }));

  async function saveCorrectedCopy() {
    await tapButton(/^Step \d: Select Max$/, 'Copy and correct');
    await fillFields({ 'Product name': 'Select Max 2026' });
    await tapButton('Save and add to mix');
  }

  it('replaces the original in the mix', async () => {
    await saveCorrectedCopy();

    expect(listMixingOrder()).toEqual(['Select Max 2026', 'Enlist One']);
  });

  it('keeps the precautions of the original', async () => {
    await saveCorrectedCopy();

    expectText('Caution: Select Max 2026 + Enlist One');
  });

  it('keeps the position of the original in a custom order', async () => {
    await tapButton('Reorder', 'Move Enlist One up', 'Done reordering');

    await saveCorrectedCopy();

    expect(listMixingOrder()).toEqual(['Enlist One', 'Select Max 2026']);
  });
});
