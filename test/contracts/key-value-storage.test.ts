import 'fake-indexeddb/auto';

import asyncStorageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { createKeyValueStorage } from '@/app/adapters';

import { createIndexedDbStorage } from '../../dev/adapters/indexed-db-storage';
import { createMemoryStorage } from '../../dev/adapters/memory-storage';

beforeEach(() => asyncStorageMock.clear());

describe.each([
  ['memory stand-in', () => createMemoryStorage()],
  ['browser stand-in', () => createIndexedDbStorage(crypto.randomUUID())],
  ['AsyncStorage', () => createKeyValueStorage(asyncStorageMock)],
])('KeyValueStorage: %s', (_, createStorage) => {
  test('returns the last value written, and null after removal', async () => {
    const storage = createStorage();
    await Promise.all([
      storage.setItem('key', 'first'),
      storage.setItem('key', '京都 🍜'),
    ]);
    expect(await storage.getItem('key')).toBe('京都 🍜');
    await storage.removeItem('key');
    await storage.removeItem('key');
    expect(await storage.getItem('key')).toBeNull();
  });

  test('applies concurrent calls in call order', async () => {
    const storage = createStorage();
    const [, valueBeforeRemoval] = await Promise.all([
      storage.setItem('key', 'first'),
      storage.getItem('key'),
      storage.removeItem('key'),
      storage.setItem('key', 'second'),
    ]);
    expect(valueBeforeRemoval).toBe('first');
    expect(await storage.getItem('key')).toBe('second');
  });

  test.each([0, 1201])(
    'lists exactly the %i entries that have the prefix',
    async (entryCount) => {
      const storage = createStorage();
      const entries = Array.from({ length: entryCount }, (_, index) => [
        `note:${index}`,
        `text ${index}`,
      ]);
      for (const [key, value] of [
        ...entries,
        ['notes', 'other'],
        ['old:note:1', 'other'],
      ])
        await storage.setItem(key, value);
      expect((await storage.listEntries('note:')).sort()).toEqual(
        entries.sort()
      );
    }
  );
});

test('concurrent AsyncStorage writes share one call, and all reject when it fails', async () => {
  const storage = createKeyValueStorage(asyncStorageMock);
  asyncStorageMock.multiSet
    .mockClear()
    .mockRejectedValueOnce(new Error('disk is full'));
  const results = await Promise.allSettled([
    storage.setItem('a', '1'),
    storage.setItem('b', '2'),
  ]);
  expect(results).toMatchObject([
    { status: 'rejected' },
    { status: 'rejected' },
  ]);
  expect(asyncStorageMock.multiSet).toHaveBeenCalledTimes(1);
  await storage.setItem('c', '3');
  expect(await storage.listEntries('')).toEqual([['c', '3']]);
});
