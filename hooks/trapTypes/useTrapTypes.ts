import { useRecord, useRecords } from '@/hooks/data/useResource';
import { trapTypesStore } from '@/stores/resourceStores';

export function useTrapTypes() {
  const { items, itemsById, ...loadState } = useRecords(trapTypesStore);
  return { trapTypes: items, trapTypesById: itemsById, ...loadState };
}

export function useTrapType(id: string | null | undefined) {
  return useRecord(trapTypesStore, id);
}
