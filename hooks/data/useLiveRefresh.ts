import { useEffect, useEffectEvent } from 'react';

import { changeEvents, type Change } from '@/stores/changeEvents';
import type { LiveResource } from '@/types/api';

export interface LiveScope {
  /** The resources whose live updates make the data stale. */
  resources?: readonly LiveResource[];
  /** Ignores the updates that name only other records. */
  recordId?: string;
}

/** Calls `refresh` on mount, after each catch-up, and on live updates within `scope`. */
export function useLiveRefresh(
  refresh: () => Promise<void>,
  { resources, recordId }: LiveScope
): void {
  const isInScope = useEffectEvent(({ resource, ids }: Change) => {
    if (!resource) return true;
    if (!resources?.includes(resource)) return false;
    return !recordId || !ids || ids.includes(recordId);
  });

  useEffect(() => {
    void refresh();
    return changeEvents.subscribe(change => {
      if (isInScope(change)) void refresh();
    });
  }, [refresh]);
}
