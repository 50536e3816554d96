import { useCallback } from 'react';

import { usePagedList } from '@/hooks/data/usePagedList';
import type { PageQuery } from '@/services/pagination';
import { fetchTrapEventPage } from '@/services/traps.service';

export function useTrapEvents(trapId: string) {
  return usePagedList(
    useCallback(
      (query: PageQuery) => fetchTrapEventPage(trapId, query),
      [trapId]
    ),
    { resources: ['traps'], recordId: trapId }
  );
}
