import type { PermissionStatus } from './SystemService';

export interface Reminder {
  logId: string;
  triggerAt: Date;
  title: string;
  body: string;
}

export interface ReminderService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces every pending reminder; an empty list cancels them all. Calls apply in order. */
  replaceReminders(reminders: readonly Reminder[]): Promise<{ kind: 'scheduled' | 'failed' }>;
  /** Reports each tap, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (logId: string) => void): () => void;
}
