/** Phones hold data in these formats. Never edit a fixture: add one for each new version. */
import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createTestServices, loadRecords } from '../../../test/factories/services';
import { parseBackup } from '../backup/parseBackup';
import { parseSheetFile } from '../backup/sheetFile';
import { getCatalog, refreshCatalog } from '../catalog/refreshCatalog';
import backupFile from './fixtures/v1/backup.json';
import storedRecords from './fixtures/v1/records.json';
import sheetFile from './fixtures/v1/sheet.json';

const VALUE_STORE_NAMES = [
  'catalogManifest',
  'entitlement',
  'feedbackQueue',
  'lastStartedLogId',
  'mix',
  'profile',
  'recentProducts',
  'settings',
];
const COLLECTION_KEY_PREFIXES = {
  customProducts: 'customProduct:',
  favorites: 'favorite:',
  feedbackReports: 'feedbackReport:',
  loadProgress: 'loadProgress:',
  logs: 'log:',
  sheets: 'sheet:',
};

function createFixtureServices() {
  return createTestServices(
    Object.entries(storedRecords).map(([key, record]) => [key, JSON.stringify(record)]),
  );
}

test('every store has a fixture', () => {
  const storeNames = Object.entries(createTestServices())
    .filter(([, store]) => store.loadValue || store.loadRecord)
    .map(([name]) => name);
  expect(new Set(storeNames)).toEqual(
    new Set([...VALUE_STORE_NAMES, ...Object.keys(COLLECTION_KEY_PREFIXES)]),
  );
});

describe('version 1', () => {
  test.each(VALUE_STORE_NAMES)('the value %s opens whole', async (name) => {
    const store = createFixtureServices()[name];
    await store.loadValue();
    expect(store.state.getState()).toEqual(storedRecords[name].data);
  });

  test.each(Object.entries(COLLECTION_KEY_PREFIXES))(
    'the collection %s opens whole',
    async (name, keyPrefix) => {
      const expected = Object.entries(storedRecords)
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([, { data }]) => data);
      expect(expected).not.toEqual([]);
      expect(await loadRecords(createFixtureServices()[name])).toEqual(expected);
    },
  );

  test('a downloaded catalog opens whole', async () => {
    const services = createFixtureServices();
    await refreshCatalog(services);
    expect(getCatalog(services)).toEqual({
      catalogVersion: 4_000_000_000,
      ...storedRecords['catalogChunk:4000000000:0'].data,
    });
  });

  test('a backup file opens whole', async () => {
    const { value } = await parseBackup(JSON.stringify(backupFile), US_OPTIONS);
    expect({ format: 'tankside-backup', version: 1, ...value }).toEqual(backupFile);
  });

  test('a sheet file opens whole', () => {
    expect(parseSheetFile(JSON.stringify(sheetFile), US_OPTIONS)).toEqual({
      kind: 'valid',
      value: sheetFile.sheet,
    });
  });
});
