import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePushSender } from '@/adapters/pushSender';

import { createTapResponse } from '../support/pushEvents';

it('reports a blocked Android channel as a denied permission', async () => {
  jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  } as Notifications.NotificationChannel);

  expect(await nativePushSender.getPermission()).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted'
  );
});

it('reports a tap with malformed data as one without data', () => {
  const listener = jest.fn();
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(createTapResponse({ trapId: 7 }));

  nativePushSender.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({});
});

it.each([
  ['activation', false],
  ['test', true],
])(
  'for kind %s in the open app, sets shouldShowBanner to %s',
  async (kind, shouldShowBanner) => {
    await nativePushSender.configure();
    const [handler] =
      jest.mocked(Notifications.setNotificationHandler).mock.lastCall ?? [];

    expect(
      await handler?.handleNotification(
        createTapResponse({ kind }).notification
      )
    ).toMatchObject({ shouldShowBanner, shouldShowList: true });
  }
);
