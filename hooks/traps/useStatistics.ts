import { useCallback } from 'react';

import { useServerQuery } from '@/hooks/data/useServerQuery';
import { fetchCustomerStatistics } from '@/services/customers.service';
import { fetchTrapStatistics } from '@/services/traps.service';
import { getDeviceTimeZone } from '@/utils/formatTime';

export function useTrapStatistics(trapId: string) {
  return useServerQuery(
    useCallback(
      () => fetchTrapStatistics(trapId, getDeviceTimeZone()),
      [trapId]
    ),
    { resources: ['traps'], recordId: trapId }
  );
}

export function useCustomerStatistics(customerId: string) {
  return useServerQuery(
    useCallback(
      () => fetchCustomerStatistics(customerId, getDeviceTimeZone()),
      [customerId]
    ),
    // Every activation raises a notification.
    { resources: ['notifications'] }
  );
}
