import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createPagedStore, type PageFetcher } from '@/stores/createPagedStore';

import { useLiveRefresh, type LiveScope } from './useLiveRefresh';
import { getLoadStatus, type LoadState } from './useResource';

const NO_ITEMS: readonly never[] = [];

interface PagedListOptions<Item> extends LiveScope {
  /** Shown until the first page arrives, which offline is never. */
  cachedItems?: readonly Item[];
}

export interface PagedList<Item> extends LoadState {
  items: readonly Item[];
  /** True while `items` holds only the recent rows of the cache. */
  isFromCache: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => Promise<void>;
}

/** Reads a keyset-paged list. `fetchPage` must be memoised: a new function is a new list. */
export function usePagedList<Item extends { id: string }>(
  fetchPage: PageFetcher<Item>,
  { cachedItems = NO_ITEMS, ...scope }: PagedListOptions<Item> = {}
): PagedList<Item> {
  const store = useMemo(() => createPagedStore(fetchPage), [fetchPage]);
  const { items, nextCursor, ...state } = useStore(store);
  useLiveRefresh(state.refresh, scope);
  return {
    ...state,
    items: items ?? cachedItems,
    isFromCache: !items,
    hasMore: nextCursor !== null,
    status: getLoadStatus(!!items || cachedItems.length > 0, state.error),
  };
}
