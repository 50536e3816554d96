import { useMemo } from 'react';

import { useLoadState } from '@/hooks/data/useResource';
import { useCustomerTraps } from '@/hooks/traps/useTraps';
import { useTrapSearch } from '@/hooks/traps/useTrapSearch';
import { useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';
import { sitesStore, trapsStore } from '@/stores/resourceStores';
import type { Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';
import { createSiteGroups, createTrapItems } from '@/utils/traps/trapItems';

import { useCustomerSites } from './useSites';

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
