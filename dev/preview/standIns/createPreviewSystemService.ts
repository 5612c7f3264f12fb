import { createSystemService } from '../../../src/services/device/adapters/createSystemService';

import type { SystemService } from '../../../src/services/device/SystemService';

export function createPreviewSystemService(): SystemService {
  return {
    subscribeToForeground: createSystemService().subscribeToForeground,
    openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
    openExactAlarmSettings: null,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
