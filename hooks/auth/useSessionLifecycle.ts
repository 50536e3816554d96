import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SecureStorage } from '@/adapters/secureStorage';
import {
  restoreSession,
  sessionStore,
  unloadSession,
} from '@/stores/sessionStore';
import { startSynchronizer } from '@/stores/synchronizer';

/** Restores the stored session, and synchronises while a user is signed in. Mount it once. */
export function useSessionLifecycle(secureStorage: SecureStorage): void {
  const token = useStore(sessionStore, state => state.token);

  useEffect(() => {
    void restoreSession(secureStorage);
    return () => void unloadSession();
  }, [secureStorage]);

  useEffect(() => (token ? startSynchronizer(token) : undefined), [token]);
}
