import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage';
import { persistCache, restoreCache } from '../cachePersistence';
import { createCacheStorage, DRAFT_UPDATED_AT } from '../cacheStorage';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Stores `data` as user-a, and returns what a cold start restores for `readerId`. */
async function storeAndRestore(
  queryKey: QueryKey,
  data: unknown,
  readerId = 'user-a',
) {
  const storage = createMemoryStorage();
  const firstClient = createQueryClient();
  persistCache(firstClient, createCacheStorage(storage, 'user-a', '1.0'));
  firstClient.setQueryData(queryKey, data);

  const secondClient = createQueryClient();
  await restoreCache(
    secondClient,
    createCacheStorage(storage, readerId, '1.0'),
  );
  return secondClient.getQueryData(queryKey);
}

it('stores only the first three pages of a list', async () => {
  const data = { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] };

  expect(await storeAndRestore(['post', 'building'], data)).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

it("never restores another account's data", async () => {
  expect(
    await storeAndRestore(['post', 'building'], ['a'], 'user-b'),
  ).toBeUndefined();
});

it('never stores the unit register', async () => {
  expect(await storeAndRestore(['unit', 'building'], ['a'])).toBeUndefined();
});

it('skips an entry that Android could not read back', async () => {
  expect(
    await storeAndRestore(['post', 'building'], '가'.repeat(700_000)),
  ).toBeUndefined();
});

it("removes a previous account's entries", async () => {
  const storage = createMemoryStorage();
  await createCacheStorage(storage, 'user-a', '1.0').saveEntry({
    queryKey: ['post', 'building'],
    data: [],
    updatedAt: 1,
  });

  await createCacheStorage(storage, 'user-b', '1.0').retainBuildings([
    'building',
  ]);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('keeps a draft when the cache has more entries than its limit', async () => {
  const cacheStorage = createCacheStorage(
    createMemoryStorage(),
    'user-a',
    '1.0',
  );
  await cacheStorage.saveEntry({
    queryKey: ['conversation', 'building', 'draft'],
    data: 'See you at',
    updatedAt: DRAFT_UPDATED_AT,
  });
  for (let index = 1; index <= 200; index += 1) {
    await cacheStorage.saveEntry({
      queryKey: ['post', 'building', index],
      data: [],
      updatedAt: index,
    });
  }

  const entries = await cacheStorage.readEntries();

  expect(entries.map(entry => entry.data)).toContain('See you at');
});

it('keeps a draft across an update of the app', async () => {
  const storage = createMemoryStorage();
  await createCacheStorage(storage, 'user-a', '1.0').saveEntry({
    queryKey: ['conversation', 'building', 'draft'],
    data: 'See you at',
    updatedAt: DRAFT_UPDATED_AT,
  });

  const entries = await createCacheStorage(
    storage,
    'user-a',
    '1.1',
  ).readEntries();

  expect(entries.map(entry => entry.data)).toEqual(['See you at']);
});
