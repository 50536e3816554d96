import { useCallback } from 'react';

import { useSession } from '@/hooks/auth/useSession';
import { useRecord } from '@/hooks/data/useResource';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { fetchVisit, voidVisit } from '@/services/visits.service';
import { trapsStore, visitsStore } from '@/stores/resourceStores';

export function useVisitDetail(visitId: string) {
  const { user, isOwner } = useSession();
  const recentVisit = useRecord(visitsStore, visitId);
  const { data, error, refresh } = useServerQuery(
    useCallback(() => fetchVisit(visitId), [visitId]),
    { resources: ['visits'], recordId: visitId }
  );
  const visit = recentVisit ?? data;

  async function markVoid(reason: string): Promise<void> {
    visitsStore.putRecords([await voidVisit(visitId, reason)]);
    // A visit that is too old for the cache is held by the query instead.
    await Promise.all([refresh(), trapsStore.refresh(visit?.trapIds)]);
  }

  const canVoid =
    visit?.voidedAt === null && (isOwner || visit.userId === user.id);
  return { visit, error, refresh, canVoid, markVoid };
}
