import { hasSameItems, reuseIfEqual } from '@/utils/collections';
import { sortByKey } from '@/utils/naturalOrder';

/** Immutable records, both in sort order and by ID. */
export interface RecordSet<Item> {
  items: readonly Item[];
  itemsById: ReadonlyMap<string, Item>;
}

export interface RecordRules<Item> {
  getId: (item: Item) => string;
  /** Without it, records keep the server's order, and the cache must be one chunk. */
  getSortKey?: (item: Item) => string;
  /** Keeps only this many records, from the start of the sort order. */
  maxCount?: number;
}

function getUniqueSortKey<Item>(item: Item, rules: RecordRules<Item>): string {
  return rules.getSortKey
    ? `${rules.getSortKey(item)}\u0000${rules.getId(item)}`
    : '';
}

function findSortedIndex<Item>(
  items: readonly Item[],
  item: Item,
  rules: RecordRules<Item>
): number {
  const key = getUniqueSortKey(item, rules);
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const candidate = items[middle];
    if (candidate && getUniqueSortKey(candidate, rules) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Replaces every record. Unchanged records, and an unchanged set, keep their identity. */
export function replaceRecords<Item>(
  current: RecordSet<Item>,
  records: readonly Item[],
  rules: RecordRules<Item>
): RecordSet<Item> {
  const itemsById = new Map<string, Item>();
  for (const record of records) {
    const id = rules.getId(record);
    itemsById.set(id, reuseIfEqual(current.itemsById.get(id), record));
  }
  const items = sortByKey([...itemsById.values()], item =>
    getUniqueSortKey(item, rules)
  );
  return hasSameItems(items, current.items) ? current : { items, itemsById };
}

/** Inserts, updates and removes a few records without sorting the others again. */
export function patchRecords<Item>(
  current: RecordSet<Item>,
  changes: { records: readonly Item[]; removedIds: readonly string[] },
  rules: RecordRules<Item>
): RecordSet<Item> {
  const items = [...current.items];
  const itemsById = new Map(current.itemsById);

  function removeItem(id: string) {
    const item = itemsById.get(id);
    if (item) items.splice(items.indexOf(item), 1);
    itemsById.delete(id);
  }

  changes.removedIds.forEach(removeItem);
  for (const record of changes.records) {
    const id = rules.getId(record);
    const item = reuseIfEqual(itemsById.get(id), record);
    removeItem(id);
    items.splice(findSortedIndex(items, item, rules), 0, item);
    itemsById.set(id, item);
  }
  items
    .slice(rules.maxCount ?? Infinity)
    .map(rules.getId)
    .forEach(removeItem);
  return hasSameItems(items, current.items) ? current : { items, itemsById };
}
