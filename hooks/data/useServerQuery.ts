import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createQueryStore } from '@/stores/createQueryStore';

import { useLiveRefresh, type LiveScope } from './useLiveRefresh';
import { getLoadStatus, type LoadState } from './useResource';

/** Reads data that is not cached. `fetchData` must be memoised: a new function is a new query. */
export function useServerQuery<Data>(
  fetchData: () => Promise<Data>,
  scope: LiveScope = {}
): LoadState & { data: Data | undefined } {
  const store = useMemo(() => createQueryStore(fetchData), [fetchData]);
  const { data, error, refresh } = useStore(store);
  useLiveRefresh(refresh, scope);
  return {
    data,
    status: getLoadStatus(data !== undefined, error),
    error,
    refresh,
  };
}
