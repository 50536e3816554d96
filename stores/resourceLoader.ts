import { MAX_IDS_PER_REQUEST } from '@/config/limits';
import { coalesceCalls } from '@/utils/async/taskQueue';

export interface ResourceSource<Item> {
  fetchAll: () => Promise<Item[]>;
  /** Omits the IDs that no longer belong in the store. */
  fetchByIds?: (ids: readonly string[]) => Promise<Item[]>;
}

export interface LoadResult<Item> {
  records: Item[];
  /** Null when `records` is the whole resource. */
  requestedIds: readonly string[] | null;
  /** Records written locally during the request, of which the response may be older. */
  supersededIds: ReadonlySet<string>;
}

export interface ResourceLoader {
  /** Loads `ids`, or everything. Never rejects. */
  load: (ids?: readonly string[]) => Promise<void>;
  markSuperseded: (ids: readonly string[]) => void;
  /** Drops the response of a request in flight. */
  dispose: () => void;
}

/** Runs one request at a time, so that responses cannot arrive out of order. */
export function createResourceLoader<Item>(
  { fetchAll, fetchByIds }: ResourceSource<Item>,
  onResult: (result: LoadResult<Item>) => void,
  onError: (error: unknown) => void
): ResourceLoader {
  const staleIds = new Set<string>();
  const supersededIds = new Set<string>();
  let needsFullLoad = true;
  let isDisposed = false;

  const loadStaleRecords = coalesceCalls(async () => {
    if (isDisposed) return;
    const ids = [...staleIds];
    const isPartial =
      fetchByIds && !needsFullLoad && ids.length <= MAX_IDS_PER_REQUEST;
    staleIds.clear();
    supersededIds.clear();
    needsFullLoad = false;
    if (isPartial && ids.length === 0) return;
    try {
      const records = await (isPartial ? fetchByIds(ids) : fetchAll());
      if (isDisposed) return;
      onResult({
        records,
        requestedIds: isPartial ? ids : null,
        supersededIds,
      });
    } catch (error) {
      needsFullLoad = true;
      if (!isDisposed) onError(error);
    }
  });

  return {
    load: ids => {
      if (ids) ids.forEach(id => staleIds.add(id));
      else needsFullLoad = true;
      return loadStaleRecords();
    },
    markSuperseded: ids => ids.forEach(id => supersededIds.add(id)),
    dispose: () => {
      isDisposed = true;
    },
  };
}
