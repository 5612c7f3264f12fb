export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface SystemService {
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  openAppSettings(): Promise<void>;
  /** Null where the system has no such page: on iOS and before Android 12. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  openUrl(url: string): Promise<void>;
}
