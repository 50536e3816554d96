import AsyncStorage from '@react-native-async-storage/async-storage';

import { CACHE_KEY_PREFIX, listKeys } from '@/services/storage/storageKeys';
import {
  enqueueVisit,
  outboxStore,
  removeQueuedDrafts,
  setOutboxItemStatus,
} from '@/stores/outboxStore';
import { saveVisitDraft, visitDraftsStore } from '@/stores/visitDraftsStore';
import { StorageError } from '@/types/errors';
import { createVisitDraft } from '@/utils/visits/visitDraft';

import { buildVisitRequest } from '../support/records';

const multiSetMock = jest.mocked(AsyncStorage.multiSet);
const diskFullError = new Error('database or disk is full');

async function reopenStores(userId = 'user-1') {
  for (const store of [outboxStore, visitDraftsStore]) {
    store.close();
    await store.open(userId);
  }
}

const listQueuedIds = () => outboxStore.getState().values.map(item => item.id);

beforeEach(async () => {
  await AsyncStorage.clear();
  await reopenStores();
});

it('restores items in the order in which they were queued', async () => {
  await Promise.all(
    ['c', 'a', 'b'].map(clientId =>
      enqueueVisit(buildVisitRequest({ clientId }))
    )
  );

  await reopenStores();

  expect(listQueuedIds()).toEqual(['c', 'a', 'b']);
});

it('keeps the items of one user from another', async () => {
  await enqueueVisit(buildVisitRequest({ clientId: 'a' }));

  await reopenStores('user-2');
  const otherUserIds = listQueuedIds();
  await reopenStores('user-1');

  expect([otherUserIds, listQueuedIds()]).toEqual([[], ['a']]);
});

it('reads an item stored in version 1 of the format', async () => {
  const value = {
    id: 'a',
    sequence: 1,
    createdAt: '2027-01-04T08:00:00.000Z',
    status: 'pending',
    rejectionReason: null,
    customerName: 'Mill Lane Dairy',
    kind: 'visit',
    request: {
      clientId: 'a',
      customerId: 'b',
      at: '2027-01-04T07:40:00.000Z',
      traps: [{ trapId: 'c', actions: ['emptied'], catchCount: 1 }],
    },
    trapLabels: { c: 'T-04' },
  };
  await AsyncStorage.setItem(
    'trapward:user:user-1:outbox:a',
    JSON.stringify({ version: 1, value })
  );

  await reopenStores();

  expect(outboxStore.getState().values).toEqual([value]);
});

it('evicts the cache to make room for an item', async () => {
  await AsyncStorage.setItem(`${CACHE_KEY_PREFIX}user-1:traps:0`, '[]');
  multiSetMock.mockRejectedValueOnce(diskFullError);

  await enqueueVisit(buildVisitRequest({ clientId: 'a' }));
  await reopenStores();

  expect(listQueuedIds()).toEqual(['a']);
  expect(await listKeys(CACHE_KEY_PREFIX)).toEqual([]);
});

it('rejects and queues nothing when storage stays full', async () => {
  multiSetMock
    .mockRejectedValueOnce(diskFullError)
    .mockRejectedValueOnce(diskFullError);

  await expect(enqueueVisit(buildVisitRequest())).rejects.toThrow(StorageError);

  expect(listQueuedIds()).toEqual([]);
});

describe('drafts', () => {
  const draft = createVisitDraft({
    clientId: 'a',
    customerId: 'b',
    at: '2027-01-04T08:00:00Z',
  });

  it('restores a draft after a restart', async () => {
    await saveVisitDraft(draft);

    await reopenStores();

    expect(visitDraftsStore.getState().values).toEqual([draft]);
  });

  it('removes the draft of a queued visit', async () => {
    await saveVisitDraft(draft);

    await enqueueVisit(buildVisitRequest({ clientId: draft.clientId }));

    expect(visitDraftsStore.getState().values).toEqual([]);
  });

  it.each(['pending', 'deferred', 'rejected'] as const)(
    'removes the leftover draft of a %s visit',
    async status => {
      await enqueueVisit(buildVisitRequest({ clientId: draft.clientId }));
      await setOutboxItemStatus(draft.clientId, status);
      await saveVisitDraft(draft);

      await removeQueuedDrafts();

      expect(visitDraftsStore.getState().values).toEqual([]);
    }
  );
});
