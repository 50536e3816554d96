import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useRecord } from '@/hooks/useResource';
import { useServerQuery } from '@/hooks/useServerQuery';
import type { PageQuery } from '@/services/pagination';
import {
  fetchVisit,
  fetchVisitPage,
  type VisitFilter,
} from '@/services/visits.service';
import { visitsStore } from '@/stores/resourceStores';
import type { Visit } from '@/types/api';

// A visit leaves the outbox for the store before the pages are fetched again.
function addMissingVisits(
  loadedVisits: readonly Visit[],
  recentVisits: readonly Visit[],
  hasMore: boolean
): readonly Visit[] {
  const loadedIds = new Set(loadedVisits.map(visit => visit.id));
  const oldestVisit = hasMore ? loadedVisits.at(-1) : undefined;
  const missingVisits = recentVisits.filter(
    visit =>
      !loadedIds.has(visit.id) &&
      (!oldestVisit || Date.parse(visit.at) > Date.parse(oldestVisit.at))
  );
  if (missingVisits.length === 0) return loadedVisits;
  return [...missingVisits, ...loadedVisits].sort(
    (left, right) => Date.parse(right.at) - Date.parse(left.at)
  );
}

/** The visits that the server has stored, newest first. */
export function useVisits({
  customerId,
  trapId,
}: VisitFilter): PagedList<Visit> {
  const recentVisits = useStore(visitsStore, state => state.items);
  const cachedItems = useMemo(
    () =>
      recentVisits.filter(
        visit =>
          (!customerId || visit.customerId === customerId) &&
          (!trapId || visit.trapIds.includes(trapId))
      ),
    [recentVisits, customerId, trapId]
  );
  const fetchPage = useCallback(
    (query: PageQuery) => fetchVisitPage({ ...query, customerId, trapId }),
    [customerId, trapId]
  );
  const list = usePagedList(fetchPage, { resources: ['visits'], cachedItems });
  const items = useMemo(
    () => addMissingVisits(list.items, cachedItems, list.hasMore),
    [list.items, cachedItems, list.hasMore]
  );
  return { ...list, items };
}

export function useVisit(id: string) {
  const recentVisit = useRecord(visitsStore, id);
  const fetchData = useCallback(() => fetchVisit(id), [id]);
  const { data, status, ...query } = useServerQuery(fetchData, {
    resources: ['visits'],
    recordId: id,
  });
  return {
    ...query,
    visit: recentVisit ?? data,
    status: recentVisit ? 'ready' : status,
  };
}
