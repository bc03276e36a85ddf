import type { LocationStore } from '@/store/locationStore';
import type { LocationFix } from '@/types/geo';

/** About 150 m of walking. */
const MAX_FIX_AGE_MS = 2 * 60_000;

export function isStaleFix(fix: LocationFix, referenceTimeMs: number): boolean {
  return referenceTimeMs - fix.timestampMs > MAX_FIX_AGE_MS;
}

/** The store keeps its last fix while GPS is off, and the user may have moved since. */
export function discardStaleFix(store: LocationStore): void {
  const { fix } = store.getState();
  if (fix && isStaleFix(fix, Date.now())) store.setState({ fix: null });
}
