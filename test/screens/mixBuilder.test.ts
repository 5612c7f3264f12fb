import { doubleTapButton, tapButton } from '../support/actions';
import { getCatalogProducts } from '../support/fixtures';
import { addProductsToMix } from '../support/flows';
import {
  expectNoText,
  expectText,
  getButton,
  listMixingOrder,
  listTexts,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

const GUIDELINE_ORDER = ['Zidua SC', 'Select Max', 'Enlist One'];

function renderMix() {
  return renderApp({ mix: getCatalogProducts(...GUIDELINE_ORDER) });
}

describe('mix builder', () => {
  it('keeps the picked products across a restart', async () => {
    const app = await renderApp();
    await addProductsToMix('Induce', 'Select Max');

    await app.restartApp();

    expect(listMixingOrder()).toEqual(['Select Max', 'Induce']);
  });

  it('puts the water steps before and after the products', async () => {
    await renderApp({ mix: getCatalogProducts('Select Max') });

    expect(listTexts(/with water|^Select Max$/)).toEqual([
      'Half fill with water and start agitation',
      'Select Max',
      'Top up with water',
    ]);
  });

  it('says that a mix without a warning is not known to be safe', async () => {
    await renderApp({ mix: getCatalogProducts('Select Max', 'Induce') });

    expectNoText(/^(Avoid|Caution): /);
    expectText(/Read and follow each label\. No warning does not mean a mix is safe\./);
  });

  it('flags a product whose formulation is uncertain', async () => {
    await renderApp({ mix: getCatalogProducts('Actylis Metribuzin') });

    expect(getButton('Step 1: Actylis Metribuzin')).toHaveTextContent(/Check the label/);
  });

  it('drops a precaution when one of its products is removed', async () => {
    await renderMix();

    await tapButton('Remove Enlist One');

    expect(listMixingOrder()).toEqual(['Zidua SC', 'Select Max']);
    expectNoText(/^Caution: /);
  });

  it('does not confirm an "avoid" precaution on a double tap', async () => {
    await renderApp({ mix: getCatalogProducts('Engenia', 'N-Pak AMS Liquid') });

    await doubleTapButton('Create Mix Sheet', 'Create the sheet anyway');

    expectText('This mix should be avoided');
  });

  it('clears the mix after a confirmation', async () => {
    await renderMix();

    await tapButton('Start a new mix', 'Clear the mix');

    expectText('What’s going in the tank?');
  });

  it('keeps the stored mix on screen when a change cannot be saved', async () => {
    const { device } = await renderMix();
    device.storage.remainingWriteCount = 0;

    await tapButton('Remove Enlist One', 'Not now');

    expect(listMixingOrder()).toEqual(GUIDELINE_ORDER);
  });
});

describe('precaution detail', () => {
  async function openPrecaution() {
    const app = await renderApp({ mix: getCatalogProducts('Engenia', 'N-Pak AMS Liquid') });
    await tapButton(/^Avoid: /);
    return app;
  }

  it('shows the severity, the message, both products and the label reminder', async () => {
    await openPrecaution();

    expectText(
      'Avoid',
      /make dicamba more volatile/,
      'Engenia',
      'N-Pak AMS Liquid',
      'Check each label',
    );
  });

  it('links to its source', async () => {
    const { device } = await openPrecaution();

    await tapButton(/^UF\/IFAS Extension/);

    expect(device.system.openedUrls).toEqual(['https://edis.ifas.ufl.edu/publication/AG414']);
  });
});

describe('custom order', () => {
  async function renderCustomOrder() {
    const app = await renderMix();
    await tapButton('Reorder', 'Move Enlist One up', 'Done reordering');
    return app;
  }

  it('survives a restart', async () => {
    const app = await renderCustomOrder();

    await app.restartApp();

    expectText('Custom order');
    expect(listMixingOrder()).toEqual(['Zidua SC', 'Enlist One', 'Select Max']);
  });

  it('carries over to the sheet', async () => {
    await renderCustomOrder();

    await tapButton('Create Mix Sheet');

    expectText('Custom order');
    expect(listTexts(/^(Zidua SC|Select Max|Enlist One)$/)).toEqual([
      'Zidua SC',
      'Enlist One',
      'Select Max',
    ]);
  });

  it('resets to the guideline order', async () => {
    await renderCustomOrder();

    await tapButton('Reset to the guideline order');

    expectNoText('Custom order');
    expect(listMixingOrder()).toEqual(GUIDELINE_ORDER);
  });
});
