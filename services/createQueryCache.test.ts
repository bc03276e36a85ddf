import { createConnectivityStore } from '@/store/connectivityStore';
import { createFakeAdapters } from '@/test/fakeAdapters';

import { createQueryCache } from './createQueryCache';

const FIRST_DATA = { title: 'Paulskirche' };

function createCache({ files, connectivity } = createFakeAdapters()) {
  const cache = createQueryCache(files, createConnectivityStore(connectivity));
  return async function fetchPublicQuery(queryFn: () => object) {
    const data = await cache.queryClient.fetchQuery<object>({
      queryKey: ['place'],
      queryFn,
      persister: cache.publicQueryPersister,
      staleTime: 0,
      gcTime: Infinity,
    });
    await jest.runAllTimersAsync();
    return data;
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores the latest response after a restart', async () => {
  const adapters = createFakeAdapters();
  const fetchPublicQuery = createCache(adapters);
  await fetchPublicQuery(() => FIRST_DATA);
  await fetchPublicQuery(() => ({ title: 'Römer' }));

  const restoredData = await createCache(adapters)(() => new Promise(() => {}));

  expect(restoredData).toEqual({ title: 'Römer' });
});

it('does not write the cached data again', async () => {
  const adapters = createFakeAdapters();
  const writeText = jest.spyOn(adapters.files, 'writeText');
  const fetchPublicQuery = createCache(adapters);
  await fetchPublicQuery(() => FIRST_DATA);
  await fetchPublicQuery(() => FIRST_DATA);

  expect(writeText).toHaveBeenCalledTimes(1);
});

it('writes the cached data again after a failed write', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.files, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
  const fetchPublicQuery = createCache(adapters);
  await fetchPublicQuery(() => FIRST_DATA);
  await fetchPublicQuery(() => FIRST_DATA);

  expect(await adapters.files.listDirectory('cache')).toHaveLength(1);
});
