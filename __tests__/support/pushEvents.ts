import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

const notificationsMock = jest.mocked(Notifications);

export function setPermission(granted: boolean, canAskAgain = true) {
  notificationsMock.getPermissionsAsync.mockResolvedValue({
    granted,
    canAskAgain,
    expires: 'never',
    // Android 13 reports `denied` before its first prompt too.
    status: granted
      ? Notifications.PermissionStatus.GRANTED
      : Notifications.PermissionStatus.DENIED,
  });
}

function createDeviceToken(token: string): Notifications.DevicePushToken {
  return { type: Platform.OS === 'ios' ? 'ios' : 'android', data: token };
}

function emitToken(token: string) {
  const [listener] = notificationsMock.addPushTokenListener.mock.lastCall ?? [];
  listener?.(createDeviceToken(token));
}

/** Like the native modules, the mock emits the token each time that it is requested. */
export function setDeviceToken(token: string) {
  notificationsMock.getDevicePushTokenAsync.mockImplementation(async () => {
    setImmediate(() => emitToken(token));
    return createDeviceToken(token);
  });
}

export function rotateDeviceToken(token: string) {
  setDeviceToken(token);
  emitToken(token);
}

export function createTapResponse(data: Record<string, unknown>) {
  return {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { request: { content: { data } } },
  } as Notifications.NotificationResponse;
}

export function tapNotification(data: Record<string, unknown>) {
  const [listener] =
    notificationsMock.addNotificationResponseReceivedListener.mock.lastCall ??
    [];
  listener?.(createTapResponse(data));
}

export function returnToForeground() {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change')
    .forEach(([, listener]) => listener('active'));
}
