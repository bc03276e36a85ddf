import type { Adapters, LocationPermission } from '@/adapters/types';
import type { LocationFix } from '@/types/geo';

import type { Simulator } from '../simulator/types';

const FIX_INTERVAL_MS = 1000;

export function createLocationAdapters(
  simulator: Simulator,
): Pick<Adapters, 'location' | 'backgroundTasks'> {
  const listeners = new Set<(fix: LocationFix) => void>();
  let locationTask: ((fixes: LocationFix[]) => Promise<void>) | undefined;

  function emitFix(): void {
    const state = simulator.getState();
    if (state.permission !== 'granted' || !state.hasLocationServices || !state.position) return;
    const fix = { ...state.position, accuracyM: state.accuracyM, timestampMs: Date.now() };
    listeners.forEach((listener) => listener(fix));
    if (state.hasBackgroundUpdates) void locationTask?.([fix]);
  }

  async function getPermission(): Promise<LocationPermission> {
    const status = simulator.getState().permission;
    return { status, canAskAgain: status !== 'denied' };
  }

  window.setInterval(emitFix, FIX_INTERVAL_MS);
  simulator.subscribe((state, previous) => {
    if (state.position !== previous.position) emitFix();
    if (
      state.permission !== previous.permission ||
      state.hasLocationServices !== previous.hasLocationServices
    ) {
      // A phone changes these in its settings, after which the app returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    location: {
      getPermission,
      async requestPermission() {
        if (simulator.getState().permission === 'undetermined') {
          simulator.setState({ permission: 'granted' });
        }
        return getPermission();
      },
      hasServicesEnabled: async () => simulator.getState().hasLocationServices,
      async openSettings() {
        simulator.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
      },
      async watchPosition(listener) {
        listeners.add(listener);
        window.setTimeout(emitFix);
        return () => listeners.delete(listener);
      },
      startBackgroundUpdates: async () => void simulator.setState({ hasBackgroundUpdates: true }),
      stopBackgroundUpdates: async () => void simulator.setState({ hasBackgroundUpdates: false }),
    },
    backgroundTasks: {
      defineLocationTask(handler) {
        locationTask = handler;
      },
      // A browser runs nothing while the page is closed.
      defineSyncTask() {},
      async setSyncScheduled() {},
    },
  };
}
