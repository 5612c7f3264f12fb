import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns whether app.config.ts found a Google Maps key for this platform. */
export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}
