import { useMemo } from 'react';

import { useCustomers } from '@/hooks/customers/useCustomers';
import { useSites } from '@/hooks/customers/useSites';
import type { Trap } from '@/types/api';
import { createSearch } from '@/utils/search';

/** The `traps` that match `query`: by label first, then by hardware ID, location, site or customer. */
export function useTrapSearch(
  traps: readonly Trap[],
  query: string
): readonly Trap[] {
  const { customersById } = useCustomers();
  const { sitesById } = useSites();
  const searchTraps = useMemo(
    () =>
      createSearch((trap: Trap) => [
        trap.label,
        trap.hardwareId,
        trap.locationNote,
        sitesById.get(trap.siteId ?? '')?.name,
        customersById.get(trap.customerId)?.name,
      ]),
    [customersById, sitesById]
  );

  return useMemo(() => searchTraps(traps, query), [query, searchTraps, traps]);
}
