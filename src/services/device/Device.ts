import type { Billing } from '../billing/Billing';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { ConnectivityService } from './ConnectivityService';
import type { FileService } from './FileService';
import type { LocationService } from './LocationService';
import type { RegionService } from './RegionService';
import type { ReminderService } from './ReminderService';
import type { SharingService } from './SharingService';
import type { SystemService } from './SystemService';

/** Everything that the app needs from the phone. The entry point builds it and passes it to `App`. */
export interface Device {
  /** Returns a UUIDv7, so ids sort by creation time. */
  generateId(): string;
  storage: KeyValueStorage;
  billing: Billing;
  connectivity: ConnectivityService;
  files: FileService;
  location: LocationService;
  region: RegionService;
  reminders: ReminderService;
  sharing: SharingService;
  system: SystemService;
}
