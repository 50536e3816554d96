import { useStore } from 'zustand';

import { useRecord, useRecords } from '@/hooks/data/useResource';
import { sitesStore } from '@/stores/resourceStores';
import { getGroup, selectSitesByCustomer } from '@/stores/selectors';

export function useSites() {
  const { items, itemsById, ...loadState } = useRecords(sitesStore);
  return { sites: items, sitesById: itemsById, ...loadState };
}

export function useSite(id: string | null | undefined) {
  return useRecord(sitesStore, id);
}

export function useCustomerSites(customerId: string | null | undefined) {
  return useStore(sitesStore, state =>
    getGroup(selectSitesByCustomer(state), customerId)
  );
}
