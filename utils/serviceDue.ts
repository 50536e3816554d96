import type {
  ConsumableKind,
  ServiceNeed,
  ServiceNeedKind,
  Trap,
} from '@/types/api';

import { groupBy } from './collections';
import { formatCount, joinParts } from './formatText';

export interface DueTrap {
  trap: Trap;
  mostUrgentNeed: ServiceNeed;
}

const NEED_RANKS: Record<ServiceNeedKind, number> = {
  emptying: 0,
  detection: 1,
  no_signal: 2,
  gas: 3,
  battery: 4,
  bait: 5,
  inspection: 6,
};

const SUPPLY_NAMES: [ConsumableKind, singular: string, plural: string][] = [
  ['gas', 'gas canister', 'gas canisters'],
  ['battery', 'battery', 'batteries'],
  ['bait', 'bait', 'baits'],
];

export function hasServiceNeed(trap: Trap, kind: ServiceNeedKind): boolean {
  return trap.serviceNeeds.some(need => need.kind === kind);
}

/** Groups by customer. Customers and their traps are both most urgent first. */
export function groupDueTraps(traps: readonly Trap[]): Map<string, DueTrap[]> {
  const dueTraps = traps
    .flatMap(trap => {
      const [need] = trap.serviceNeeds;
      if (!need) return [];
      return {
        trap,
        mostUrgentNeed: need,
        statusRank: need.status === 'due' ? 0 : 1,
        kindRank: NEED_RANKS[need.kind],
        time: need.at ? Date.parse(need.at) : 0,
      };
    })
    .sort(
      (left, right) =>
        left.statusRank - right.statusRank ||
        left.kindRank - right.kindRank ||
        left.time - right.time
    );
  return groupBy(dueTraps, ({ trap }) => trap.customerId);
}

/** "2 gas canisters, 3 baits". Empty when no consumable is due or due soon. */
export function describeSupplies(traps: readonly Trap[]): string {
  return joinParts(
    SUPPLY_NAMES.map(([kind, singular, plural]) => {
      const count = traps.filter(trap => hasServiceNeed(trap, kind)).length;
      return count > 0 && formatCount(count, singular, plural);
    }),
    ', '
  );
}
