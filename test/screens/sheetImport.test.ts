import { screen } from '@testing-library/react-native';

import { serializeSheetFile } from '../../src/services/backup/sheetFile';
import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import { FakeApiClient } from '../fakes/FakeApiClient';
import { openTab, tapButton, tapControl } from '../support/actions';
import { createCatalogUpdate, createSoybeanSheet } from '../support/fixtures';
import { selectSheetAction } from '../support/flows';
import { expectFigures, expectText, listProductRows } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function importFile(text: string, api = new FakeApiClient()) {
  const app = await renderApp({ api });
  app.device.files.pickResult = { kind: 'picked', text };
  await openTab('Sheets');
  await tapButton('Import');
  return app;
}

describe('a sheet from another Tankside', () => {
  /** Shares `sheet` from a separate device, and returns the text of the file. */
  async function sendSheet(sheet = createSoybeanSheet()) {
    const { device } = await renderApp({ sheets: [sheet] });
    await selectSheetAction(sheet.name, 'Share');
    await tapControl('radio', 'Send to another Tankside');
    await tapButton('Share…');
    screen.unmount();
    return device.files.textFiles[0].text;
  }

  it('opens as a preview with the same amounts', async () => {
    await importFile(await sendSheet());

    expectFigures('Tanks: 3', 'Full tank: 480 fl oz', 'Field: 180 pt');
  });

  it('is not saved by the preview', async () => {
    const app = await importFile(await sendSheet());

    expectText('This is a preview. Nothing is saved yet.');
    expect(await app.readStoredSheets()).toEqual([]);
  });

  it('is saved with its rates and custom order', async () => {
    const lines = createSoybeanSheet().lines.reverse();
    const app = await importFile(await sendSheet(createSoybeanSheet({ lines })));

    await tapButton('Save to my sheets');

    expectText('Custom order');
    expect(await app.readStoredSheets()).toMatchObject([{ name: 'Soybean post', lines }]);
  });

  it('is checked against the precautions of the receiving phone', async () => {
    const api = new FakeApiClient();
    const precautions = loadBundledCatalog().precautions.map((precaution) => ({
      ...precaution,
      severity: 'avoid' as const,
    }));
    api.catalogResult = createCatalogUpdate({ precautions });

    await importFile(await sendSheet(), api);

    expectText('Avoid: Select Max + Enlist One');
  });

  it('adds the custom products of the sender to the picker', async () => {
    const [line] = createSoybeanSheet().lines;
    const product = {
      ...line.product,
      id: 'custom-1',
      name: 'Co-op Grass',
      formulationSource: 'user' as const,
    };
    await importFile(await sendSheet(createSoybeanSheet({ lines: [{ ...line, product }] })));

    await tapButton('Save to my sheets', 'Back', 'New sheet');
    await tapControl('checkbox', 'My products');

    expect(listProductRows()).toEqual(['Co-op Grass']);
  });
});

describe('an invalid sheet file', () => {
  const validText = serializeSheetFile(createSoybeanSheet());

  it.each([
    ['foreign content', '<html></html>', /wasn’t made by Tankside/],
    ['truncated content', validText.slice(0, 500), /is damaged/],
    ['a newer version', validText.replace('"version":1', '"version":99'), /newer version/],
    ['a backup', '{"format":"tankside-backup","version":1}', /under Backup and restore/],
    [
      'a tank size of 0',
      serializeSheetFile(createSoybeanSheet({ tankSizeGal: '0' })),
      /tank size/i,
    ],
  ])('with %s is refused with its cause', async (_description, text, expectedMessage) => {
    const app = await importFile(text);

    expectText('Can’t import this file', expectedMessage);
    expect(await app.readStoredSheets()).toEqual([]);
  });
});
