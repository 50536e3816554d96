import { useMemo } from 'react';

import { useSites } from '@/hooks/customers/useSites';
import { useCustomerTraps } from '@/hooks/traps/useTraps';
import { useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';
import { getOfferedActions } from '@/utils/service/serviceActions';
import type { TrapOption } from '@/utils/visits/visitDraft';

/** A customer's traps, as the visit form lists them. */
export function useTrapOptions(customerId: string): TrapOption[] {
  const traps = useCustomerTraps(customerId);
  const { trapTypesById } = useTrapTypes();
  const { sitesById } = useSites();

  return useMemo(
    () =>
      traps.map(trap => {
        const trapType = trapTypesById.get(trap.typeId);
        return {
          id: trap.id,
          label: trap.label,
          trap,
          typeName: trapType?.name,
          siteName: sitesById.get(trap.siteId ?? '')?.name,
          offeredActions: getOfferedActions(trapType),
        };
      }),
    [traps, trapTypesById, sitesById]
  );
}
