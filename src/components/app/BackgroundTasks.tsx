import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getCatalog } from '../../services/catalog/refreshCatalog';
import { getSearchIndex } from '../../services/catalog/search/createSearchIndex';
import { startBackgroundTasks } from '../../services/launch';
import { useCatalogRefresh } from '../catalog/useCatalog';
import { useServices } from './contexts';

export function BackgroundTasks(): null {
  const services = useServices();
  const downloadedCatalog = useStore(services.downloadedCatalog);
  useCatalogRefresh();
  // Builds the index after the first screen, so that the picker opens without waiting for it.
  useEffect(
    () => void getSearchIndex(getCatalog(services).products),
    [downloadedCatalog, services],
  );
  useEffect(() => startBackgroundTasks(services), [services]);
  return null;
}
