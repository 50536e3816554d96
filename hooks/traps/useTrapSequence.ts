import type { Trap } from '@/types/api';

import { useCustomerTraps } from './useTraps';

/** The traps that `isPending` accepts and that follow `trap` among its customer's, by label. */
export function useTrapSequence(
  trap: Trap,
  isPending: (trap: Trap) => boolean
) {
  const traps = useCustomerTraps(trap.customerId);
  const index = traps.findIndex(({ id }) => id === trap.id);
  const laterTraps = traps.slice(index + 1).filter(isPending);
  return { nextTrap: laterTraps.at(0), remainingCount: laterTraps.length + 1 };
}
