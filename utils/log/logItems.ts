import type { LogEntry } from '@/types/api';
import { groupBy } from '@/utils/collections';
import { getLocalDay } from '@/utils/period';

export type LogItem =
  | { type: 'day'; id: string; at: string }
  | {
      type: 'entry';
      id: string;
      entry: LogEntry;
      isFirst: boolean;
      isLast: boolean;
    };

/** Puts a heading before the entries of each day in the device time zone. */
export function createLogItems(entries: readonly LogEntry[]): LogItem[] {
  const entriesByDay = groupBy(entries, entry => getLocalDay(entry.at));
  return [...entriesByDay].flatMap(([day, dayEntries]) =>
    dayEntries.flatMap((entry, index): LogItem[] => {
      const isFirst = index === 0;
      const isLast = index === dayEntries.length - 1;
      const item: LogItem = {
        type: 'entry',
        id: entry.id,
        entry,
        isFirst,
        isLast,
      };
      return isFirst ? [{ type: 'day', id: day, at: entry.at }, item] : [item];
    })
  );
}
