import { createStore, type StoreApi } from 'zustand';

import {
  createRecordCache,
  type RecordCache,
} from '@/services/storage/recordCache';

import {
  patchRecords,
  replaceRecords,
  type RecordRules,
  type RecordSet,
} from './recordSet';
import {
  createResourceLoader,
  type LoadResult,
  type ResourceLoader,
  type ResourceSource,
} from './resourceLoader';

const CACHE_WRITE_DELAY_MS = 500;

export interface ResourceState<Item> extends RecordSet<Item> {
  /** Where the full list last came from; null before the first one. */
  source: 'cache' | 'server' | null;
  /** The failure of the last request, or null. */
  error: unknown;
}

export interface ResourceStore<Item> extends StoreApi<ResourceState<Item>> {
  /** Loads the cache of `userId` and enables requests. */
  open: (userId: string) => Promise<void>;
  close: () => void;
  /** Refetches `ids`, or everything. Never rejects: a failure lands in `error`. */
  refresh: (ids?: readonly string[]) => Promise<void>;
  /** Shows a mutation's response at once. */
  putRecords: (records: readonly Item[]) => void;
  removeRecords: (ids: readonly string[]) => void;
  flushCache: () => Promise<void>;
}

interface ResourceOptions<Item>
  extends RecordRules<Item>, ResourceSource<Item> {
  name: string;
  chunkCount?: number;
}

export function createResourceStore<Item>(
  options: ResourceOptions<Item>
): ResourceStore<Item> {
  const { name, chunkCount = 1, getId } = options;
  const store = createStore<ResourceState<Item>>(() => ({
    items: [],
    itemsById: new Map(),
    source: null,
    error: null,
  }));
  let loader: ResourceLoader | undefined;
  let cache: RecordCache<Item> | undefined;
  let cacheTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelCacheTimer() {
    clearTimeout(cacheTimer);
    cacheTimer = undefined;
  }

  async function flushCache() {
    cancelCacheTimer();
    const { items, source } = store.getState();
    if (source) await cache?.write(items);
  }

  function commitState(state: Partial<ResourceState<Item>>) {
    store.setState(state);
    if (cache) cacheTimer ??= setTimeout(flushCache, CACHE_WRITE_DELAY_MS);
  }

  function applyResult({
    records,
    requestedIds,
    supersededIds,
  }: LoadResult<Item>) {
    const state = store.getState();
    const currentRecords = [
      ...records.filter(record => !supersededIds.has(getId(record))),
      ...[...supersededIds].flatMap(id => state.itemsById.get(id) ?? []),
    ];
    if (!requestedIds) {
      const recordSet = replaceRecords(state, currentRecords, options);
      commitState({ ...recordSet, source: 'server', error: null });
      return;
    }
    const currentIds = new Set(currentRecords.map(getId));
    const removedIds = requestedIds.filter(id => !currentIds.has(id));
    commitState(
      patchRecords(state, { records: currentRecords, removedIds }, options)
    );
  }

  function close() {
    cancelCacheTimer();
    loader?.dispose();
    loader = undefined;
    cache = undefined;
    store.setState(store.getInitialState());
  }

  async function open(userId: string) {
    close();
    cache = createRecordCache({ userId, name, chunkCount, getId });
    const records = await cache.read();
    if (records) {
      const recordSet = replaceRecords(store.getState(), records, options);
      store.setState({ ...recordSet, source: 'cache' });
    }
    loader = createResourceLoader(options, applyResult, error =>
      store.setState({ error })
    );
  }

  async function refresh(ids?: readonly string[]) {
    await loader?.load(ids);
  }

  function putRecords(records: readonly Item[]) {
    const ids = records.map(getId);
    loader?.markSuperseded(ids);
    commitState(
      patchRecords(store.getState(), { records, removedIds: [] }, options)
    );
    // A live update may have overtaken the mutation's response, so the server has the last word.
    void refresh(ids);
  }

  function removeRecords(removedIds: readonly string[]) {
    loader?.markSuperseded(removedIds);
    commitState(
      patchRecords(store.getState(), { records: [], removedIds }, options)
    );
  }

  return {
    ...store,
    open,
    close,
    refresh,
    putRecords,
    removeRecords,
    flushCache,
  };
}
