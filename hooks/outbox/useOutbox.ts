import { useStore } from 'zustand';

import { useDialog } from '@/contexts/DialogContext';
import { useAction } from '@/hooks/forms/useAction';
import type { OutboxItem } from '@/services/outbox/outboxFormat';
import type { DurableStore } from '@/stores/createDurableStore';
import { senderStore } from '@/stores/outboxSender';
import {
  isPending,
  outboxStore,
  removeOutboxItem,
  setOutboxItemStatus,
} from '@/stores/outboxStore';
import { synchronizeNow } from '@/stores/synchronizer';
import { visitDraftsStore } from '@/stores/visitDraftsStore';

export interface UnreadableItem {
  kind: 'unreadable';
  id: string;
  text: string;
  store: Pick<DurableStore<unknown>, 'removeValue'>;
}

function useUnreadableItems<Value>(
  store: DurableStore<Value>
): UnreadableItem[] {
  const records = useStore(store, state => state.unreadableRecords);
  return records.map(record => ({ ...record, kind: 'unreadable', store }));
}

function removeItem(item: OutboxItem | UnreadableItem): Promise<void> {
  return item.kind === 'unreadable'
    ? item.store.removeValue(item.id)
    : removeOutboxItem(item);
}

export function useOutbox() {
  const showDialog = useDialog();
  const { runAction } = useAction();
  const items = useStore(outboxStore, state => state.values);
  const failure = useStore(senderStore, state => state.failure);
  const unreadableItems = useUnreadableItems(outboxStore);
  const unreadableDrafts = useUnreadableItems(visitDraftsStore);

  async function discardItem(item: OutboxItem | UnreadableItem) {
    const isConfirmed = await showDialog({
      title: `Discard this ${item.kind === 'unreadable' ? 'item' : item.kind}?`,
      message:
        item.kind === 'confirmation'
          ? 'The alert stays open until someone confirms it.'
          : 'It is stored only on this phone, and cannot be brought back.',
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await runAction(() => removeItem(item));
  }

  return {
    pendingItems: items.filter(isPending),
    notSentItems: [
      ...items.filter(item => !isPending(item)),
      ...unreadableItems,
      ...unreadableDrafts,
    ],
    failure,
    retryItem: ({ id }: OutboxItem) =>
      runAction(() => setOutboxItemStatus(id, 'pending')),
    deferItem: ({ id }: OutboxItem) =>
      runAction(() => setOutboxItemStatus(id, 'deferred')),
    discardItem,
  };
}

export function useSendNow() {
  const { runAction, isRunning } = useAction();

  async function sendPendingItems() {
    await synchronizeNow();
    const { failure } = senderStore.getState();
    if (failure) throw failure.error;
  }

  return { sendNow: () => runAction(sendPendingItems), isSending: isRunning };
}
