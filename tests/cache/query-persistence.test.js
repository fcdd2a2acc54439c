import { createQueryClient } from '@/cache/query-client';
import { startQueryPersistence } from '@/cache/query-persistence';

import { createFakeStorage } from '../../dev/fakes/fake-storage';

async function startCache(storage = createFakeStorage()) {
  const queryClient = createQueryClient();
  const { flush } = await startQueryPersistence(queryClient, storage);

  async function relaunch() {
    await flush();
    return (await startCache(storage)).queryClient;
  }

  return { flush, queryClient, relaunch, storage };
}

const getQueryKeys = (queryClient) =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey);

beforeEach(() => jest.useFakeTimers());

test('restores data with the time of its last update, marked stale', async () => {
  const { queryClient, relaunch } = await startCache();
  queryClient.setQueryData(['clients'], ['Maya'], { updatedAt: 1_000 });

  const restoredClient = await relaunch();

  expect(restoredClient.getQueryState(['clients'])).toMatchObject({
    data: ['Maya'],
    dataUpdatedAt: 1_000,
    isInvalidated: true,
  });
});

test('writes a burst of changes to one query once, and no other query', async () => {
  const { flush, queryClient, storage } = await startCache();
  queryClient.setQueryData(['templates'], []);
  await flush();
  const setItem = jest.spyOn(storage, 'setItem');

  [1, 2, 3].forEach((count) => queryClient.setQueryData(['clients'], [count]));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(setItem.mock.calls.map(([, text]) => JSON.parse(text).data)).toEqual([[3]]);
});

test('keeps a query with persist: false in memory', async () => {
  const { flush, queryClient, storage } = await startCache();

  await queryClient.fetchQuery({ queryKey: ['file'], queryFn: () => 'bytes', meta: { persist: false } });
  await flush();

  expect(await storage.getAllKeys()).toEqual([]);
});

test('keeps only the first page of an infinite query', async () => {
  const { queryClient, relaunch } = await startCache();
  queryClient.setQueryData(['notifications'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  const restoredClient = await relaunch();

  expect(restoredClient.getQueryData(['notifications'])).toEqual({ pages: ['first'], pageParams: [null] });
});

test('stores the part that trimForStorage selects', async () => {
  const { queryClient, relaunch } = await startCache();
  const meta = { trimForStorage: (messages) => messages.slice(-1) };
  await queryClient.fetchQuery({ queryKey: ['messages'], queryFn: () => ['old', 'new'], meta });

  const restoredClient = await relaunch();

  expect(restoredClient.getQueryData(['messages'])).toEqual(['new']);
});

test('removing a query removes its stored copy', async () => {
  const { flush, queryClient, storage } = await startCache();
  queryClient.setQueryData(['links', 'link-1'], 'entry');
  await flush();

  queryClient.removeQueries({ queryKey: ['links', 'link-1'] });
  await flush();

  expect(await storage.getAllKeys()).toEqual([]);
});

test('does not store an entry above the length limit', async () => {
  const { flush, queryClient, storage } = await startCache();

  queryClient.setQueryData(['clients'], 'a'.repeat(400_000));
  await flush();

  expect(await storage.getAllKeys()).toEqual([]);
});

test('evicts the oldest client data, not the top-level lists, above the total length limit', async () => {
  const { queryClient, relaunch } = await startCache();
  queryClient.setQueryData(['clients'], 'list', { updatedAt: 1 });
  [2, 3, 4, 5].forEach((updatedAt) =>
    queryClient.setQueryData(['links', updatedAt], 'a'.repeat(390_000), { updatedAt }),
  );

  const restoredClient = await relaunch();

  expect(getQueryKeys(restoredClient)).toEqual([['clients'], ['links', 3], ['links', 4], ['links', 5]]);
});

test('stores at most 300 entries', async () => {
  const { flush, queryClient, storage } = await startCache();

  for (let index = 0; index < 310; index += 1) {
    queryClient.setQueryData(['links', index], 'entry');
  }
  await flush();

  expect(await storage.getAllKeys()).toHaveLength(300);
});

test('drops an entry of another cache version', async () => {
  const storage = createFakeStorage();
  await storage.setItem('key', JSON.stringify({ version: 0, queryKey: ['clients'], data: [], dataUpdatedAt: 1 }));

  const { queryClient } = await startCache(storage);

  expect(getQueryKeys(queryClient)).toEqual([]);
});
