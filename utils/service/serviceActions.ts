import type {
  ConsumableKind,
  Finding,
  ServiceActionKind,
  ServiceNeedKind,
  Trap,
  TrapType,
  Visit,
} from '@/types/api';

import { hasServiceNeed } from './serviceDue';

/** In display order. */
export const SERVICE_ACTIONS = [
  'inspection',
  'bait_changed',
  'battery_changed',
  'gas_changed',
  'emptied',
] as const satisfies ServiceActionKind[];

export const FINDINGS = [
  'no_activity',
  'activity',
  'bait_consumed',
  'damaged',
  'missing',
  'inaccessible',
] as const satisfies Finding[];

const ACTION_CONSUMABLES: Partial<Record<ServiceActionKind, ConsumableKind>> = {
  bait_changed: 'bait',
  battery_changed: 'battery',
  gas_changed: 'gas',
};

// A detection problem is absent: it is solved in the trap type, not on site.
const ACTION_NEEDS: Record<ServiceActionKind, ServiceNeedKind[]> = {
  inspection: ['inspection', 'no_signal'],
  bait_changed: ['bait'],
  battery_changed: ['battery'],
  gas_changed: ['gas'],
  emptied: ['emptying'],
};

export function getDueActions(trap: Trap): ServiceActionKind[] {
  return SERVICE_ACTIONS.filter(action =>
    ACTION_NEEDS[action].some(kind => hasServiceNeed(trap, kind))
  );
}

/** A consumable action needs a type with that consumable. An unknown type excludes none. */
export function getOfferedActions(
  trapType: TrapType | undefined
): ServiceActionKind[] {
  return SERVICE_ACTIONS.filter(action => {
    const kind = ACTION_CONSUMABLES[action];
    return (
      !kind ||
      !trapType ||
      trapType.consumables.some(rule => rule.kind === kind)
    );
  });
}

/** The number of lists that hold each action. */
export function countActions(
  actionLists: readonly (readonly ServiceActionKind[])[]
): Record<ServiceActionKind, number> {
  const counts = {
    inspection: 0,
    bait_changed: 0,
    battery_changed: 0,
    gas_changed: 0,
    emptied: 0,
  };
  for (const action of actionLists.flat()) counts[action] += 1;
  return counts;
}

export function countCatches({ traps }: Visit): number {
  return traps.reduce((sum, trap) => sum + (trap.catchCount ?? 0), 0);
}
