import { Platform } from 'react-native';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const createSubscription = () => ({ remove: jest.fn() });

export const DEFAULT_ACTION_IDENTIFIER =
  'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const PermissionStatus = {
  GRANTED: 'granted',
  DENIED: 'denied',
  UNDETERMINED: 'undetermined',
};

export const getPermissionsAsync = jest.fn(async () => GRANTED);
export const requestPermissionsAsync = jest.fn(async () => GRANTED);
export const getDevicePushTokenAsync = jest.fn(async () => ({
  type: Platform.OS,
  data: 'device-push-token',
}));
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getNotificationChannelAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn(async () => 'notification-id');
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addPushTokenListener = jest.fn(createSubscription);
export const addNotificationReceivedListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener =
  jest.fn(createSubscription);
