import { createStore, type StoreApi } from 'zustand';

import { MAX_PAGE_SIZE } from '@/config/limits';
import type { PageQuery } from '@/services/pagination';
import type { Page } from '@/types/api';
import { coalesceCalls, createTaskQueue } from '@/utils/async/taskQueue';
import { reuseIfEqual } from '@/utils/collections';

const PAGE_SIZE = 50;

export type PageFetcher<Item> = (query: PageQuery) => Promise<Page<Item>>;

interface PagedState<Item> {
  /** Undefined before the first page. */
  items: readonly Item[] | undefined;
  nextCursor: string | null;
  isLoadingMore: boolean;
  error: unknown;
  /** Reloads as many rows as are loaded, so that the scroll position holds. */
  refresh: () => Promise<void>;
  loadMore: () => Promise<void>;
}

async function fetchFirstRows<Item>(
  fetchPage: PageFetcher<Item>,
  rowCount: number
): Promise<Page<Item>> {
  const items: Item[] = [];
  let nextCursor: string | null = null;
  do {
    const limit = Math.min(rowCount - items.length, MAX_PAGE_SIZE);
    const page: Page<Item> = await fetchPage({
      cursor: nextCursor ?? undefined,
      limit,
    });
    items.push(...page.items);
    nextCursor = page.nextCursor;
  } while (nextCursor && items.length < rowCount);
  return { items, nextCursor };
}

/** Holds the loaded pages of a keyset-paged list. Its actions never reject. */
export function createPagedStore<Item extends { id: string }>(
  fetchPage: PageFetcher<Item>
): StoreApi<PagedState<Item>> {
  const enqueueTask = createTaskQueue();

  return createStore<PagedState<Item>>((setState, getState) => {
    async function reloadRows() {
      const { items: loadedItems = [] } = getState();
      const page = await fetchFirstRows(
        fetchPage,
        Math.max(loadedItems.length, PAGE_SIZE)
      );
      const loadedItemsById = new Map(loadedItems.map(item => [item.id, item]));
      const items = page.items.map(item =>
        reuseIfEqual(loadedItemsById.get(item.id), item)
      );
      setState({ items, nextCursor: page.nextCursor, error: null });
    }

    async function appendPage() {
      const { items = [], nextCursor: cursor } = getState();
      if (!cursor) return;
      const page = await fetchPage({ cursor, limit: PAGE_SIZE });
      setState({
        items: [...items, ...page.items],
        nextCursor: page.nextCursor,
        error: null,
      });
    }

    function storeError(error: unknown) {
      setState({ error });
    }

    return {
      items: undefined,
      nextCursor: null,
      isLoadingMore: false,
      error: null,
      refresh: coalesceCalls(() => reloadRows().catch(storeError), enqueueTask),
      loadMore: async () => {
        if (getState().isLoadingMore || !getState().nextCursor) return;
        setState({ isLoadingMore: true });
        await enqueueTask(appendPage).catch(storeError);
        setState({ isLoadingMore: false });
      },
    };
  });
}
