import { createStore } from 'zustand';

import type { OutboxItem } from '@/services/outbox/outboxFormat';
import {
  sendOutboxItem,
  type SendResult,
} from '@/services/outbox/sendOutboxItem';
import { ApiError } from '@/types/errors';
import { createBackoffTimer } from '@/utils/async/backoffTimer';
import { createEventChannel } from '@/utils/async/eventChannel';
import { coalesceCalls } from '@/utils/async/taskQueue';
import { describeRejection } from '@/utils/visits/describeRejection';

import {
  isPending,
  outboxStore,
  removeOutboxItem,
  setOutboxItemStatus,
} from './outboxStore';
import { notificationsStore, visitsStore } from './resourceStores';

const MAX_RETRY_DELAY_MS = 120_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

interface SenderState {
  /** The failed attempt that holds up the queue. */
  failure: { itemId: string; error: unknown } | null;
}

export interface OutboxSender {
  /** Skips the backoff delay, but not a Retry-After. Resolves when the attempt ends. */
  sendNow: () => Promise<void>;
  stop: () => void;
}

export const senderStore = createStore<SenderState>(() => ({ failure: null }));

/** Emits when an item leaves the queue, delivered or rejected. */
export const outboxEvents = createEventChannel<{
  item: OutboxItem;
  result: SendResult;
}>();

function getNextItem(): OutboxItem | undefined {
  return outboxStore.getState().values.find(isPending);
}

function listTrapLabels(item: OutboxItem): string[] {
  if (item.kind !== 'visit') return [];
  return item.request.traps.map(({ trapId }) => item.trapLabels[trapId] ?? '');
}

// The cache is written before the item is removed, so a restart in between
// neither revives a confirmed alert nor hides a visit.
async function applyResult(
  item: OutboxItem,
  result: SendResult
): Promise<void> {
  switch (result.outcome) {
    case 'failed':
      throw result.error;
    case 'rejected':
      return setOutboxItemStatus(
        item.id,
        'rejected',
        describeRejection(result.error, listTrapLabels(item))
      );
    case 'visit_stored':
      visitsStore.putRecords([result.visit]);
      await visitsStore.flushCache();
      return removeOutboxItem(item);
    default:
      notificationsStore.removeRecords([item.id]);
      await notificationsStore.flushCache();
      return removeOutboxItem(item);
  }
}

/** Sends pending items one at a time, in order, until `stop` is called. */
export function startOutboxSender(): OutboxSender {
  let isStopped = false;
  let earliestRetryAt = 0;

  const sendPendingItems = coalesceCalls(async () => {
    let item = getNextItem();
    while (item && !isStopped && (await attemptItem(item)))
      item = getNextItem();
  });
  const retryTimer = createBackoffTimer(() => {
    earliestRetryAt = 0;
    void sendPendingItems();
  }, MAX_RETRY_DELAY_MS);

  function handleFailure(item: OutboxItem, error: unknown) {
    const retryAfterMs =
      error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
    const minDelayMs = Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
    earliestRetryAt = Date.now() + minDelayMs;
    retryTimer.schedule(minDelayMs);
    // An item that was deferred or discarded during its attempt holds nothing up.
    if (item.id === getNextItem()?.id) {
      senderStore.setState({ failure: { itemId: item.id, error } });
    }
  }

  /** Resolves to whether the next item may follow. */
  async function attemptItem(item: OutboxItem): Promise<boolean> {
    if (Date.now() < earliestRetryAt) return false;
    retryTimer.cancel();
    const result = await sendOutboxItem(item);
    if (isStopped) return false;
    try {
      await applyResult(item, result);
    } catch (error) {
      if (!isStopped) handleFailure(item, error);
      return false;
    }
    retryTimer.reset();
    senderStore.setState({ failure: null });
    outboxEvents.emit({ item, result });
    return true;
  }

  const unsubscribe = outboxStore.subscribe(() => {
    const { failure } = senderStore.getState();
    if (failure && failure.itemId === getNextItem()?.id) return;
    senderStore.setState({ failure: null });
    void sendPendingItems();
  });
  void sendPendingItems();

  return {
    sendNow: sendPendingItems,
    stop: () => {
      isStopped = true;
      unsubscribe();
      retryTimer.cancel();
      senderStore.setState({ failure: null });
    },
  };
}
