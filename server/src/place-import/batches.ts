// One batch occupies the event loop for a few milliseconds, so the API answers during an import.
const BATCH_SIZE = 500;

export function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
  }
}
