const resultsByList = new WeakMap<object, { withdrawnIds: string[]; result: unknown[] }>();

/**
 * Returns the same array for the same arguments, and `items` itself when it omits nothing, since
 * the map's clusters and the lookups are cached by the list's identity.
 */
export function omitWithdrawn<Item extends { id: string }>(
  items: Item[],
  withdrawnIds: string[],
): Item[] {
  if (withdrawnIds.length === 0) return items;
  const cached = resultsByList.get(items);
  if (cached?.withdrawnIds === withdrawnIds) return cached.result as Item[];
  const idSet = new Set(withdrawnIds);
  const remainingItems = items.filter(({ id }) => !idSet.has(id));
  const result = remainingItems.length === items.length ? items : remainingItems;
  resultsByList.set(items, { withdrawnIds, result });
  return result;
}
