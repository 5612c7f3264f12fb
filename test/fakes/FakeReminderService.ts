import type { Reminder, ReminderService } from '../../src/services/device/ReminderService';
import type { PermissionStatus } from '../../src/services/device/SystemService';
import { ListenerSet } from './ListenerSet';

export class FakeReminderService implements ReminderService {
  permissionStatus: PermissionStatus = 'granted';
  /** The pending reminders. As on Android, scheduling succeeds while the permission is denied. */
  scheduled: Reminder[] = [];
  shouldFail = false;
  private undeliveredTapLogId: string | null = null;
  private readonly tapListeners = new ListenerSet<[logId: string]>();

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    return this.permissionStatus;
  }

  async replaceReminders(reminders: readonly Reminder[]) {
    if (this.shouldFail) return { kind: 'failed' as const };
    this.scheduled = [...reminders];
    return { kind: 'scheduled' as const };
  }

  subscribeToTaps(listener: (logId: string) => void) {
    const logId = this.undeliveredTapLogId;
    this.undeliveredTapLogId = null;
    if (logId !== null) listener(logId);
    return this.tapListeners.addListener(listener);
  }

  /** A tap without a subscriber is replayed to the next one, as at a cold start. */
  emitTap(logId: string) {
    if (this.tapListeners.size === 0) this.undeliveredTapLogId = logId;
    this.tapListeners.emitEvent(logId);
  }
}
