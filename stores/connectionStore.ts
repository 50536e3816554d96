import { createStore } from 'zustand';

import { reachabilityEvents } from '@/services/httpClient';

/** `isOnline` is whether the server answered the last request. */
export const connectionStore = createStore(() => ({ isOnline: true }));

export function setIsOnline(isOnline: boolean): void {
  if (connectionStore.getState().isOnline !== isOnline) {
    connectionStore.setState({ isOnline });
  }
}

reachabilityEvents.subscribe(setIsOnline);
