import type { LocationAdapter, Unsubscribe } from '@/adapters/types';
import type { LocationStore } from '@/store/locationStore';

import { discardStaleFix } from './staleFix';

/** One foreground position watch, shared by the visible screens that show the user's position. */
export function createLocationWatch(adapter: LocationAdapter, store: LocationStore) {
  let watcherCount = 0;
  let subscription: Promise<Unsubscribe | null> | null = null;

  function syncSubscription() {
    const shouldWatch = watcherCount > 0 && store.getState().availability === 'available';
    if (shouldWatch && !subscription) {
      // Rejects when the permission was revoked meanwhile; the next availability check shows that.
      subscription = adapter.watchPosition((fix) => store.setState({ fix })).catch(() => null);
    } else if (!shouldWatch && subscription) {
      void subscription.then((unsubscribe) => unsubscribe?.());
      subscription = null;
    }
  }
  store.subscribe(syncSubscription);

  function addWatcher(): Unsubscribe {
    discardStaleFix(store);
    watcherCount += 1;
    syncSubscription();
    return () => {
      watcherCount -= 1;
      syncSubscription();
    };
  }

  return { addWatcher };
}
