import type { ReminderService } from '../../../src/services/device/ReminderService';
import type { PreviewScenario } from './previewScenario';

/** Accepts reminders and never delivers them. */
export function createPreviewReminderService(
  outcome: PreviewScenario['notifications'],
): ReminderService {
  const permissionStatus = outcome ?? 'granted';
  return {
    getPermissionStatus: async () => permissionStatus,
    requestPermission: async () => permissionStatus,
    replaceReminders: async () => ({ kind: 'scheduled' }),
    subscribeToTaps: () => () => {},
  };
}
