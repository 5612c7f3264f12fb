import type { Page } from '@playwright/test';

import type { Tour } from './Tour';

/** Writes invalid JSON to the preview's storage, which is idb-keyval's default store. */
function storeCorruptValue(page: Page, storageKey: string): Promise<unknown> {
  return page.evaluate(
    (key) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put('{', key);
          transaction.oncomplete = resolve;
        };
      }),
    storageKey,
  );
}

export const SHEET_TOURS: Record<string, Tour> = {
  async 'new-sheet'(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.tapButton('Create Mix Sheet');
    await visitState('empty');
    await app.fillFields({
      'Field size': '190',
      'Spray volume': '15',
      'Tank size': '0',
      'Rate of N-Pak AMS Liquid': '150',
    });
    await visitState('errors');
    await app.fillFields({
      'Field size': '100000',
      'Spray volume': '200',
      'Tank size': '1',
      'Rate of N-Pak AMS Liquid': '2.5',
    });
    await visitState('largest-job');
    await app.tapButton(/^Rate of Zidua SC, unit/);
    await visitState('units');
    await app.tapButton('Cancel', 'Back');
    await visitState('unsaved-changes');
  },

  async sheets(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.openTab('Sheets');
    await visitState('list');
    await app.tapButton('Actions for Soybean post, North 190');
    await visitState('menu');
    await app.tapButton('Delete');
    await visitState('delete');
    await app.tapButton('Cancel');
    await app.fillFields({ 'Search sheets': 'orchard' });
    await visitState('no-results');
    await app.tapButton('Show all sheets', 'Soybean post, North 190');
    await visitState('editor');
    await app.selectRateUnit('Select Max', 'pt/ac');
    await app.tapButton('Save');
    await visitState('rate-confirmation');
    await app.tapButton('Change it', /^Load options/);
    await app.fillFields({ 'Field size': '8', 'Leftover in the tank': '150' });
    await visitState('load-options');
    await app.tapButton('Back', 'Discard', /^Longest names/);
    await visitState('19-products');
    await app.tapButton('Edit products');
    await visitState('products-and-order');
    await app.tapButton('Add products');
    await app.tapControl('checkbox', 'Zidua SC');
    await visitState('mix-full');
  },

  async 'sheet-sharing'(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.openTab('Sheets');
    await app.tapButton('Actions for Soybean post, North 190', 'Share');
    await visitState('pdf');
    await app.tapControl('radio', 'Plain text');
    await visitState('text');
    await app.tapControl('radio', 'Send to another Tankside');
    const file = await app.shareFile('Share…');
    await app.tapButton('Back');
    await app.pickFile('Import', file);
    await app.expectText('This is a preview');
    await visitState('import-preview');
    await app.tapButton('Close');
    await app.pickFile('Import', { ...file, text: file.text.slice(0, 500) });
    await visitState('import-error');
    await app.openApp({ files: 'failed' });
    await storeCorruptValue(app.page, 'sheet:corrupt');
    await app.openTab('Sheets');
    await app.expectText('1 saved item can’t be read');
    await visitState('unreadable-record');
    await app.tapButton('Actions for Soybean post, North 190', 'Share', 'Share…');
    await visitState('file-failure');
  },

  async checklist(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.openTab('Sheets');
    await app.tapButton('Soybean post, North 190', 'Load the tank');
    await visitState('water');
    await app.tapButton('Added', 'Added', 'Added');
    await visitState('product');
    await app.tapButton('Close');
    await app.fillFields({ 'Field size': '80' });
    await app.tapButton('Continue load 1 of 3');
    await visitState('sheet-changed');
    await app.tapButton('Added', 'Added', 'Added', 'Load is ready');
    await visitState('next-load');
    await app.tapButton('Use the new amounts from here');
    await visitState('complete');
    await app.tapButton('Done', 'Back', /^Longest names/, 'Load the tank', 'Added', 'Added');
    await visitState('long-names');
  },
};
