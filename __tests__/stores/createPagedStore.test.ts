import { createPagedStore, type PageFetcher } from '@/stores/createPagedStore';

function createList(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: `row-${index}`,
  }));
  const fetchPage: PageFetcher<{ id: string }> = async ({
    cursor,
    limit = 0,
  }) => {
    const start = rows.findIndex(row => row.id === cursor) + 1;
    const items = rows.slice(start, start + limit);
    return {
      items,
      nextCursor:
        start + limit < rows.length ? (items.at(-1)?.id ?? null) : null,
    };
  };
  return { rows, store: createPagedStore(fetchPage) };
}

it('appends one page for simultaneous loadMore calls', async () => {
  const { rows, store } = createList(200);
  await store.getState().refresh();

  await Promise.all([store.getState().loadMore(), store.getState().loadMore()]);

  expect(store.getState().items).toEqual(rows.slice(0, 100));
});

it('keeps the loaded depth when a new row arrives', async () => {
  const { rows, store } = createList(200);
  await store.getState().refresh();
  await store.getState().loadMore();

  rows.unshift({ id: 'new' });
  await store.getState().refresh();

  expect(store.getState().items).toEqual(rows.slice(0, 100));
});
