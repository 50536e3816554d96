import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePagedList, type PagedList } from '@/hooks/data/usePagedList';
import type { PageQuery } from '@/services/pagination';
import { fetchVisitPage } from '@/services/visits.service';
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

/** A customer's visits that the server has stored, newest first. */
export function useVisits(customerId: string): PagedList<Visit> {
  const recentVisits = useStore(visitsStore, state => state.items);
  const cachedItems = useMemo(
    () => recentVisits.filter(visit => visit.customerId === customerId),
    [recentVisits, customerId]
  );
  const fetchPage = useCallback(
    (query: PageQuery) => fetchVisitPage({ ...query, customerId }),
    [customerId]
  );
  const list = usePagedList(fetchPage, { resources: ['visits'], cachedItems });
  const items = useMemo(
    () => addMissingVisits(list.items, cachedItems, list.hasMore),
    [list.items, cachedItems, list.hasMore]
  );
  return { ...list, items };
}
