import { AppState } from 'react-native';

import type { SystemService } from '../../../src/services/device/SystemService';

export function createPreviewSystemService(): SystemService {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
    openExactAlarmSettings: null,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
