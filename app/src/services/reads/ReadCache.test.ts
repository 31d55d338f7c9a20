import AsyncStorage from '@react-native-async-storage/async-storage';

import { ReadCache } from './ReadCache';

const LIMITS = { maxTotalBytes: 1000, maxEntryBytes: 600, maxEntryCount: 10 };

/** Two of these fit within `LIMITS`, and three do not. */
const LARGE_READ = { data: 'x'.repeat(400), cachedAt: 1 };

beforeEach(() => AsyncStorage.clear());

async function createFullCache() {
  const cache = new ReadCache(AsyncStorage, LIMITS);
  await cache.set('first', LARGE_READ);
  await cache.set('second', LARGE_READ);
  return cache;
}

test('returns an entry after a restart', async () => {
  await createFullCache();
  expect(await new ReadCache(AsyncStorage, LIMITS).get('first')).toEqual(LARGE_READ);
});

test('evicts the least recently used entry', async () => {
  const cache = await createFullCache();
  await cache.get('first');
  await cache.set('third', LARGE_READ);
  expect([await cache.get('first'), await cache.get('second')]).toEqual([LARGE_READ, null]);
});

test('counts the entries of an earlier run towards its limit', async () => {
  await createFullCache();
  await new ReadCache(AsyncStorage, LIMITS).set('third', LARGE_READ);
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/first$/));
});

test('evicts a pinned entry last', async () => {
  const cache = await createFullCache();
  cache.setPinned('first', true);
  await cache.set('third', LARGE_READ);
  expect([await cache.get('first'), await cache.get('second')]).toEqual([LARGE_READ, null]);
});

test('drops the older copy of an entry that has outgrown the limit in bytes', async () => {
  const cache = await createFullCache();
  await cache.set('first', { data: 'अ'.repeat(300), cachedAt: 2 });
  expect(await cache.get('first')).toBeNull();
});

test('clears only its own keys', async () => {
  await AsyncStorage.setItem('sopan.syncQueue.user', 'edits');
  await (await createFullCache()).clear();
  expect(await AsyncStorage.getAllKeys()).toEqual(['sopan.syncQueue.user']);
});

test('frees its space when the storage is full', async () => {
  await createFullCache();
  const fullStorage = { ...AsyncStorage, setItem: () => Promise.reject(new Error('disk full')) };
  await new ReadCache(fullStorage, LIMITS).set('third', LARGE_READ);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('works again after its index was corrupted', async () => {
  await AsyncStorage.setItem('sopan.readCache.v1.index', '[["first",');
  expect(await (await createFullCache()).get('second')).toEqual(LARGE_READ);
});
