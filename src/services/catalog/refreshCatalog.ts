import isEqual from 'fast-deep-equal';

import { createTimestamp } from '../../utils/timestamps';
import type { Services } from '../createServices';
import { refreshMix } from '../mix/mixProducts';
import { readCatalogChunks, removeStaleChunks, writeCatalogChunks } from './catalogChunks';
import type { Catalog } from './catalogSchema';
import { loadBundledCatalog } from './loadBundledCatalog';

export type RefreshOutcome = 'updated' | 'current' | 'unavailable' | 'write_failed';

export function getCatalog(services: Services): Catalog {
  return services.downloadedCatalog.getState() ?? loadBundledCatalog();
}

/** Switches to the stored download if it is newer than the bundled catalog, or else removes it. */
async function loadDownloadedCatalog({
  catalogManifest,
  downloadedCatalog,
  recordStorage,
}: Services): Promise<void> {
  await catalogManifest.loadValue();
  const { download } = catalogManifest.state.getState();
  if (!download || downloadedCatalog.getState()) return;

  if (download.catalogVersion > loadBundledCatalog().catalogVersion) {
    downloadedCatalog.setState(await readCatalogChunks(recordStorage, download), true);
  } else {
    await removeStaleChunks(recordStorage, null);
    await catalogManifest.updateValue((manifest) => ({ ...manifest, download: null }));
  }
}

/** The current mix follows the catalog, unlike sheets and logs. */
async function applyCatalogToMix(services: Services): Promise<void> {
  await services.mix.updateValue((products) => {
    const refreshedProducts = refreshMix(products, getCatalog(services).products);
    return isEqual(refreshedProducts, products) ? products : refreshedProducts;
  });
}

async function saveDownloadedCatalog(
  services: Services,
  catalog: Catalog,
): Promise<RefreshOutcome> {
  const { recordStorage, catalogManifest } = services;
  // With no download in use, any stored chunk belongs to an unreadable or incomplete copy.
  if (!services.downloadedCatalog.getState()) await removeStaleChunks(recordStorage, null);
  const download = await writeCatalogChunks(recordStorage, catalog);
  // The manifest is the commit point: a kill before this write leaves the earlier copy in use.
  const result =
    download &&
    (await catalogManifest.updateValue(() => ({ download, lastCheckedAt: createTimestamp() })));
  await removeStaleChunks(recordStorage, catalogManifest.state.getState().download);
  if (result?.kind !== 'saved') return 'write_failed';

  services.downloadedCatalog.setState(catalog, true);
  await applyCatalogToMix(services);
  return 'updated';
}

async function checkForNewerCatalog(services: Services): Promise<RefreshOutcome> {
  await loadDownloadedCatalog(services);
  await applyCatalogToMix(services);
  const { catalogVersion } = getCatalog(services);

  const result = await services.api.fetchCatalog(catalogVersion);
  if (result.kind !== 'success') return 'unavailable';
  if (result.data && result.data.catalogVersion > catalogVersion) {
    return saveDownloadedCatalog(services, result.data);
  }

  await services.catalogManifest.updateValue((manifest) => ({
    ...manifest,
    lastCheckedAt: createTimestamp(),
  }));
  return 'current';
}

/** Loads the stored catalog, then replaces it only with a complete, valid and newer response. */
export function refreshCatalog(services: Services): Promise<RefreshOutcome> {
  return services.catalogRefreshMutex.runExclusive(() => checkForNewerCatalog(services));
}
