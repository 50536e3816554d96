import { useRecord, useRecords } from '@/hooks/data/useResource';
import { customersStore } from '@/stores/resourceStores';

export function useCustomers() {
  const { items, itemsById, ...loadState } = useRecords(customersStore);
  return { customers: items, customersById: itemsById, ...loadState };
}

export function useCustomer(id: string | null | undefined) {
  return useRecord(customersStore, id);
}
