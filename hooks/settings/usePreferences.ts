import { useStore } from 'zustand';

import {
  preferencesStore,
  updatePreferences,
  type Preferences,
} from '@/stores/preferencesStore';

const DEFAULT_PREFERENCES: Preferences = {};

export function usePreferences() {
  const preferences = useStore(
    preferencesStore,
    state => state.values[0] ?? DEFAULT_PREFERENCES
  );
  return { preferences, updatePreferences };
}
