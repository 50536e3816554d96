import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';

import { useCustomers } from '@/hooks/customers/useCustomers';
import { useTraps } from '@/hooks/traps/useTraps';
import type { TabParamList } from '@/types/navigation';
import { getDeviceTimeZone } from '@/utils/formatTime';
import { createLogFilter, type LogSelection } from '@/utils/log/logSelection';
import { getLocalDay } from '@/utils/period';

/** The Log tab's filters. Each new `params` object replaces them. */
export function useLogSelection(params: TabParamList['Log'], now: Date) {
  const { customersById } = useCustomers();
  const { trapsById } = useTraps();

  function readParams(): LogSelection {
    const { customerId, trapId } = params ?? {};
    return {
      customer: customerId
        ? {
            id: customerId,
            label: customersById.get(customerId)?.name ?? 'Deleted customer',
          }
        : undefined,
      trap: trapId
        ? { id: trapId, label: trapsById.get(trapId)?.label ?? 'Deleted trap' }
        : undefined,
    };
  }

  const [selection, setSelection] = useState(readParams);
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setSelection(readParams());
  }

  // A new filter object reloads the list, so it depends on the day and not on `now`.
  const today = getLocalDay(now);
  const filter = useMemo(
    () => createLogFilter(selection, parseISO(today), getDeviceTimeZone()),
    [selection, today]
  );

  return {
    selection,
    setSelection,
    filter,
    isFiltered: Object.values(selection).some(Boolean),
  };
}
