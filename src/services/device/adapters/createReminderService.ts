import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ReminderService } from '../ReminderService';
import type { PermissionStatus } from '../SystemService';

// Android fixes a channel's importance at creation; changing it requires a new id.
const CHANNEL_ID = 'spray-reminders';

// iOS truncates a DATE trigger to whole seconds and rejects one that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // On Android, false also suppresses the banner.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Spray log reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  try {
    return (await Notifications.getPermissionsAsync()).status;
  } catch {
    return 'undetermined';
  }
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13+ reports `denied` before the first prompt, so only `granted` skips the request.
  if ((await getPermissionStatus()) === 'granted') return 'granted';
  try {
    await ensureAndroidChannel();
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
    return permission.status;
  } catch {
    return 'undetermined';
  }
}

async function scheduleReminder({ logId, triggerAt, title, body }: Reminder): Promise<void> {
  if (triggerAt.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { logId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

/** Reschedules unchanged reminders too: after a force stop, Android lists them but has no alarms. */
async function replaceReminders(
  reminders: readonly Reminder[],
): ReturnType<ReminderService['replaceReminders']> {
  try {
    await Notifications.cancelAllScheduledNotificationsAsync();
    // A delivered reminder would keep describing the log as open.
    if (reminders.length === 0) await Notifications.dismissAllNotificationsAsync();
    await ensureAndroidChannel();
    for (const reminder of reminders) await scheduleReminder(reminder);
    return { kind: 'scheduled' };
  } catch {
    return { kind: 'failed' };
  }
}

function subscribeToTaps(listener: (logId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The native module retains the response, and would replay it to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const logId = response.notification.request.content.data?.logId;
    if (typeof logId === 'string') listener(logId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createReminderService(): ReminderService {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const mutex = new Mutex();

  return {
    getPermissionStatus,
    requestPermission,
    replaceReminders: (reminders) => mutex.runExclusive(() => replaceReminders(reminders)),
    subscribeToTaps,
  };
}
