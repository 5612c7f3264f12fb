import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FormatOptions } from '../../utils/FormatOptions';
import { useServices } from './contexts';

export function useFormatOptions(): FormatOptions {
  const { settings, regionOptions } = useServices();
  const unitSystem = useStore(settings.state, (state) => state.unitSystem);
  const region = useStore(regionOptions);
  return useMemo(() => ({ ...region, unitSystem }), [region, unitSystem]);
}
