import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { appearanceStore } from '@/stores/appearanceStore';
import type { ColorScheme } from '@/theme';

export function useAppearance() {
  const { preference, setPreference } = useStore(appearanceStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme: ColorScheme =
    preference === 'system' ? systemScheme : preference;
  return { colorScheme, preference, setPreference };
}
