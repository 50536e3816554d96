import { randomUUID } from 'expo-crypto';

import { outboxFormat, type OutboxItem } from '@/services/outbox/outboxFormat';
import type { CreateVisitRequest, Notification } from '@/types/api';
import type { Rejection } from '@/utils/visits/describeRejection';

import { createDurableStore } from './createDurableStore';
import { customersStore, trapsStore } from './resourceStores';
import { discardVisitDraft, visitDraftsStore } from './visitDraftsStore';

export const outboxStore = createDurableStore<OutboxItem>({
  name: 'outbox',
  format: outboxFormat,
  getId: item => item.id,
  compareValues: (left, right) => left.sequence - right.sequence,
});

export function isPending(item: OutboxItem): boolean {
  return item.status === 'pending';
}

export function getPendingIds(items: readonly OutboxItem[]): Set<string> {
  return new Set(items.filter(isPending).map(item => item.id));
}

// The order comes from a counter, because the phone's clock can move backwards.
function createPendingFields(items: readonly OutboxItem[], offset = 0) {
  return {
    sequence: (items.at(-1)?.sequence ?? 0) + 1 + offset,
    createdAt: new Date().toISOString(),
    status: 'pending' as const,
    rejectionReason: null,
  };
}

function getTrapLabels({ traps }: CreateVisitRequest): Record<string, string> {
  const { itemsById } = trapsStore.getState();
  return Object.fromEntries(
    traps.map(({ trapId }) => [
      trapId,
      itemsById.get(trapId)?.label ?? 'Deleted trap',
    ])
  );
}

/**
 * Persists the visit and removes its draft. It replaces a rejected visit with
 * the same clientId. Rejects with a StorageError when nothing was queued.
 */
export async function enqueueVisit(request: CreateVisitRequest): Promise<void> {
  const customer = customersStore.getState().itemsById.get(request.customerId);
  await outboxStore.saveValues(items => [
    {
      ...createPendingFields(items),
      kind: 'visit',
      id: request.clientId,
      request,
      customerName: customer?.name ?? 'Deleted customer',
      trapLabels: getTrapLabels(request),
    },
  ]);
  // The visit is safe by now, and a leftover draft goes with its outbox item.
  await discardVisitDraft(request.clientId).catch(() => undefined);
}

/**
 * Removes a leftover draft first: saved later, it would repeat a clientId, and
 * the server would ignore its content.
 */
export async function removeOutboxItem({
  id,
  kind,
}: OutboxItem): Promise<void> {
  if (kind === 'visit') await discardVisitDraft(id);
  await outboxStore.removeValue(id);
}

/** Removes the drafts that an interrupted enqueueVisit left behind. */
export async function removeQueuedDrafts(): Promise<void> {
  const queuedIds = new Set(outboxStore.getState().values.map(item => item.id));
  const drafts = visitDraftsStore
    .getState()
    .values.filter(draft => queuedIds.has(draft.clientId));
  await Promise.allSettled(
    drafts.map(draft => discardVisitDraft(draft.clientId))
  );
}

/** Persists one confirmation per notification that has no pending one. */
export function enqueueConfirmations(
  notifications: readonly Notification[]
): Promise<void> {
  return outboxStore.saveValues(items => {
    const pendingIds = getPendingIds(items);
    return notifications
      .filter(({ id }) => !pendingIds.has(id))
      .map(({ id, trapLabel, customerName }, index) => ({
        ...createPendingFields(items, index),
        kind: 'confirmation',
        id,
        clientId: randomUUID(),
        trapLabel,
        customerName,
      }));
  });
}

/** Keeps the item's sequence, so a retried item returns to its original position. */
export function setOutboxItemStatus(
  id: string,
  status: OutboxItem['status'],
  rejection: Rejection = { rejectionReason: null, fieldErrors: undefined }
): Promise<void> {
  return outboxStore.saveValues(items =>
    items
      .filter(item => item.id === id)
      .map(item => ({ ...item, status, ...rejection }))
  );
}
