import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import {
  readRecords,
  writeRecords,
  type StoredFormat,
} from '@/services/storage/durableStorage';

const versionThreeFormat: StoredFormat<{ lines: string[] }> = {
  schema: z.object({ lines: z.array(z.string()) }),
  migrations: [
    text => ({ note: text }),
    value => ({
      lines: z.object({ note: z.string() }).parse(value).note.split('\n'),
    }),
  ],
};

beforeEach(() => AsyncStorage.clear());

it.each([
  { version: 1, value: 'one\ntwo' },
  { version: 2, value: { note: 'one\ntwo' } },
  { version: 3, value: { lines: ['one', 'two'] } },
])('migrates a record of version $version', async envelope => {
  await AsyncStorage.setItem('notes:a', JSON.stringify(envelope));

  const { values } = await readRecords('notes:', versionThreeFormat);

  expect(values).toEqual([{ lines: ['one', 'two'] }]);
});

it.each([
  ['truncated JSON', '{"version":3,"value":{"lin'],
  ['a value outside the schema', '{"version":3,"value":{"lines":7}}'],
  ['a failing migration', '{"version":2,"value":null}'],
  ['a newer version', '{"version":4,"value":{"lines":[]}}'],
])('keeps a record with %s, and reads the others', async (_problem, text) => {
  await AsyncStorage.setItem('notes:a', text);
  await writeRecords([['notes:b', { lines: ['intact'] }]], versionThreeFormat);

  const records = await readRecords('notes:', versionThreeFormat);

  expect(records).toEqual({
    values: [{ lines: ['intact'] }],
    unreadableRecords: [{ id: 'a', text }],
  });
  expect(await AsyncStorage.getItem('notes:a')).toBe(text);
});
