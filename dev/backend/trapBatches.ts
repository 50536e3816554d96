import { MAX_BATCH_TRAP_COUNT } from '@/config/limits';
import { splitIntoChunks } from '@/utils/collections';

import type { Account } from './apiAccount';

/** Adds `trapCount` traps, each of which writes one log entry. */
export async function createTraps(
  account: Account,
  customerId: string,
  trapCount: number
) {
  const { id: typeId } = await account.findTrapType('Snap trap');
  const allLabels = Array.from(
    { length: trapCount },
    (_, index) => `B-${index + 1}`
  );
  for (const labels of splitIntoChunks(allLabels, MAX_BATCH_TRAP_COUNT)) {
    await account.api.post('/traps/batch', { customerId, typeId, labels });
  }
}
