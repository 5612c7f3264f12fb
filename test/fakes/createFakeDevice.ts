import type { Device } from '../../src/services/device/Device';
import { FakeBilling } from './FakeBilling';
import { FakeConnectivityService } from './FakeConnectivityService';
import { FakeFileService } from './FakeFileService';
import { FakeLocationService } from './FakeLocationService';
import { FakeRegionService } from './FakeRegionService';
import { FakeReminderService } from './FakeReminderService';
import { FakeSharingService } from './FakeSharingService';
import { FakeStorage } from './FakeStorage';
import { FakeSystemService } from './FakeSystemService';

// Shared by all devices in a test file, so records copied between two devices never collide.
let generatedIdCount = 0;

/** Returns a UUIDv7 that increases regardless of the (possibly mocked) clock. */
function generateId() {
  generatedIdCount += 1;
  return `01970000-0000-7000-8000-${generatedIdCount.toString(16).padStart(12, '0')}`;
}

export function createFakeDevice() {
  return {
    generateId,
    storage: new FakeStorage(),
    billing: new FakeBilling(),
    connectivity: new FakeConnectivityService(),
    files: new FakeFileService(),
    location: new FakeLocationService(),
    region: new FakeRegionService(),
    reminders: new FakeReminderService(),
    sharing: new FakeSharingService(),
    system: new FakeSystemService(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
