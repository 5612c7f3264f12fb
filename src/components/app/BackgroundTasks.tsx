import { useEffect } from 'react';

import { useServices } from './contexts';
import { startBackgroundTasks } from '../../services/launch';
import { useCatalogRefresh } from '../catalog/useCatalog';

export function BackgroundTasks(): null {
  const services = useServices();
  useCatalogRefresh();
  useEffect(() => startBackgroundTasks(services), [services]);
  return null;
}
