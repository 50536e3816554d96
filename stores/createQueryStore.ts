import { createStore, type StoreApi } from 'zustand';

import { coalesceCalls } from '@/utils/async/taskQueue';
import { reuseIfEqual } from '@/utils/collections';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  /** Never rejects: a failure lands in `error`, and `data` keeps its value. */
  refresh: () => Promise<void>;
}

/** Holds one server read that is not cached. */
export function createQueryStore<Data>(
  fetchData: () => Promise<Data>
): StoreApi<QueryState<Data>> {
  return createStore<QueryState<Data>>((setState, getState) => ({
    data: undefined,
    error: null,
    refresh: coalesceCalls(async () => {
      try {
        const data = await fetchData();
        setState({ data: reuseIfEqual(getState().data, data), error: null });
      } catch (error) {
        setState({ error });
      }
    }),
  }));
}
