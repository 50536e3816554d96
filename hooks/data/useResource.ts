import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { ResourceStore } from '@/stores/createResourceStore';

export type LoadStatus = 'loading' | 'error' | 'ready';

export interface LoadState {
  /** `ready` whenever there is data to show, even if the last request failed. */
  status: LoadStatus;
  error: unknown;
  refresh: () => Promise<void>;
}

export function getLoadStatus(hasData: boolean, error: unknown): LoadStatus {
  if (hasData) return 'ready';
  return error ? 'error' : 'loading';
}

export function useLoadState<Item>(store: ResourceStore<Item>): LoadState {
  const hasData = useStore(store, state => state.source !== null);
  const error = useStore(store, state => state.error);
  const refresh = useCallback(() => store.refresh(), [store]);
  return { status: getLoadStatus(hasData, error), error, refresh };
}

export function useRecords<Item>(store: ResourceStore<Item>) {
  const items = useStore(store, state => state.items);
  const itemsById = useStore(store, state => state.itemsById);
  return { items, itemsById, ...useLoadState(store) };
}

/** Renders again only when this record changes. */
export function useRecord<Item>(
  store: ResourceStore<Item>,
  id: string | null | undefined
): Item | undefined {
  return useStore(store, state => state.itemsById.get(id ?? ''));
}
