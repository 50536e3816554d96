import { useStore } from 'zustand';

import { senderStore } from '@/stores/outboxSender';
import { isPending, outboxStore } from '@/stores/outboxStore';
import { visitDraftsStore } from '@/stores/visitDraftsStore';
import { formatNumber, joinParts } from '@/utils/formatText';

export function useOutboxCounts() {
  const { values, unreadableRecords } = useStore(outboxStore);
  const unreadableDraftCount = useStore(
    visitDraftsStore,
    state => state.unreadableRecords.length
  );
  const isDelayed = useStore(senderStore, state => state.failure !== null);
  const pendingCount = values.filter(isPending).length;
  const unreadableCount = unreadableRecords.length + unreadableDraftCount;
  const notSentCount = values.length - pendingCount + unreadableCount;
  return {
    pendingCount,
    notSentCount,
    countText: joinParts([
      pendingCount > 0 && `${formatNumber(pendingCount)} waiting`,
      notSentCount > 0 && `${formatNumber(notSentCount)} not sent`,
    ]),
    isDelayed,
  };
}
