import type { BackgroundTaskAdapter, LocationAdapter, LocationPermission } from '@/adapters/types';
import type { Coordinate, LocationFix } from '@/types/geo';

import { createListenerSet } from './createListenerSet';

export function createFix(coordinate: Coordinate & Partial<LocationFix>): LocationFix {
  const { lat, lon, accuracyM = 5, timestampMs = Date.now() } = coordinate;
  return { lat, lon, accuracyM, timestampMs };
}

/** Location and the background tasks share one fake, as updates arrive through the location task. */
export function createFakeLocationAdapters() {
  const watchers = createListenerSet<LocationFix>();
  let handleLocationTask: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let handleSyncTask: (() => Promise<void>) | undefined;

  const state = {
    permission: 'granted' as LocationPermission['status'],
    /** What the user answers to the system prompt. */
    promptAnswer: 'granted' as LocationPermission['status'],
    hasServicesEnabled: true,
    isUpdatingInBackground: false,
  };
  const getPermission = async () => ({
    status: state.permission,
    canAskAgain: state.permission !== 'denied',
  });

  const location = {
    state,
    getPermission,
    requestPermission() {
      state.permission = state.promptAnswer;
      return getPermission();
    },
    hasServicesEnabled: async () => state.hasServicesEnabled,
    openSettings: jest.fn(async () => {}),
    watchPosition: async (listener: (fix: LocationFix) => void) => watchers.subscribe(listener),
    startBackgroundUpdates: async () => void (state.isUpdatingInBackground = true),
    stopBackgroundUpdates: async () => void (state.isUpdatingInBackground = false),
    /** Android stops the service without an event when the user swipes the app away. */
    removeTask: () => void (state.isUpdatingInBackground = false),
    getWatcherCount: watchers.getListenerCount,
    async emitFix(coordinate: Coordinate & Partial<LocationFix>) {
      const fix = createFix(coordinate);
      watchers.emit(fix);
      if (state.isUpdatingInBackground) await handleLocationTask?.([fix]);
    },
  } satisfies LocationAdapter & Record<string, unknown>;

  const backgroundTasks = {
    defineLocationTask: (handler) => void (handleLocationTask = handler),
    defineSyncTask: (handler) => void (handleSyncTask = handler),
    setSyncScheduled: jest.fn(async (_isScheduled: boolean) => {}),
    runSyncTask: async () => handleSyncTask?.(),
  } satisfies BackgroundTaskAdapter & Record<string, unknown>;

  return { location, backgroundTasks };
}
