import { useStore } from 'zustand';

import { connectionStore } from '@/stores/connectionStore';

/** An unreachable server counts as offline. */
export function useConnection(): { isOnline: boolean } {
  return useStore(connectionStore);
}
