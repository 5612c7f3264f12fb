import { createCatalog } from '../../../test/factories/catalogs';
import { createLog } from '../../../test/factories/logs';
import { createProduct } from '../../../test/factories/products';
import {
  createDeferred,
  createTestServices,
  failEachWrite,
  flushPromises,
  loadRecords,
  relaunchServices,
} from '../../../test/factories/services';
import { createSheet } from '../../../test/factories/sheets';
import { writeCatalogChunks } from './catalogChunks';
import { loadBundledCatalog } from './loadBundledCatalog';
import { parseCatalog } from './parseCatalog';
import { getCatalog, refreshCatalog } from './refreshCatalog';

let services;

beforeEach(() => {
  services = createTestServices();
});

function refreshWithResponse(targetServices, catalog) {
  targetServices.api.catalogResult = { kind: 'success', data: catalog };
  return refreshCatalog(targetServices);
}

/** Returns the catalog in use after a launch without a network. */
async function loadOfflineCatalog(previousServices) {
  const nextServices = await relaunchServices(previousServices);
  nextServices.api.catalogResult = { kind: 'unavailable' };
  await refreshCatalog(nextServices);
  return getCatalog(nextServices);
}

const listChunkKeys = () =>
  [...services.device.storage.values.keys()].filter((key) => key.includes('catalogChunk'));
const listChunkVersions = () => [
  ...new Set(listChunkKeys().map((key) => Number(key.split(':')[1]))),
];

test('a download of the full size is stored in values under 2 MB and reads back whole', async () => {
  const catalog = createCatalog(1, loadBundledCatalog().products);
  expect(await refreshWithResponse(services, catalog)).toBe('updated');
  const sizes = [...services.device.storage.values.values()].map((value) =>
    Buffer.byteLength(value, 'utf16le'),
  );
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(await loadOfflineCatalog(services)).toEqual(catalog);
});

test('the next launch asks for versions above the stored download', async () => {
  await refreshWithResponse(services, createCatalog(1));
  services = await relaunchServices(services);
  const fetchCatalog = jest.spyOn(services.api, 'fetchCatalog');
  await refreshCatalog(services);
  expect(fetchCatalog.mock.calls).toEqual([[createCatalog(1).catalogVersion]]);
});

test.each([0, -1])(
  'a response at %d from the bundled version is ignored',
  async (versionOffset) => {
    expect(await refreshWithResponse(services, createCatalog(versionOffset))).toBe('current');
    expect(getCatalog(services)).toBe(loadBundledCatalog());
  },
);

test('a newer download removes the chunks of the earlier one', async () => {
  await refreshWithResponse(services, createCatalog(1));
  await refreshWithResponse(services, createCatalog(2));
  expect(listChunkVersions()).toEqual([createCatalog(2).catalogVersion]);
});

describe('after an app update that bundles a higher version', () => {
  beforeEach(async () => {
    const download = await writeCatalogChunks(services.recordStorage, createCatalog(-1));
    await services.catalogManifest.updateValue(() => ({ download, lastCheckedAt: null }));
    await refreshCatalog(services);
  });

  test('the bundled catalog is in use', () => {
    expect(getCatalog(services)).toBe(loadBundledCatalog());
  });

  test('the download is removed', () => {
    expect(listChunkKeys()).toEqual([]);
  });
});

test('a failure at any write leaves a whole catalog and every record', async () => {
  await services.logs.saveRecord(createLog());
  await refreshWithResponse(services, createCatalog(1));
  const newCatalog = createCatalog(2, loadBundledCatalog().products.slice(0, 200));

  for (const run of await failEachWrite(services, (copy) =>
    refreshWithResponse(copy, newCatalog),
  )) {
    const expected = run.result === 'updated' ? newCatalog : createCatalog(1);
    expect(await loadOfflineCatalog(run.services)).toEqual(expected);
    expect(await loadRecords(run.services.logs)).toEqual([createLog()]);
  }
});

test('a slow response does not replace the higher version of a later refresh', async () => {
  const slowResponse = createDeferred();
  jest.spyOn(services.api, 'fetchCatalog').mockReturnValueOnce(slowResponse.promise);
  const refreshes = [refreshCatalog(services), refreshWithResponse(services, createCatalog(2))];
  await flushPromises();
  slowResponse.resolve({ kind: 'success', data: createCatalog(1) });
  await Promise.all(refreshes);
  expect((await loadOfflineCatalog(services)).catalogVersion).toBe(createCatalog(2).catalogVersion);
});

describe('an unreadable chunk', () => {
  beforeEach(async () => {
    await refreshWithResponse(services, createCatalog(1));
    services = await relaunchServices(services);
  });

  test('leaves the bundled catalog in use', async () => {
    services.device.storage.values.set(listChunkKeys()[0], '{');
    expect(await loadOfflineCatalog(services)).toBe(loadBundledCatalog());
  });

  test('is replaced by downloading the same version again', async () => {
    const chunkKeys = listChunkKeys();
    services.device.storage.values.set(chunkKeys[0], '{');
    await refreshWithResponse(services, createCatalog(1));
    expect(await loadOfflineCatalog(services)).toEqual(createCatalog(1));
    expect(listChunkKeys()).toEqual(chunkKeys);
  });

  test('is used at the next launch if the read failure was temporary', async () => {
    services.device.storage.failingReadKeys.add(listChunkKeys()[0]);
    services.api.catalogResult = { kind: 'unavailable' };
    await refreshCatalog(services);
    expect((await loadOfflineCatalog(services)).catalogVersion).toBe(
      createCatalog(1).catalogVersion,
    );
  });
});

test('a changed product reaches the current mix, but not a saved sheet', async () => {
  await services.mix.updateValue(() => [createProduct()]);
  await services.sheets.saveRecord(createSheet());
  await refreshWithResponse(services, createCatalog(1, [createProduct({ formulation: 'EC' })]));
  expect(services.mix.state.getState()).toMatchObject([{ formulation: 'EC' }]);
  expect(await loadRecords(services.sheets)).toEqual([createSheet()]);
});

test.each([
  ['no products', []],
  ['one invalid product', [createProduct(), createProduct({ formulation: 'XX' })]],
  ['a custom product', [createProduct({ formulationSource: 'user' })]],
])('a response with %s is invalid', async (_, products) => {
  await expect(parseCatalog(createCatalog(1, products))).rejects.toMatchObject({
    name: 'ZodError',
  });
});
