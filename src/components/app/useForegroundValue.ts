import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Device } from '../../services/device/Device';
import { useServices } from './contexts';

/** Reads a system setting on focus and on foreground. `readValue` must be a stable reference. */
export function useForegroundValue<T>(readValue: (device: Device) => Promise<T>): T | undefined {
  const { device } = useServices();
  const [value, setValue] = useState<T>();
  useFocusEffect(
    useCallback(() => {
      const refreshValue = (): void => void readValue(device).then(setValue);
      refreshValue();
      return device.system.subscribeToForeground(refreshValue);
    }, [device, readValue]),
  );
  return value;
}
