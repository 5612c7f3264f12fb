import { createSampleLine } from '../../dev/samples/sampleSheets';
import { createDeferred } from '../factories/services';
import { fillFields, openTab, tapButton } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { createSoybeanSheet } from '../support/fixtures';
import { openSheet, selectProducts } from '../support/flows';
import { expectText, getButton, getField } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function openSavedSheet(sheet = createSoybeanSheet()) {
  const app = await renderApp({ sheets: [sheet] });
  await openSheet('Soybean post');
  return app;
}

describe('editing the products of a saved sheet', () => {
  async function readStoredRates(app: Awaited<ReturnType<typeof renderApp>>) {
    const [sheet] = await app.readStoredSheets();
    return sheet.lines.map(({ product, rate, rateUnit }) => [product.name, rate, rateUnit]);
  }

  async function addProduct(name: string) {
    await tapButton('Edit products', 'Add products');
    await selectProducts(name);
    await tapButton('Done', 'Done');
  }

  it('keeps each rate with its product when one is inserted above them', async () => {
    const app = await openSavedSheet();

    await addProduct('Zidua SC');
    expect(getField('Rate of Zidua SC')).toHaveDisplayValue('');
    await fillFields({ 'Rate of Zidua SC': '2.5' });
    await tapButton('Save');

    expect(await readStoredRates(app)).toEqual([
      ['Zidua SC', '2.5', 'fl_oz_ac'],
      ['Select Max', '12', 'fl_oz_ac'],
      ['Enlist One', '2', 'pt_ac'],
    ]);
  });

  it('keeps an unsaved rate with its product when the one above is removed', async () => {
    const app = await openSavedSheet();
    await fillFields({ 'Rate of Enlist One': '1.5' });

    await tapButton('Edit products', 'Remove Select Max', 'Done', 'Save');

    expect(await readStoredRates(app)).toEqual([['Enlist One', '1.5', 'pt_ac']]);
  });

  it('keeps each rate with its product when they are reordered', async () => {
    const app = await openSavedSheet();

    await tapButton('Edit products', 'Reorder', 'Move Enlist One up', 'Done', 'Save');

    expect(await readStoredRates(app)).toEqual([
      ['Enlist One', '2', 'pt_ac'],
      ['Select Max', '12', 'fl_oz_ac'],
    ]);
  });

  it('leaves the current mix unchanged', async () => {
    await openSavedSheet();
    await addProduct('Zidua SC');

    await tapButton('Back', 'Discard');
    await openTab('Mix');

    expectText('What’s going in the tank?');
  });

  it('cannot save a sheet without products', async () => {
    await openSavedSheet();

    await tapButton('Edit products', 'Remove Select Max', 'Remove Enlist One', 'Done');

    expectText('Add at least one product.');
    expect(getButton('Save')).toBeDisabled();
  });

  it('asks for a confirmation when the added product makes an "avoid" pair', async () => {
    await openSavedSheet(
      createSoybeanSheet({ lines: [createSampleLine('Engenia', '12.8', 'fl_oz_ac')] }),
    );
    await addProduct('N-Pak AMS Liquid');
    await fillFields({ 'Rate of N-Pak AMS Liquid': '2.5' });

    await tapButton('Save');

    expectText('This mix should be avoided');
  });
});

describe('leaving the editor', () => {
  it('keeps the typed text when the user chooses to keep editing', async () => {
    await openSavedSheet();
    await fillFields({ 'Field size': '75' });

    await tapButton('Back', 'Keep editing');

    expect(getField('Field size')).toHaveDisplayValue('75');
  });

  it('leaves the stored sheet unchanged when the changes are discarded', async () => {
    await openSavedSheet();
    await fillFields({ 'Field size': '75' });

    await tapButton('Back', 'Discard', 'Soybean post');

    expect(getField('Field size')).toHaveDisplayValue('90');
  });

  it('does not ask once the changes are saved', async () => {
    await openSavedSheet();
    await fillFields({ 'Field size': '75' });

    await tapButton('Save', 'Back');

    expect(getButton('Soybean post')).toHaveTextContent(/75 ac/);
  });

  it('asks again after a further edit', async () => {
    await openSavedSheet();
    await fillFields({ 'Field size': '75' });
    await tapButton('Save');
    await fillFields({ 'Field size': '90' });

    await tapButton('Back');

    expectText('Discard your changes?');
  });
});

describe('a failed write', () => {
  async function saveWithFullStorage() {
    const app = await openSavedSheet();
    await fillFields({ 'Field size': '75' });
    app.device.storage.remainingWriteCount = 0;
    await tapButton('Save');
    expectText('Couldn’t save');
    return app;
  }

  it('saves the typed values on retry', async () => {
    const app = await saveWithFullStorage();
    app.device.storage.remainingWriteCount = Infinity;

    await tapButton('Try again');

    expect(getButton('Saved')).toBeDisabled();
    expect(await app.readStoredSheets()).toMatchObject([{ fieldSizeAc: '75' }]);
  });

  it('keeps the typed values as unsaved when the retry is declined', async () => {
    await saveWithFullStorage();

    await tapButton('Not now');

    expect(getField('Field size')).toHaveDisplayValue('75');
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('a slow write', () => {
  it('keeps text that is typed before it completes, as unsaved', async () => {
    const { device } = await openSavedSheet();
    const write = createDeferred<void>();
    jest.spyOn(device.storage, 'setItem').mockReturnValueOnce(write.promise);
    await fillFields({ 'Field size': '75' });
    await tapButton('Save');

    await fillFields({ 'Rate of Select Max': '16' });
    await dispatchEvent(() => write.resolve());

    expect(getField('Rate of Select Max')).toHaveDisplayValue('16');
    expect(getButton('Save')).toBeEnabled();
  });
});
