import { useColorScheme } from 'react-native';

import { useAppearanceStore } from '@/stores/appearanceStore';
import type { ColorScheme } from '@/theme';

export function useAppearance() {
  const { preference, setPreference } = useAppearanceStore();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme: ColorScheme =
    preference === 'system' ? systemScheme : preference;
  return { colorScheme, preference, setPreference };
}
