import { useStore } from 'zustand';

import { isPending, outboxStore } from '@/stores/outboxStore';
import { visitDraftsStore } from '@/stores/visitDraftsStore';

export function useOutboxCounts() {
  const { values, unreadableRecords } = useStore(outboxStore);
  const unreadableDraftCount = useStore(
    visitDraftsStore,
    state => state.unreadableRecords.length
  );
  const pendingCount = values.filter(isPending).length;
  const unreadableCount = unreadableRecords.length + unreadableDraftCount;
  return {
    pendingCount,
    notSentCount: values.length - pendingCount + unreadableCount,
  };
}
