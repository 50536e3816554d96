import type { Site, Trap } from '@/types/api';
import { groupBy, hasSameItems } from '@/utils/collections';

const NO_ITEMS: readonly never[] = [];

/** Groups once per list. A group without changes keeps its identity. */
function createGroupSelector<Item>(getKey: (item: Item) => string) {
  let groupedItems: readonly Item[] = NO_ITEMS;
  let groups: ReadonlyMap<string, readonly Item[]> = new Map();

  return ({ items }: { items: readonly Item[] }) => {
    if (items === groupedItems) return groups;
    const nextGroups: Map<string, readonly Item[]> = groupBy(items, getKey);
    nextGroups.forEach((group, key) => {
      const previousGroup = groups.get(key);
      if (previousGroup && hasSameItems(previousGroup, group)) {
        nextGroups.set(key, previousGroup);
      }
    });
    groupedItems = items;
    groups = nextGroups;
    return groups;
  };
}

export function getGroup<Item>(
  groups: ReadonlyMap<string, readonly Item[]>,
  key: string | null | undefined
): readonly Item[] {
  return groups.get(key ?? '') ?? NO_ITEMS;
}

export const selectTrapsByCustomer = createGroupSelector<Trap>(
  trap => trap.customerId
);

export const selectSitesByCustomer = createGroupSelector<Site>(
  site => site.customerId
);
