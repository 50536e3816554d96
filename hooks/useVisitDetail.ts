import { useSession } from '@/hooks/useSession';
import { useVisit } from '@/hooks/useVisits';
import { voidVisit } from '@/services/visits.service';
import { trapsStore, visitsStore } from '@/stores/resourceStores';

export function useVisitDetail(visitId: string) {
  const { user, isOwner } = useSession();
  const { visit, error, refresh } = useVisit(visitId);

  async function markVoid(reason: string): Promise<void> {
    visitsStore.putRecords([await voidVisit(visitId, reason)]);
    // A visit that is too old for the cache is held by the query instead.
    await Promise.all([refresh(), trapsStore.refresh(visit?.trapIds)]);
  }

  const canVoid =
    visit?.voidedAt === null && (isOwner || visit.userId === user.id);
  return { visit, error, refresh, canVoid, markVoid };
}
