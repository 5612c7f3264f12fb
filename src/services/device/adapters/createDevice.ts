import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStoreBilling } from '../../billing/createStoreBilling';
import type { Device } from '../Device';
import { createConnectivityService } from './createConnectivityService';
import { createFileService } from './createFileService';
import { createLocationService } from './createLocationService';
import { createRegionService } from './createRegionService';
import { createReminderService } from './createReminderService';
import { createSharingService } from './createSharingService';
import { createSystemService } from './createSystemService';
import { generateId } from './generateId';

/** Call once per process: it registers the notification handler and configures NetInfo. */
export function createDevice(): Device {
  return {
    generateId,
    storage: AsyncStorage,
    billing: createStoreBilling(),
    connectivity: createConnectivityService(),
    files: createFileService(generateId),
    location: createLocationService(),
    region: createRegionService(),
    reminders: createReminderService(),
    sharing: createSharingService(),
    system: createSystemService(),
  };
}
