import type {
  ConsumableKind,
  ServiceNeed,
  ServiceNeedKind,
  Trap,
} from '@/types/api';
import { groupBy } from '@/utils/collections';
import { formatCount, joinParts } from '@/utils/formatText';

interface DueTrap {
  trap: Trap;
  mostUrgentNeed: ServiceNeed;
}

/** `id` is the trap's in a `trap` row, and the customer's in the others. */
export type ServiceDueListRow =
  | { type: 'customer'; id: string; supplies: string }
  | ({ type: 'trap'; id: string; isFirst: boolean; isLast: boolean } & DueTrap)
  | { type: 'expander'; id: string; hiddenCount: number };

/** Keeps one customer's routine work from burying the next customer's catch. */
const COLLAPSED_TRAP_COUNT = 4;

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

export function createServiceDueRows(
  traps: readonly Trap[],
  expandedCustomerIds: readonly string[]
): ServiceDueListRow[] {
  return [...groupDueTraps(traps)].flatMap(([id, dueTraps]) => {
    const emptyingCount = dueTraps.filter(({ trap }) =>
      hasServiceNeed(trap, 'emptying')
    ).length;
    const visibleCount = Math.max(COLLAPSED_TRAP_COUNT, emptyingCount);
    const hiddenCount = dueTraps.length - visibleCount;
    const isCollapsed = hiddenCount > 1 && !expandedCustomerIds.includes(id);
    const visibleTraps = isCollapsed
      ? dueTraps.slice(0, visibleCount)
      : dueTraps;
    const supplies = describeSupplies(dueTraps.map(({ trap }) => trap));

    const rows: ServiceDueListRow[] = [{ type: 'customer', id, supplies }];
    visibleTraps.forEach(({ trap, mostUrgentNeed }, index) =>
      rows.push({
        type: 'trap',
        id: trap.id,
        trap,
        mostUrgentNeed,
        isFirst: index === 0,
        isLast: index === dueTraps.length - 1,
      })
    );
    if (isCollapsed) rows.push({ type: 'expander', id, hiddenCount });
    return rows;
  });
}
