import { AppState, Linking, Platform } from 'react-native';

import type { SystemService } from '../SystemService';

const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

async function openAppSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch (error) {
    console.warn('Linking.openSettings failed', error);
  }
}

async function openExactAlarmSettings(): Promise<void> {
  try {
    await Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION);
  } catch {
    await openAppSettings();
  }
}

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    console.warn(`Linking.openURL failed for url ${url}`, error);
  }
}

export function createSystemService(): SystemService {
  const hasExactAlarmSettings =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    subscribeToForeground,
    openAppSettings,
    openExactAlarmSettings: hasExactAlarmSettings ? openExactAlarmSettings : null,
    openUrl,
  };
}
