import { useMemo } from 'react';

import { useSession } from '@/hooks/auth/useSession';
import { useUnsentVisits } from '@/hooks/outbox/useUnsentVisits';
import type { VisitOutboxItem } from '@/services/outbox/outboxFormat';
import type { VisitTrapRequest } from '@/types/api';

import { useVisitDrafts } from './useVisitDrafts';
import { useVisits } from './useVisits';

/** A draft, a visit in the outbox or a stored visit, as a history row shows it. */
export interface VisitSummary {
  /** The visit's ID once it is stored, and its clientId before that. */
  id: string;
  status: 'draft' | 'pending' | 'unsent' | 'stored' | 'voided';
  at: string;
  userName: string;
  note?: string | null;
  traps: readonly VisitTrapRequest[];
}

export function summarizeUnsentVisit(
  { id, status, request }: VisitOutboxItem,
  userName: string
): VisitSummary {
  return {
    ...request,
    id,
    status: status === 'pending' ? 'pending' : 'unsent',
    userName,
  };
}

/** A customer's visits: those that are only on this phone first, then the stored ones. */
export function useVisitHistory(customerId: string) {
  const { name: userName } = useSession().user;
  const drafts = useVisitDrafts();
  const unsentVisits = useUnsentVisits({ customerId });
  const { items: storedVisits, ...list } = useVisits(customerId);

  const visits = useMemo((): VisitSummary[] => {
    const storedIds = new Set(storedVisits.map(visit => visit.clientId));
    return [
      ...drafts
        .filter(draft => draft.customerId === customerId)
        .map(({ clientId, at, note }): VisitSummary => ({
          id: clientId,
          status: 'draft',
          at,
          userName,
          note,
          traps: [],
        })),
      ...unsentVisits
        .filter(item => !storedIds.has(item.id))
        .map(item => summarizeUnsentVisit(item, userName)),
      ...storedVisits.map((visit): VisitSummary => ({
        ...visit,
        status: visit.voidedAt ? 'voided' : 'stored',
      })),
    ];
  }, [customerId, drafts, storedVisits, unsentVisits, userName]);

  return { visits, ...list };
}
