type FlatRecord = Record<string, unknown>;

function hasEqualValues(first: FlatRecord, second: FlatRecord): boolean {
  for (const key in second) if (first[key] !== second[key]) return false;
  return true;
}

/**
 * Returns `previous` if `next` lists the same flat records, so that nothing is derived again.
 * TanStack Query's default copies every record while it compares them.
 */
export function reuseEqualList(previous: unknown, next: unknown): unknown {
  const isEqual =
    Array.isArray(previous) &&
    Array.isArray(next) &&
    previous.length === next.length &&
    next.every((record, index) => hasEqualValues(previous[index], record));
  return isEqual ? previous : next;
}
