import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createNextPageLoader } from './createNextPageLoader';
import { CURSOR_PAGING, selectPageItems } from './queryOptions';

const toFirstPage = (item: string) => ({ items: [item], nextCursor: 'cursor-2' as string | null });

/** Shows a cached first page, whose refresh ends with `finishRefresh`. */
function renderRefreshingList() {
  const queryClient = new QueryClient();
  let finishRefresh = (_item: string) => {};
  const firstPage = new Promise<string>((resolve) => (finishRefresh = resolve)).then(toFirstPage);
  const fetchPage = jest.fn(async (cursor?: string) =>
    cursor ? { items: ['second'], nextCursor: null } : firstPage,
  );
  const { result } = renderHook(() => {
    const query = useInfiniteQuery(
      {
        queryKey: ['list'],
        queryFn: ({ pageParam }) => fetchPage(pageParam),
        ...CURSOR_PAGING,
        initialData: { pages: [toFirstPage('cached')], pageParams: [undefined] },
        select: selectPageItems,
        gcTime: Infinity,
      },
      queryClient,
    );
    return { items: query.data, loadNextPage: createNextPageLoader(query) };
  });
  return { fetchPage, result, finishRefresh };
}

it('appends a page that is requested during a refresh to the refreshed pages', async () => {
  const { result, finishRefresh } = renderRefreshingList();

  act(() => result.current.loadNextPage());
  finishRefresh('refreshed');

  await waitFor(() => expect(result.current.items).toEqual(['refreshed', 'second']));
});

it('requests a page once after two calls', async () => {
  const { fetchPage, result, finishRefresh } = renderRefreshingList();

  act(() => result.current.loadNextPage());
  act(() => result.current.loadNextPage());
  finishRefresh('cached');

  await waitFor(() => expect(result.current.items).toHaveLength(2));
  expect(fetchPage.mock.calls).toEqual([[undefined], ['cursor-2']]);
});
