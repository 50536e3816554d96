import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/theme';

export type AppearancePreference = ColorScheme | 'system';

interface AppearanceState {
  preference: AppearancePreference;
  setPreference: (preference: AppearancePreference) => void;
}

/** Belongs to the phone and not to a user, so it also applies to the sign-in screen. */
export const appearanceStore = createStore<AppearanceState>()(
  persist(
    set => ({
      preference: 'system',
      setPreference: preference => set({ preference }),
    }),
    {
      name: 'trapward:appearance',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }
  )
);
