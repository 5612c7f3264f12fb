/** A stateful mock of expo-notifications, written from the library's native source. */
import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { ListenerSet } from '../fakes/ListenerSet';

function createInitialState() {
  return {
    permissionStatus: 'granted',
    promptResult: 'granted',
    channelIds: [] as string[],
    pendingRequests: [] as NotificationRequestInput[],
    deliveredCount: 0,
    handler: null as NotificationHandler | null,
    lastResponse: null as object | null,
    responseListeners: new ListenerSet<[response: object]>(),
  };
}

export const notificationsState = createInitialState();

export function resetNotificationsMock() {
  Object.assign(notificationsState, createInitialState());
}

export function tapNotification(data: object | undefined) {
  const response = { notification: { request: { identifier: 'request-1', content: { data } } } };
  notificationsState.lastResponse = response;
  notificationsState.responseListeners.emitEvent(response);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler(handler: NotificationHandler) {
  notificationsState.handler = handler;
}

export async function setNotificationChannelAsync(channelId: string) {
  notificationsState.channelIds.push(channelId);
}

export async function getPermissionsAsync() {
  return { status: notificationsState.permissionStatus };
}

/** Android shows no prompt until a channel exists. */
export async function requestPermissionsAsync() {
  if (Platform.OS === 'ios' || notificationsState.channelIds.length > 0) {
    notificationsState.permissionStatus = notificationsState.promptResult;
  }
  return getPermissionsAsync();
}

/** Ignores the permission. iOS rejects a date that is not in the future. */
export const scheduleNotificationAsync = jest.fn(
  async (request: NotificationRequestInput & { trigger: { date: Date } }) => {
    if (Platform.OS === 'ios' && request.trigger.date.getTime() <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    notificationsState.pendingRequests.push(request);
  },
);

export async function cancelAllScheduledNotificationsAsync() {
  notificationsState.pendingRequests = [];
}

export async function dismissAllNotificationsAsync() {
  notificationsState.deliveredCount = 0;
}

export function addNotificationResponseReceivedListener(listener: (response: object) => void) {
  return { remove: notificationsState.responseListeners.addListener(listener) };
}

export function getLastNotificationResponse() {
  return notificationsState.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationsState.lastResponse = null;
}
