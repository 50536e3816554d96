import { clearCache } from '@/services/storage/recordCache';
import { createResourceStore } from '@/stores/createResourceStore';
import { getNaturalSortKey } from '@/utils/naturalOrder';

interface Row {
  id: string;
  label: string;
}

const rowA = { id: 'a', label: 'T-10' };
const rowB = { id: 'b', label: 't-2' };

const fetchAll = jest.fn<Promise<Row[]>, []>();
const fetchByIds = jest.fn<Promise<Row[]>, [readonly string[]]>();
const store = createResourceStore<Row>({
  name: 'rows',
  chunkCount: 2,
  getId: row => row.id,
  getSortKey: row => getNaturalSortKey(row.label),
  fetchAll,
  fetchByIds,
});

const listLabels = () => store.getState().items.map(row => row.label);

/** Starts a full refresh, and resolves to the function that answers it. */
function startSlowRefresh() {
  return new Promise<(rows: Row[]) => Promise<void>>(resolveStarted => {
    fetchAll.mockImplementationOnce(
      () =>
        new Promise(resolveRows =>
          resolveStarted(rows => {
            resolveRows(rows);
            return refresh;
          })
        )
    );
    const refresh = store.refresh();
  });
}

beforeEach(async () => {
  fetchAll
    .mockReset()
    .mockImplementation(async () => [{ ...rowA }, { ...rowB }]);
  fetchByIds.mockReset();
  await clearCache();
  await store.open('user-1');
  await store.refresh();
});

afterEach(store.close);

it('sorts records naturally', () => {
  expect(listLabels()).toEqual(['t-2', 'T-10']);
});

it('keeps the identity of an unchanged list', async () => {
  const { items } = store.getState();

  await store.refresh();

  expect(store.getState().items).toBe(items);
});

it('moves a renamed record and keeps the identity of the others', async () => {
  const unchangedRow = store.getState().itemsById.get('b');
  fetchByIds.mockResolvedValue([{ id: 'a', label: 'T-1' }]);

  await store.refresh(['a']);

  expect(listLabels()).toEqual(['T-1', 't-2']);
  expect(store.getState().itemsById.get('b')).toBe(unchangedRow);
});

it('drops a requested record that the server omits', async () => {
  fetchByIds.mockResolvedValue([]);

  await store.refresh(['a']);

  expect(listLabels()).toEqual(['t-2']);
});

it('merges simultaneous updates into one request', async () => {
  fetchByIds.mockResolvedValue([rowA, rowB]);

  await Promise.all([store.refresh(['a']), store.refresh(['b'])]);

  expect(fetchByIds.mock.calls).toEqual([[['a', 'b']]]);
});

it('does not revive a record that was removed during a refresh', async () => {
  const answerRefresh = await startSlowRefresh();

  store.removeRecords(['a']);
  await answerRefresh([rowA, rowB]);

  expect(listLabels()).toEqual(['t-2']);
});

it('does not revert a record that was saved during a refresh', async () => {
  fetchByIds.mockReturnValue(new Promise(() => undefined));
  const answerRefresh = await startSlowRefresh();

  store.putRecords([{ id: 'a', label: 'T-11' }]);
  await answerRefresh([rowA, rowB]);

  expect(listLabels()).toEqual(['t-2', 'T-11']);
});

it('ignores a response that belongs to the previous user', async () => {
  const answerRefresh = await startSlowRefresh();

  await store.open('user-2');
  await answerRefresh([rowA, rowB]);

  expect(listLabels()).toEqual([]);
});

it('keeps its records when a refresh fails', async () => {
  const error = new Error('offline');
  fetchAll.mockRejectedValue(error);

  await store.refresh();

  expect(store.getState()).toMatchObject({ items: [rowB, rowA], error });
});

it('reloads everything after a failed update', async () => {
  fetchByIds.mockRejectedValue(new Error('offline'));
  await store.refresh(['a']);
  fetchAll.mockResolvedValue([rowB]);

  await store.refresh(['b']);

  expect(store.getState()).toMatchObject({ items: [rowB], error: null });
});

it('opens on the cached records', async () => {
  await store.flushCache();

  await store.open('user-1');

  expect(store.getState()).toMatchObject({
    items: [rowB, rowA],
    source: 'cache',
  });
});
