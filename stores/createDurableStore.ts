import { createStore, type StoreApi } from 'zustand';

import {
  readRecords,
  removeRecord,
  writeRecords,
  type StoredFormat,
  type StoredRecords,
} from '@/services/storage/durableStorage';
import { getUserKeyPrefix } from '@/services/storage/storageKeys';
import { StorageError } from '@/types/errors';
import { createTaskQueue } from '@/utils/async/taskQueue';

export interface DurableStore<Value> extends StoreApi<StoredRecords<Value>> {
  open: (userId: string) => Promise<void>;
  close: () => void;
  /**
   * Inserts or replaces the values that `createValues` derives from the current
   * ones. The state changes only after the write; a failure is a StorageError.
   */
  saveValues: (
    createValues: (current: readonly Value[]) => Value[]
  ) => Promise<void>;
  removeValue: (id: string) => Promise<void>;
}

interface DurableStoreOptions<Value> {
  name: string;
  format: StoredFormat<Value>;
  getId: (value: Value) => string;
  compareValues?: (left: Value, right: Value) => number;
}

/** Holds a user's own work. Each value has its own key, so corruption cannot spread. */
export function createDurableStore<Value>(
  options: DurableStoreOptions<Value>
): DurableStore<Value> {
  const { name, format, getId, compareValues = () => 0 } = options;
  const store = createStore<StoredRecords<Value>>(() => ({
    values: [],
    unreadableRecords: [],
  }));
  const enqueueTask = createTaskQueue();
  let openPrefix: string | null = null;

  function runForCurrentUser(task: (prefix: string) => Promise<void>) {
    const prefix = openPrefix;
    return enqueueTask(async () => {
      if (prefix === null || prefix !== openPrefix) {
        throw new StorageError(`store ${name} is closed`);
      }
      await task(prefix);
    });
  }

  function replaceValues(prefix: string, ids: Set<string>, newValues: Value[]) {
    if (prefix !== openPrefix) return;
    store.setState(({ values, unreadableRecords }) => ({
      values: [
        ...values.filter(value => !ids.has(getId(value))),
        ...newValues,
      ].sort(compareValues),
      unreadableRecords: unreadableRecords.filter(({ id }) => !ids.has(id)),
    }));
  }

  return {
    ...store,
    open: userId => {
      openPrefix = `${getUserKeyPrefix(userId)}${name}:`;
      return runForCurrentUser(async prefix => {
        const records = await readRecords(prefix, format);
        records.values.sort(compareValues);
        store.setState(records);
      });
    },
    close: () => {
      openPrefix = null;
      store.setState(store.getInitialState());
    },
    saveValues: createValues =>
      runForCurrentUser(async prefix => {
        const values = createValues(store.getState().values);
        if (values.length === 0) return;
        await writeRecords(
          values.map(value => [prefix + getId(value), value] as const),
          format
        );
        replaceValues(prefix, new Set(values.map(getId)), values);
      }),
    removeValue: id =>
      runForCurrentUser(async prefix => {
        await removeRecord(prefix + id);
        replaceValues(prefix, new Set([id]), []);
      }),
  };
}
