import type { Account } from '@/dev/backend/apiAccount';
import type { Page, Trap } from '@/types/api';
import { createLabelSequence } from '@/utils/traps/trapLabels';

export const SERIES_LABELS = createLabelSequence('T-01', 40);

/** Creates Harbour Bakery with 40 snap traps that have no position and no hardware ID. */
export async function createTrapSeries(account: Account) {
  const { id: customerId } = await account.createCustomer();
  const { id: typeId } = await account.findTrapType('Snap trap');
  const { items: traps } = await account.api.post<Page<Trap>>('/traps/batch', {
    customerId,
    typeId,
    labels: SERIES_LABELS,
  });
  return { customerId, traps };
}
