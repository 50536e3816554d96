import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/hooks/auth/useSession';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { trapsStore } from '@/stores/resourceStores';

import { usePushStatus } from './usePushStatus';

/**
 * Requests the permission once, when the company has a trap that can raise an
 * alert and no other screen covers the tabs. Later requests need a tap.
 */
export function usePushPermissionPrompt(): void {
  const areTabsFocused = useIsFocused();
  const { user } = useSession();
  const { permission, requestPermission } = usePushStatus();
  const { preferences, updatePreferences } = usePreferences();
  const hasConnectedTrap = useStore(trapsStore, state =>
    state.items.some(trap => trap.monitoring !== 'manual')
  );
  const shouldPrompt =
    areTabsFocused &&
    hasConnectedTrap &&
    user.pushEnabled &&
    permission === 'requestable' &&
    !preferences.hasPromptedForPush;

  const showPrompt = useEffectEvent(() => {
    void updatePreferences({ hasPromptedForPush: true });
    void requestPermission();
  });
  useEffect(() => {
    if (shouldPrompt) showPrompt();
  }, [shouldPrompt]);
}
