import { useStore } from 'zustand';

import { useRecord, useRecords } from '@/hooks/data/useResource';
import { trapsStore } from '@/stores/resourceStores';
import { getGroup, selectTrapsByCustomer } from '@/stores/selectors';

export function useTraps() {
  const { items, itemsById, ...loadState } = useRecords(trapsStore);
  return { traps: items, trapsById: itemsById, ...loadState };
}

export function useTrap(id: string | null | undefined) {
  return useRecord(trapsStore, id);
}

export function useTrapsByCustomer() {
  return useStore(trapsStore, selectTrapsByCustomer);
}

export function useCustomerTraps(customerId: string | null | undefined) {
  return useStore(trapsStore, state =>
    getGroup(selectTrapsByCustomer(state), customerId)
  );
}
