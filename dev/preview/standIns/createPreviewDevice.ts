import { v7 as uuidv7 } from 'uuid';

import { createRegionService } from '../../../src/services/device/adapters/createRegionService';
import type { Device } from '../../../src/services/device/Device';
import { createPreviewBilling } from './createPreviewBilling';
import { createPreviewFileService } from './createPreviewFileService';
import { createPreviewLocationService } from './createPreviewLocationService';
import { createPreviewReminderService } from './createPreviewReminderService';
import { createPreviewSharingService } from './createPreviewSharingService';
import { createPreviewStorage } from './createPreviewStorage';
import { createPreviewSystemService } from './createPreviewSystemService';
import { parsePreviewScenario } from './previewScenario';

function subscribeToReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}

export function createPreviewDevice(): Device {
  const scenario = parsePreviewScenario(window.location.search);
  return {
    generateId: () => uuidv7(),
    storage: createPreviewStorage(scenario.storage),
    billing: createPreviewBilling(scenario.billing),
    connectivity: { subscribeToReconnect },
    files: createPreviewFileService(scenario.files),
    location: createPreviewLocationService(scenario.location),
    region: createRegionService(),
    reminders: createPreviewReminderService(scenario.notifications),
    sharing: createPreviewSharingService(),
    system: createPreviewSystemService(),
  };
}
