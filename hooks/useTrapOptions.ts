import { useMemo } from 'react';

import { useSites } from '@/hooks/useSites';
import { useCustomerTraps } from '@/hooks/useTraps';
import { useTrapTypes } from '@/hooks/useTrapTypes';
import { getOfferedActions } from '@/utils/serviceActions';
import type { TrapOption } from '@/utils/visitDraft';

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
