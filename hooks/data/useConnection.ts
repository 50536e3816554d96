import { useStore } from 'zustand';

import { connectionStore } from '@/stores/connectionStore';
import { synchronizeNow } from '@/stores/synchronizer';

/** An unreachable server counts as offline. */
export function useConnection() {
  const isOnline = useStore(connectionStore, state => state.isOnline);
  return { isOnline, synchronizeNow };
}
