import type { QueryClient } from '@tanstack/react-query';

import type { KeyValueAdapter } from '@/adapters/types';
import { createWithdrawalStore } from '@/store/withdrawalStore';

import { ApiError, hasErrorCode, isNotFoundError } from '../api/ApiError';
import { PUBLIC_QUERY_KEY } from '../queryOptions';

interface ItemRequest<Item> {
  id: string;
  notFoundCode: 'tour_not_found' | 'place_not_found';
  fetchItem(): Promise<Item>;
  /** Deletes the phone's copies of the item. */
  onWithdrawn(): Promise<unknown>;
}

/**
 * Remembers the tours and places that the server answered "not found" for. Cached lists are
 * filtered by these IDs rather than edited, so that they keep matching their ETags.
 */
export function createWithdrawalService(storage: KeyValueAdapter, queryClient: QueryClient) {
  const store = createWithdrawalStore(storage);
  const isWithdrawn = (id: string) => store.getState().withdrawnIds.includes(id);

  function withdraw(id: string): void {
    if (isWithdrawn(id)) return;
    store.setState(({ withdrawnIds }) => ({ withdrawnIds: [...withdrawnIds, id] }));
    // Lists, counts and other tours may refer to the item.
    void queryClient.invalidateQueries({
      queryKey: PUBLIC_QUERY_KEY,
      predicate: ({ queryKey }) => !queryKey.includes(id),
    });
  }

  /** Call it with the items of a response from the server. */
  function reinstate(items: { id: string }[]): void {
    const { withdrawnIds } = store.getState();
    const remainingIds = withdrawnIds.filter((id) => !items.some((item) => item.id === id));
    if (remainingIds.length < withdrawnIds.length) store.setState({ withdrawnIds: remainingIds });
  }

  /** Rejects with a 404 exactly when the item is withdrawn, also without a connection. */
  async function revalidateItem<Item>(request: ItemRequest<Item>): Promise<Item> {
    const { id, notFoundCode } = request;
    try {
      const item = await request.fetchItem();
      reinstate([{ id }]);
      return item;
    } catch (error) {
      if (hasErrorCode(error, notFoundCode)) {
        withdraw(id);
        await request.onWithdrawn();
      }
      if (isWithdrawn(id)) throw new ApiError(notFoundCode, `${id} is withdrawn`, 404);
      // Any other 404 comes from a proxy or a wrong base URL, and says nothing about the item.
      throw isNotFoundError(error)
        ? new ApiError('unreachable', `404 without ${notFoundCode}`)
        : error;
    }
  }

  return { store, isWithdrawn, reinstate, revalidateItem, withdraw };
}
