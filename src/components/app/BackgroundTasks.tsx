import { useEffect } from 'react';

import { startBackgroundTasks } from '../../services/launch';
import { useCatalogRefresh } from '../catalog/useCatalog';
import { useServices } from './contexts';

export function BackgroundTasks(): null {
  const services = useServices();
  useCatalogRefresh();
  useEffect(() => startBackgroundTasks(services), [services]);
  return null;
}
