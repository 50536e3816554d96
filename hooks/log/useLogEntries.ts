import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePagedList, type PagedList } from '@/hooks/data/usePagedList';
import { fetchLogPage, type LogFilter } from '@/services/log.service';
import type { PageQuery } from '@/services/pagination';
import { logStore } from '@/stores/resourceStores';
import type { LogEntry } from '@/types/api';
import { getLocalDay } from '@/utils/period';

function matchesFilter(entry: LogEntry, filter: LogFilter): boolean {
  const { customerId, siteId, trapId, kinds, from, to } = filter;
  const getDay = () => getLocalDay(entry.at);
  return (
    (!customerId || entry.customerId === customerId) &&
    (!siteId || entry.siteId === siteId) &&
    (!trapId || entry.trapId === trapId) &&
    (!kinds?.length || kinds.includes(entry.kind)) &&
    (!from || getDay() >= from) &&
    (!to || getDay() <= to)
  );
}

/** Log entries, newest first. `filter` must be memoised. */
export function useLogEntries(filter: LogFilter): PagedList<LogEntry> {
  const recentEntries = useStore(logStore, state => state.items);
  const cachedItems = useMemo(
    () => recentEntries.filter(entry => matchesFilter(entry, filter)),
    [recentEntries, filter]
  );
  const fetchPage = useCallback(
    (query: PageQuery) => fetchLogPage({ ...filter, ...query }),
    [filter]
  );
  return usePagedList(fetchPage, { resources: ['log'], cachedItems });
}
