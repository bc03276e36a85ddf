import { QueryClient } from '@tanstack/react-query';

import { createFakeFileAdapter } from '@/test/fakeAdapters/storage';

import { createContentCache } from './createContentCache';

const FIRST_DATA = { title: 'Paulskirche' };
const failRequest = () => Promise.reject(new Error('Network Error'));

/** Returns a function that runs a query, and resolves to the data that it then shows. */
function startApp(files = createFakeFileAdapter()) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { fetchWithCache } = createContentCache(files, queryClient);
  return async (
    fetchData: (cachedData?: object) => Promise<object>,
    queryKey = ['public', 'de', 'place'],
  ) => {
    await queryClient.prefetchQuery({
      queryKey,
      queryFn: () => fetchWithCache(queryKey, fetchData),
    });
    await jest.runAllTimersAsync();
    return queryClient.getQueryData(queryKey);
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores the latest response after a restart', async () => {
  const files = createFakeFileAdapter();
  const runQuery = startApp(files);
  await runQuery(async () => FIRST_DATA);
  await runQuery(async () => ({ title: 'Römer' }));

  expect(await startApp(files)(failRequest)).toEqual({ title: 'Römer' });
});

it('does not write the cached data again', async () => {
  const files = createFakeFileAdapter();
  const writeText = jest.spyOn(files, 'writeText');
  await startApp(files)(async () => FIRST_DATA);
  await startApp(files)(async () => FIRST_DATA);

  expect(writeText).toHaveBeenCalledTimes(1);
});

it('writes the cached data again after a failed write', async () => {
  const files = createFakeFileAdapter();
  jest.spyOn(files, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
  const runQuery = startApp(files);
  await runQuery(async () => FIRST_DATA);
  await runQuery(async () => FIRST_DATA);

  expect(files.contents.size).toBe(1);
});

it('never writes a private query', async () => {
  const files = createFakeFileAdapter();

  await startApp(files)(async () => FIRST_DATA, ['private', 'me']);

  expect(files.contents.size).toBe(0);
});

it('removes the files of other format versions', async () => {
  const files = createFakeFileAdapter();
  files.contents.set('cache/query-_public_de_place_.json', '{}');

  await startApp(files)(failRequest);

  expect(files.contents.size).toBe(0);
});

it("does not revalidate with the other language's data", async () => {
  const runQuery = startApp();
  const englishKey = ['public', 'en', 'place'];
  await runQuery(async () => FIRST_DATA);
  await runQuery(failRequest, englishKey);

  const data = await runQuery(async (cachedData) => cachedData ?? { title: 'Church' }, englishKey);

  expect(data).toEqual({ title: 'Church' });
});
