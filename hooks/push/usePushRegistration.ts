import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/hooks/auth/useSession';
import { useConnection } from '@/hooks/data/useConnection';
import { pushStore, registerDevice, resetPushState } from '@/stores/pushStore';

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Keeps the permission and the device token current. It never prompts. */
export function usePushRegistration(): void {
  const { pushSender } = useAdapters();
  const { company } = useSession();
  const { isOnline } = useConnection();
  const permission = useStore(pushStore, state => state.permission);
  const canRegister = company.pushRelayConfigured && permission === 'granted';

  useEffect(() => {
    async function readPermission() {
      pushStore.setState({ permission: await pushSender.getPermission() });
    }
    void pushSender.configure().finally(readPermission);
    // The user may have changed the permission in the system settings.
    const unsubscribe = subscribeToForeground(readPermission);
    return () => {
      unsubscribe();
      resetPushState();
    };
  }, [pushSender]);

  // `isOnline` is a dependency so that a reconnect retries a failed registration.
  useEffect(() => {
    if (!canRegister) return undefined;
    const register = () => void registerDevice(pushSender);
    register();
    const unsubscribeFunctions = [
      subscribeToForeground(register),
      pushSender.subscribeToTokens(token => {
        const { deviceToken } = pushStore.getState();
        if (token === deviceToken) return;
        pushStore.setState({ deviceToken: token });
        register();
      }),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [canRegister, isOnline, pushSender]);
}
