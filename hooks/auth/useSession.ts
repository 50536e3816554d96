import { useStore } from 'zustand';

import { sessionStore, type Profile } from '@/stores/sessionStore';

export function useSessionStatus() {
  return useStore(sessionStore, state => state.status);
}

export function useSessionExpiry() {
  return useStore(sessionStore, state => state.expiry);
}

/** For the screens behind sign-in. */
export function useSession(): Profile & { isOwner: boolean } {
  const profile = useStore(sessionStore, state => state.profile);
  if (!profile) throw new Error('useSession was called before sign-in');
  return { ...profile, isOwner: profile.user.role === 'owner' };
}
