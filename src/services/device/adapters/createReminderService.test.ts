import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  notificationsState,
  resetNotificationsMock,
  tapNotification,
} from '../../../../test/mocks/expoNotifications';
import { createReminderService } from './createReminderService';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../../test/mocks/expoNotifications'),
);

function buildReminder(logId: string, delayHours = 1) {
  const triggerAt = new Date(Date.now() + delayHours * 3_600_000);
  return { logId, triggerAt, title: 'Still spraying?', body: 'North 190' };
}

function getPendingLogIds() {
  return notificationsState.pendingRequests.map((request) => request.content.data?.logId);
}

beforeEach(() => {
  resetNotificationsMock();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('shows a reminder in the foreground, with the sound that Android needs for a banner', async () => {
  createReminderService();

  expect(
    await notificationsState.handler?.handleNotification({} as Notifications.Notification),
  ).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('requestPermission', () => {
  test('prompts although Android reports denied before the first prompt', async () => {
    notificationsState.permissionStatus = 'denied';

    expect(await createReminderService().requestPermission()).toBe('granted');
  });

  test('returns denied when the user refuses', async () => {
    notificationsState.permissionStatus = 'undetermined';
    notificationsState.promptResult = 'denied';

    expect(await createReminderService().requestPermission()).toBe('denied');
  });
});

describe('replaceReminders', () => {
  test('schedules a DATE trigger with sound on a channel that exists', async () => {
    const reminder = buildReminder('log-1');

    await createReminderService().replaceReminders([reminder]);

    expect(notificationsState).toMatchObject({
      channelIds: ['spray-reminders'],
      pendingRequests: [
        {
          content: {
            title: 'Still spraying?',
            body: 'North 190',
            sound: true,
            data: { logId: 'log-1' },
          },
          trigger: { type: 'date', date: reminder.triggerAt, channelId: 'spray-reminders' },
        },
      ],
    });
  });

  test('cancels the earlier reminders', async () => {
    const reminders = createReminderService();

    await reminders.replaceReminders([buildReminder('log-1')]);
    await reminders.replaceReminders([buildReminder('log-2')]);

    expect(getPendingLogIds()).toEqual(['log-2']);
  });

  test('dismisses delivered reminders when the list is empty', async () => {
    notificationsState.deliveredCount = 2;

    await createReminderService().replaceReminders([]);

    expect(notificationsState.deliveredCount).toBe(0);
  });

  test('keeps delivered reminders when rescheduling', async () => {
    notificationsState.deliveredCount = 2;

    await createReminderService().replaceReminders([buildReminder('log-1')]);

    expect(notificationsState.deliveredCount).toBe(2);
  });

  test('leaves nothing pending when cancelled while still scheduling', async () => {
    const reminders = createReminderService();

    await Promise.all([
      reminders.replaceReminders([1, 2, 3].map((delayHours) => buildReminder('log-1', delayHours))),
      reminders.replaceReminders([]),
    ]);

    expect(getPendingLogIds()).toEqual([]);
  });

  test('schedules while denied, so that a later grant takes effect', async () => {
    notificationsState.permissionStatus = 'denied';
    const reminders = createReminderService();

    await reminders.replaceReminders([buildReminder('log-1')]);

    expect(getPendingLogIds()).toEqual(['log-1']);
    expect(await reminders.getPermissionStatus()).toBe('denied');
  });

  test('skips a trigger that is already due, which iOS would reject', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createReminderService().replaceReminders([
      buildReminder('due', 0),
      buildReminder('future'),
    ]);

    expect(getPendingLogIds()).toEqual(['future']);
  });

  test('reports a native error and accepts the next call', async () => {
    jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error('Failed'));
    const reminders = createReminderService();

    expect(await reminders.replaceReminders([buildReminder('log-1')])).toEqual({ kind: 'failed' });
    expect(await reminders.replaceReminders([buildReminder('log-1')])).toEqual({
      kind: 'scheduled',
    });
  });
});

describe('subscribeToTaps', () => {
  test('reports two taps with one request identifier', () => {
    const listener = jest.fn();
    createReminderService().subscribeToTaps(listener);

    tapNotification({ logId: 'log-1' });
    tapNotification({ logId: 'log-1' });

    expect(listener.mock.calls).toEqual([['log-1'], ['log-1']]);
  });

  test('replays a tap from before the subscription exactly once', () => {
    const listener = jest.fn();
    const reminders = createReminderService();
    tapNotification({ logId: 'log-1' });

    const unsubscribe = reminders.subscribeToTaps(listener);
    unsubscribe();
    reminders.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['log-1']]);
  });

  test('ignores a notification without a logId', () => {
    const listener = jest.fn();
    createReminderService().subscribeToTaps(listener);

    tapNotification(undefined);

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops reporting after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createReminderService().subscribeToTaps(listener);

    unsubscribe();
    tapNotification({ logId: 'log-1' });

    expect(listener).not.toHaveBeenCalled();
  });
});
