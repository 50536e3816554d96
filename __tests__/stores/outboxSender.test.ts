import AsyncStorage from '@react-native-async-storage/async-storage';

import { sendOutboxItem } from '@/services/outbox/sendOutboxItem';
import {
  senderStore,
  startOutboxSender,
  type OutboxSender,
} from '@/stores/outboxSender';
import {
  enqueueVisit,
  outboxStore,
  setOutboxItemStatus,
} from '@/stores/outboxStore';
import { saveVisitDraft, visitDraftsStore } from '@/stores/visitDraftsStore';
import type { Visit } from '@/types/api';
import { ApiError } from '@/types/errors';
import { createVisitDraft } from '@/utils/visits/visitDraft';

import { buildVisitRequest } from '../support/records';

jest.mock('@/services/outbox/sendOutboxItem');

const sendMock = jest.mocked(sendOutboxItem);
let sender: OutboxSender;

function failEveryAttempt(retryAfterMs?: number) {
  const error = new ApiError({
    code: 'internal',
    message: 'test',
    status: 500,
    retryAfterMs,
  });
  sendMock.mockResolvedValue({ outcome: 'failed', error });
}

async function enqueueVisits(...clientIds: string[]) {
  for (const clientId of clientIds)
    await enqueueVisit(buildVisitRequest({ clientId }));
  await jest.advanceTimersByTimeAsync(0);
}

const listAttemptedIds = () => sendMock.mock.calls.map(([item]) => item.id);

beforeEach(async () => {
  jest.useFakeTimers();
  // The upper end of the jitter range makes the delays 1, 2, 4 and 8 seconds.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sendMock.mockReset();
  await AsyncStorage.clear();
  await outboxStore.open('user-1');
  await visitDraftsStore.open('user-1');
  sender = startOutboxSender();
});

afterEach(() => {
  sender.stop();
  jest.useRealTimers();
});

it('doubles the delay after each failed attempt', async () => {
  failEveryAttempt();
  await enqueueVisits('first');

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999);

  expect(sendMock).toHaveBeenCalledTimes(4);
});

it('holds later items behind a failing one', async () => {
  failEveryAttempt();
  await enqueueVisits('first', 'second');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(new Set(listAttemptedIds())).toEqual(new Set(['first']));
});

it('skips the backoff delay on sendNow', async () => {
  failEveryAttempt();
  await enqueueVisits('first');

  await sender.sendNow();

  expect(sendMock).toHaveBeenCalledTimes(2);
});

it('makes no attempt before Retry-After has passed, even on sendNow', async () => {
  failEveryAttempt(30_000);
  await enqueueVisits('first');

  await jest.advanceTimersByTimeAsync(29_999);
  await sender.sendNow();
  const earlyAttemptCount = sendMock.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);

  expect([earlyAttemptCount, sendMock.mock.calls.length]).toEqual([1, 2]);
});

it('moves on when the failing item is deferred', async () => {
  failEveryAttempt();
  await enqueueVisits('first', 'second');

  await setOutboxItemStatus('first', 'deferred');
  await jest.advanceTimersByTimeAsync(0);

  expect(listAttemptedIds()).toEqual(['first', 'second']);
});

it('makes no attempt after it is stopped', async () => {
  failEveryAttempt();
  await enqueueVisits('first');

  sender.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendMock).toHaveBeenCalledTimes(1);
});

it('reports no failure for an item that is deferred during its attempt', async () => {
  sendMock.mockImplementation(async ({ id }) => {
    await setOutboxItemStatus(id, 'deferred');
    return { outcome: 'failed', error: new Error('timeout') };
  });

  await enqueueVisits('first');

  expect(senderStore.getState().failure).toBeNull();
});

it('removes a leftover draft when its visit is delivered', async () => {
  const { clientId, customerId, at } = buildVisitRequest();
  failEveryAttempt();
  await enqueueVisits(clientId);
  await saveVisitDraft(createVisitDraft({ clientId, customerId, at }));
  sendMock.mockResolvedValue({
    outcome: 'visit_stored',
    visit: { id: 'visit', at } as Visit,
  });

  await sender.sendNow();

  expect(visitDraftsStore.getState().values).toEqual([]);
});
