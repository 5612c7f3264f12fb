import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { hasGoogleMapsKey } from './hasGoogleMapsKey';
import { IosDateTimePicker } from './IosDateTimePicker';
import type { NativeComponents } from './NativeComponents';
import { NativeMap } from './NativeMap';

export function createNativeComponents(): NativeComponents {
  if (Platform.OS === 'ios') return { LocationMap: NativeMap, DateTimePicker: IosDateTimePicker };

  return {
    // On Android, mounting the map without a key is a native crash.
    LocationMap: hasGoogleMapsKey() ? NativeMap : null,
    DateTimePicker: AndroidDateTimePicker,
  };
}
