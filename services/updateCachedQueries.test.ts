import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { flushPromises } from '@/test/createTestServices';

import { updateCachedQueries } from './updateCachedQueries';

const queryKey = ['title'];

it('creates no query', () => {
  const queryClient = new QueryClient();

  updateCachedQueries(queryClient, queryKey, () => 'new');

  expect(queryClient.getQueryState(queryKey)).toBeUndefined();
});

it('is not undone by a read that started before the write', async () => {
  const queryClient = new QueryClient();
  let resolveRead = (_title: string) => {};
  const queryFn = jest
    .fn(async () => 'new')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
  const options = { queryKey, queryFn, initialData: 'old', gcTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => {});

  updateCachedQueries(queryClient, queryKey, () => 'new');
  resolveRead('old');
  await flushPromises();

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});
