import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { StorageError } from '@/types/errors';
import { parseJson } from '@/utils/json';

import { clearCache } from './recordCache';
import { listKeys } from './storageKeys';

export interface StoredFormat<Value> {
  schema: z.ZodType<Value>;
  /** The entry at index n converts version n + 1 to n + 2. Append only. */
  migrations: readonly ((value: unknown) => unknown)[];
}

/** A record that fails its schema or has a newer version. It stays in storage. */
export interface UnreadableRecord {
  id: string;
  text: string;
}

export interface StoredRecords<Value> {
  values: Value[];
  unreadableRecords: UnreadableRecord[];
}

const envelopeSchema = z.object({
  version: z.int().min(1),
  value: z.unknown(),
});

function getCurrentVersion(format: StoredFormat<unknown>): number {
  return format.migrations.length + 1;
}

function decodeRecord<Value>(text: string, format: StoredFormat<Value>): Value {
  const { version, value } = envelopeSchema.parse(parseJson(text));
  if (version > getCurrentVersion(format)) {
    throw new StorageError(
      `record version ${version} is newer than this build`
    );
  }
  const migrations = format.migrations.slice(version - 1);
  return format.schema.parse(
    migrations.reduce((previous, migrate) => migrate(previous), value)
  );
}

export async function readRecords<Value>(
  prefix: string,
  format: StoredFormat<Value>
): Promise<StoredRecords<Value>> {
  const records: StoredRecords<Value> = { values: [], unreadableRecords: [] };
  for (const key of await listKeys(prefix)) {
    let text = '';
    try {
      text = (await AsyncStorage.getItem(key)) ?? '';
      records.values.push(decodeRecord(text, format));
    } catch {
      records.unreadableRecords.push({ id: key.slice(prefix.length), text });
    }
  }
  return records;
}

/** Evicts the cache when storage is full, and rejects with a StorageError if that is not enough. */
export async function writeRecords<Value>(
  valuesByKey: readonly (readonly [string, Value])[],
  format: StoredFormat<Value>
): Promise<void> {
  const version = getCurrentVersion(format);
  const entries = valuesByKey.map(
    ([key, value]) => [key, JSON.stringify({ version, value })] as const
  );
  try {
    await AsyncStorage.multiSet(entries).catch(async () => {
      await clearCache();
      await AsyncStorage.multiSet(entries);
    });
  } catch (cause) {
    throw new StorageError(`writing ${entries.length} records failed`, {
      cause,
    });
  }
}

export async function removeRecord(key: string): Promise<void> {
  await AsyncStorage.removeItem(key).catch((cause: unknown) => {
    throw new StorageError(`removing ${key} failed`, { cause });
  });
}
