import { useEffect, useState } from 'react';

import type { ResourceStore } from '@/stores/createResourceStore';
import { customersStore, trapsStore } from '@/stores/resourceStores';

import { useLoadState } from './useResource';

/**
 * Asks the server for a record that `store` lacks. The record may be newer
 * than the cache, so it counts as deleted only after the answer.
 */
function useRecordLookup<Item>(store: ResourceStore<Item>, id: string) {
  const { error, refresh } = useLoadState(store);
  const [isAnswered, setIsAnswered] = useState(false);

  useEffect(() => {
    void store.refresh([id]).then(() => setIsAnswered(true));
  }, [store, id]);

  return { isDeleted: isAnswered && !error, error, refresh };
}

export type RecordLookup = ReturnType<typeof useRecordLookup>;

export function useCustomerLookup(customerId: string): RecordLookup {
  return useRecordLookup(customersStore, customerId);
}

export function useTrapLookup(trapId: string): RecordLookup {
  return useRecordLookup(trapsStore, trapId);
}
