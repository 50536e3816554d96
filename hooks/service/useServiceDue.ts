import { useMemo } from 'react';

import { useTraps } from '@/hooks/traps/useTraps';

export function useServiceDue() {
  const { traps, status, error, refresh } = useTraps();
  const summary = useMemo(() => {
    const dueTraps = traps.filter(trap => trap.serviceNeeds.length > 0);
    return {
      dueTraps,
      trapCount: dueTraps.length,
      customerCount: new Set(dueTraps.map(trap => trap.customerId)).size,
    };
  }, [traps]);
  return { ...summary, hasTraps: traps.length > 0, status, error, refresh };
}
