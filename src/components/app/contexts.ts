import { createContext, use } from 'react';

import type { Services } from '../../services/createServices';
import type { NativeComponents } from '../native/NativeComponents';

export const ServicesContext = createContext<Services | null>(null);
export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

export function useNativeComponents(): NativeComponents {
  const components = use(NativeComponentsContext);
  if (!components) {
    throw new Error('useNativeComponents requires a NativeComponentsContext ancestor');
  }
  return components;
}
