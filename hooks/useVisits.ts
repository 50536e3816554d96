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
  return usePagedList(fetchPage, { resources: ['visits'], cachedItems });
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
