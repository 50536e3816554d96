import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { PushTokenRequest } from '@/types/api';

/** `requestable` means that the system can still show its prompt. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

const pushDataSchema = z
  .object({ kind: z.string().optional(), trapId: z.string().nullish() })
  .catch({});

export type PushData = z.infer<typeof pushDataSchema>;

export interface LocalNotification {
  title: string;
  body: string;
  data: PushData;
}

/** The app's half of push; `send` is the server's. A subscription returns the function that ends it. */
export interface PushSender {
  /** Sets up how notifications are presented. Call it before anything else. */
  configure(): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Registers this phone with Apple or Google, and resolves to its device token. */
  register(): Promise<PushTokenRequest>;
  /** `register` also emits its token here, so `listener` must not call it unconditionally. */
  subscribeToTokens(listener: (token: string) => void): () => void;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  showLocalNotification(notification: LocalNotification): Promise<void>;
}

/** The server addresses its Android messages to this channel. */
const ANDROID_CHANNEL_ID = 'alerts';

/** Android lets the user block one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel =
    await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

// Android 13 reports the status `denied` before its first prompt, so only `canAskAgain` is reliable.
async function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<PushPermission> {
  if (!granted) return canAskAgain ? 'requestable' : 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

function readPushData({ request }: Notifications.Notification): PushData {
  return pushDataSchema.parse(request.content.data);
}

export const nativePushSender: PushSender = {
  async configure() {
    Notifications.setNotificationHandler({
      handleNotification: async notification => ({
        // The open app shows an alert as a toast, which a banner would cover.
        shouldShowBanner: readPushData(notification).kind === 'test',
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Trap alerts',
      description: 'A trap is activated or loses signal.',
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  getPermission: () =>
    Notifications.getPermissionsAsync().then(toPushPermission),

  requestPermission: () =>
    Notifications.requestPermissionsAsync().then(toPushPermission),

  openSystemSettings: () => Linking.openSettings(),

  async register() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  subscribeToTokens(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) =>
      listener(data)
    );
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse) {
      // Otherwise the next sign-in would report this tap again.
      Notifications.clearLastNotificationResponse();
      listener(readPushData(notification));
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },

  async showLocalNotification(notification) {
    await Notifications.scheduleNotificationAsync({
      content: { ...notification, sound: true },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  },
};
