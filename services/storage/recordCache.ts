import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createTaskQueue } from '@/utils/async/taskQueue';
import { groupBy, hasSameItems } from '@/utils/collections';
import { isJsonObject, parseJson } from '@/utils/json';

import { CACHE_KEY_PREFIX, removeKeysByPrefix } from './storageKeys';

/** Increment when a cached API type changes: older chunks are then discarded. */
export const CACHE_VERSION = 1;
/** At 3 UTF-8 bytes per UTF-16 unit, a chunk stays under Android's 2 MB per key. */
export const MAX_CHUNK_LENGTH = 500_000;

export interface RecordCache<Item> {
  /** Resolves to null when the cache is missing, corrupt or of another version. */
  read: () => Promise<Item[] | null>;
  /** Never rejects: the chunks of a failed write go with the next one. */
  write: (items: readonly Item[]) => Promise<void>;
}

interface RecordCacheOptions<Item> {
  userId: string;
  name: string;
  chunkCount: number;
  getId: (item: Item) => string;
}

const enqueueTask = createTaskQueue();
const storedChunks = new Map<string, readonly unknown[]>();

/** Removes the cached records of every user. */
export function clearCache(): Promise<void> {
  return enqueueTask(() => {
    storedChunks.clear();
    return removeKeysByPrefix(CACHE_KEY_PREFIX);
  });
}

// An ID always maps to the same chunk, so one changed record rewrites one key.
function getChunkIndex(id: string, chunkCount: number): number {
  let hash = 0;
  for (const character of id.slice(-4))
    hash = hash * 31 + character.charCodeAt(0);
  return hash % chunkCount;
}

function serializeChunk(items: readonly unknown[]): string {
  const serializedItems: string[] = [];
  let length = 0;
  for (const item of items) {
    const serializedItem = JSON.stringify(item);
    if (length + serializedItem.length >= MAX_CHUNK_LENGTH) continue;
    length += serializedItem.length + 1;
    serializedItems.push(serializedItem);
  }
  return `{"version":${CACHE_VERSION},"items":[${serializedItems.join(',')}]}`;
}

export function createRecordCache<Item>(
  options: RecordCacheOptions<Item>
): RecordCache<Item> {
  const { userId, name, chunkCount, getId } = options;
  const keys = Array.from(
    { length: chunkCount },
    (_, index) => `${CACHE_KEY_PREFIX}${userId}:${name}:${index}`
  );
  const chunkSchema = z.object({
    version: z.literal(CACHE_VERSION),
    items: z.array(z.custom<Item>(isJsonObject)),
  });

  async function readChunks(): Promise<Item[]> {
    keys.forEach(key => storedChunks.delete(key));
    const entries = await AsyncStorage.multiGet(keys);
    const chunks = entries.map(
      ([key, text]) =>
        [key, chunkSchema.parse(parseJson(text ?? '')).items] as const
    );
    chunks.forEach(([key, items]) => storedChunks.set(key, items));
    return chunks.flatMap(([, items]) => items);
  }

  async function writeChunks(items: readonly Item[]): Promise<void> {
    const groups = groupBy(items, item =>
      getChunkIndex(getId(item), chunkCount)
    );
    const changedChunks = keys
      .map((key, index) => ({ key, items: groups.get(index) ?? [] }))
      .filter(chunk => {
        const storedItems = storedChunks.get(chunk.key);
        return !storedItems || !hasSameItems(storedItems, chunk.items);
      });
    if (changedChunks.length === 0) return;
    await AsyncStorage.multiSet(
      changedChunks.map(
        chunk => [chunk.key, serializeChunk(chunk.items)] as const
      )
    );
    changedChunks.forEach(chunk => storedChunks.set(chunk.key, chunk.items));
  }

  return {
    read: () => enqueueTask(readChunks).catch(() => null),
    write: items =>
      enqueueTask(() => writeChunks(items)).catch(() => undefined),
  };
}
