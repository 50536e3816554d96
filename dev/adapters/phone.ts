import { nativeAdapters } from '@/adapters/native';
import type { Adapters } from '@/adapters/types';

import { fakeRegistration } from './fakeRegistration';

export const adapters: Adapters = {
  ...nativeAdapters,
  // Expo Go on Android throws when it is asked for a device token.
  pushSender: { ...nativeAdapters.pushSender, ...fakeRegistration },
};
