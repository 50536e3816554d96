import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  CACHE_VERSION,
  clearCache,
  createRecordCache,
} from '@/services/storage/recordCache';
import { CACHE_KEY_PREFIX, listKeys } from '@/services/storage/storageKeys';

const ANDROID_KEY_LIMIT_BYTES = 2_000_000;
/** A trap with three consumables and two service needs. */
const TRAP_JSON_LENGTH = 1900;
const FIRST_CHUNK_KEY = `${CACHE_KEY_PREFIX}user-1:traps:0`;

const multiSetMock = jest.mocked(AsyncStorage.multiSet);

function buildRecords(count: number, text = 'T-01') {
  return Array.from({ length: count }, () => ({ id: randomUUID(), text }));
}

function createCache(userId = 'user-1') {
  return createRecordCache<{ id: string; text: string }>({
    userId,
    name: 'traps',
    chunkCount: 32,
    getId: record => record.id,
  });
}

beforeEach(clearCache);

it('holds 5,000 records of the size of a trap', async () => {
  await createCache().write(buildRecords(5000, 'x'.repeat(TRAP_JSON_LENGTH)));

  expect(await createCache().read()).toHaveLength(5000);
});

it('keeps every key under the Android limit, whatever the data', async () => {
  await createCache().write(buildRecords(200, '€'.repeat(200_000)));

  const entries = await AsyncStorage.multiGet(await listKeys(CACHE_KEY_PREFIX));
  const sizes = entries.map(([, text]) => Buffer.byteLength(text ?? ''));
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_KEY_LIMIT_BYTES);
});

it('rewrites one chunk for one changed record', async () => {
  const cache = createCache();
  const records = buildRecords(500);
  await cache.write(records);

  await cache.write(
    records.map((record, index) =>
      index === 7 ? { ...record, text: 'T-02' } : record
    )
  );

  expect(multiSetMock.mock.lastCall?.[0]).toHaveLength(1);
});

it.each([
  ['has another version', `{"version":${CACHE_VERSION + 1},"items":[]}`],
  ['is truncated', `{"version":${CACHE_VERSION},"items":[{"id`],
  [
    'holds something other than records',
    `{"version":${CACHE_VERSION},"items":[null]}`,
  ],
])('discards the resource when one chunk %s', async (_problem, text) => {
  await createCache().write(buildRecords(100));
  await AsyncStorage.setItem(FIRST_CHUNK_KEY, text);

  expect(await createCache().read()).toBeNull();
});

it('writes the chunks of a failed write with the next one', async () => {
  const cache = createCache();
  const records = buildRecords(100);
  multiSetMock.mockRejectedValueOnce(new Error('database or disk is full'));
  await cache.write(records);

  await cache.write(records);

  expect(await createCache().read()).toHaveLength(100);
});

it('does not read the records of another user', async () => {
  await createCache('user-1').write(buildRecords(1));

  expect(await createCache('user-2').read()).toBeNull();
});
