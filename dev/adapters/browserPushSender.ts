import type { PushPermission, PushSender } from '@/adapters/pushSender';

import { fakeRegistration } from './fakeRegistration';
import { PERMISSION_KEY } from './previewSettings';

function readPermission(): PushPermission {
  const value = localStorage.getItem(PERMISSION_KEY);
  return value === 'requestable' || value === 'denied' ? value : 'granted';
}

export const browserPushSender: PushSender = {
  ...fakeRegistration,
  configure: async () => undefined,
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() !== 'denied') localStorage.removeItem(PERMISSION_KEY);
    return readPermission();
  },
  openSystemSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  subscribeToTaps: () => () => undefined,
  showLocalNotification: async ({ title, body }) =>
    console.info(`Local notification: ${title}. ${body}`),
};
