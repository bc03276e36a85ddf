/** Returns a reordered copy. A `toIndex` outside the array moves the item to the nearer end. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(Math.max(0, toIndex), 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}
