import type { PlannedWrite } from './importPlanner.js';
import type { CatalogTopic } from './rows/topicCatalog.js';
import { toColumnKey, type PlaceRecord, type PlaceValues } from './rows/types.js';
import type { ValueChange } from './schemas.js';

const MAX_EXCERPT_LENGTH = 160;
const CONTEXT_LENGTH = 40;

function countCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

function createExcerpt(text: string | null, startIndex: number): string | null {
  if (text === null) return null;
  const endIndex = startIndex + MAX_EXCERPT_LENGTH;
  const excerpt = text.slice(startIndex, endIndex).toWellFormed();
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < text.length ? '…' : ''}`;
}

/** Lists each changed value. Of long texts, it shows the passage where they begin to differ. */
export function listValueChanges(
  { place, storedPlace, changedKeys }: PlannedWrite,
  topics: CatalogTopic[],
): ValueChange[] {
  function formatValue(record: PlaceRecord | undefined, key: keyof PlaceValues): string | null {
    const value = record?.[key] ?? null;
    const topic = key === 'topic_id' ? topics.find(({ id }) => id === value) : undefined;
    return topic?.key ?? (value === null ? null : String(value));
  }

  return changedKeys.map((key) => {
    const oldText = formatValue(storedPlace, key);
    const newText = formatValue(place, key);
    const isLong = [oldText, newText].some((text) => text && text.length > MAX_EXCERPT_LENGTH);
    const commonLength = isLong ? countCommonPrefix(oldText ?? '', newText ?? '') : 0;
    const startIndex = Math.max(0, commonLength - CONTEXT_LENGTH);
    return {
      column: toColumnKey(key),
      oldValue: createExcerpt(oldText, startIndex),
      newValue: createExcerpt(newText, startIndex),
    };
  });
}
