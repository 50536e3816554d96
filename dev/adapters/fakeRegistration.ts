import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PushSender } from '@/adapters/pushSender';

const TOKEN_KEY = 'trapward-development:push-token';

/** Issues a device token that only the push relay fake accepts. */
export const fakeRegistration: Pick<
  PushSender,
  'register' | 'subscribeToTokens'
> = {
  async register() {
    const token =
      (await AsyncStorage.getItem(TOKEN_KEY)) ?? `development-${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return { token, platform: Platform.OS === 'android' ? 'android' : 'ios' };
  },
  subscribeToTokens: () => () => undefined,
};
