import type { i18n as I18n } from 'i18next';
import PQueue from 'p-queue';

import type { LocationAdapter } from '@/adapters/types';
import type { LocationStore } from '@/store/locationStore';
import type { LocationFix } from '@/types/geo';
import { calculateDistanceM, isAccurateFix } from '@/utils/geometry';

import { isStaleFix } from './staleFix';

export const IDLE_TIMEOUT_MS = 30 * 60_000;

/** Larger than the drift of a phone that lies still. */
const MIN_MOVEMENT_M = 50;

export interface TrackingClient {
  onFix(fix: LocationFix): void;
  /** Tracking has stopped after IDLE_TIMEOUT_MS without movement. */
  onIdle(): void;
}

/** The location feed that continues with the screen locked, shared by a tour and a navigation. */
export function createLocationTracker(adapter: LocationAdapter, store: LocationStore, i18n: I18n) {
  const clients = new Map<string, TrackingClient>();
  const queue = new PQueue({ concurrency: 1 });
  let lastMovementFix: LocationFix | null = null;
  let startTimeMs = 0;
  let isUpdating = false;

  async function applyUpdateState() {
    const shouldUpdate = clients.size > 0 && store.getState().availability === 'available';
    if (!shouldUpdate) {
      await adapter.stopBackgroundUpdates();
    } else if (!isUpdating) {
      await adapter.startBackgroundUpdates({
        title: i18n.t('tracking.notificationTitle'),
        body: i18n.t('tracking.notificationBody'),
      });
    }
    isUpdating = shouldUpdate;
  }

  /** Serialised, so that starts and stops apply in order. A refused start is retried on the next call. */
  function syncTracking(): Promise<void> {
    return queue.add(applyUpdateState).catch((error: unknown) => {
      console.warn('Background location updates could not be changed.', error);
    });
  }

  /**
   * Call it when the app becomes visible. A swipe-away on Android stops the location service
   * without an event while this process survives, and only a new start restores it.
   */
  function restartTracking(): Promise<void> {
    isUpdating = false;
    return syncTracking();
  }

  /** Uses the fixes' timestamps, because Android pauses timers while the screen is locked. */
  function detectIdle(fix: LocationFix): boolean {
    const hasMoved =
      lastMovementFix !== null &&
      isAccurateFix(fix) &&
      calculateDistanceM(lastMovementFix, fix) > MIN_MOVEMENT_M;
    if (lastMovementFix === null || hasMoved) lastMovementFix = fix;
    return fix.timestampMs - lastMovementFix.timestampMs >= IDLE_TIMEOUT_MS;
  }

  function notifyClients(fix: LocationFix) {
    // Updates can begin with the system's cached position, which may be hours old.
    if (clients.size === 0 || isStaleFix(fix, startTimeMs)) return;
    const activeClients = [...clients.values()];
    if (detectIdle(fix)) {
      clients.clear();
      activeClients.forEach((client) => client.onIdle());
    } else {
      activeClients.forEach((client) => client.onFix(fix));
    }
  }

  // Fixes of the foreground watch count too: the system can refuse or delay the background task.
  store.subscribe(({ availability, fix }, previousState) => {
    if (availability !== previousState.availability) void syncTracking();
    if (fix && fix !== previousState.fix) notifyClients(fix);
  });

  async function handleTrackedFixes(fixes: LocationFix[]) {
    fixes.forEach((fix) => store.setState({ fix }));
    // Also ends updates that outlived the process which started them.
    if (clients.size === 0) await syncTracking();
  }

  /** Call it while the app is visible. Updates begin as soon as location is available. */
  function startTracking(clientId: string, client: TrackingClient): Promise<void> {
    clients.set(clientId, client);
    lastMovementFix = null;
    startTimeMs = Date.now();
    return restartTracking();
  }

  function stopTracking(clientId: string): Promise<void> {
    clients.delete(clientId);
    return syncTracking();
  }

  return { handleTrackedFixes, restartTracking, startTracking, stopTracking };
}
