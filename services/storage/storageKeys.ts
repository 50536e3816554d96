import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_KEY_PREFIX = 'trapward:cache:';

export function getUserKeyPrefix(userId: string): string {
  return `trapward:user:${userId}:`;
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function removeKeysByPrefix(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
