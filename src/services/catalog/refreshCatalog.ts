import isEqual from 'fast-deep-equal';

import { createTimestamp } from '../../utils/timestamps';
import type { Services } from '../createServices';
import { readCatalogChunks, removeStaleChunks, writeCatalogChunks } from './catalogChunks';
import type { Catalog } from './catalogSchema';
import { loadBundledCatalog } from './loadBundledCatalog';
import { refreshMix } from '../mix/mixProducts';

export type RefreshOutcome = 'updated' | 'current' | 'unavailable' | 'write_failed';

export function getCatalog(services: Services): Catalog {
  return services.downloadedCatalog.getState() ?? loadBundledCatalog();
}

/** Switches to the stored download if its version is above that of the catalog in use. */
async function loadDownloadedCatalog(services: Services): Promise<void> {
  await services.catalogManifest.loadValue();
  const { download } = services.catalogManifest.state.getState();
  if (!download || download.catalogVersion <= getCatalog(services).catalogVersion) return;

  const catalog = await readCatalogChunks(services.recordStorage, download);
  if (catalog) services.downloadedCatalog.setState(catalog, true);
  else await removeStaleChunks(services.recordStorage, null);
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

/** Loads the stored catalog, then replaces it only with a complete, valid and newer response. */
export async function refreshCatalog(services: Services): Promise<RefreshOutcome> {
  await loadDownloadedCatalog(services);
  await applyCatalogToMix(services);
  const { catalogVersion } = getCatalog(services);

  const result = await services.api.fetchCatalog(catalogVersion);
  if (result.kind !== 'success') return 'unavailable';
  if (result.data && result.data.catalogVersion > catalogVersion)
    return saveDownloadedCatalog(services, result.data);

  await services.catalogManifest.updateValue((manifest) => ({
    ...manifest,
    lastCheckedAt: createTimestamp(),
  }));
  return 'current';
}
