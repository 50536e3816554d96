import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { VisitOutboxItem } from '@/services/outbox/outboxFormat';
import { isPending, outboxStore } from '@/stores/outboxStore';

interface VisitFilter {
  customerId?: string;
  trapId?: string;
}

/** Visits that the server does not have yet, newest first, whatever their status. */
export function useUnsentVisits({
  customerId,
  trapId,
}: VisitFilter = {}): VisitOutboxItem[] {
  const items = useStore(outboxStore, state => state.values);
  return useMemo(
    () =>
      items
        .filter(item => item.kind === 'visit')
        .filter(
          ({ request }) =>
            (!customerId || request.customerId === customerId) &&
            (!trapId || request.traps.some(trap => trap.trapId === trapId))
        )
        .reverse(),
    [items, customerId, trapId]
  );
}

/** The IDs of the traps that a pending visit covers. */
export function usePendingTrapIds(): ReadonlySet<string> {
  const visits = useUnsentVisits();
  return useMemo(
    () =>
      new Set(
        visits
          .filter(isPending)
          .flatMap(visit => visit.request.traps.map(trap => trap.trapId))
      ),
    [visits]
  );
}
