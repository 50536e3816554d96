import { useStore } from 'zustand';

import { senderStore } from '@/stores/outboxSender';
import { isPending, outboxStore } from '@/stores/outboxStore';
import { visitDraftsStore } from '@/stores/visitDraftsStore';

export function useOutboxCounts() {
  const { values, unreadableRecords } = useStore(outboxStore);
  const unreadableDraftCount = useStore(
    visitDraftsStore,
    state => state.unreadableRecords.length
  );
  const isDelayed = useStore(senderStore, state => state.failure !== null);
  const pendingCount = values.filter(isPending).length;
  const unreadableCount = unreadableRecords.length + unreadableDraftCount;
  return {
    pendingCount,
    notSentCount: values.length - pendingCount + unreadableCount,
    isDelayed,
  };
}
