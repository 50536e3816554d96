import { useMemo } from 'react';

import { useLoadState } from '@/hooks/useResource';
import { useCustomerSites } from '@/hooks/useSites';
import { useCustomerTraps } from '@/hooks/useTraps';
import { useTrapSearch } from '@/hooks/useTrapSearch';
import { useTrapTypes } from '@/hooks/useTrapTypes';
import { sitesStore, trapsStore } from '@/stores/resourceStores';
import type { Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';
import { createSiteGroups, createTrapItems } from '@/utils/trapItems';

/** A customer's traps grouped by site, or for a `query` the matching traps. */
export function useCustomerTrapList(customerId: string, query: string) {
  const traps = useCustomerTraps(customerId);
  const matchingTraps = useTrapSearch(traps, query);
  const sites = useCustomerSites(customerId);
  const { trapTypesById } = useTrapTypes();
  const { status, error } = useLoadState(trapsStore);

  const items = useMemo(() => {
    const describeTrap = (trap: Trap) =>
      joinParts([trapTypesById.get(trap.typeId)?.name, trap.locationNote]);
    return query.trim() === ''
      ? createSiteGroups(matchingTraps, sites, describeTrap)
      : createTrapItems(matchingTraps, describeTrap);
  }, [matchingTraps, query, sites, trapTypesById]);

  const refresh = () =>
    Promise.all([trapsStore.refresh(), sitesStore.refresh()]);

  return { items, trapCount: traps.length, status, error, refresh };
}
