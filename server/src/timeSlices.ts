import { setImmediate } from 'node:timers/promises';

// A request takes several turns of the event loop, and waits in each for one slice of every task.
const SLICE_DURATION_MS = 2;

/** `items.map(mapItem)` for long computations. It yields to the event loop between slices. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndMs = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() > sliceEndMs) {
      await setImmediate();
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item));
  }
  return results;
}
