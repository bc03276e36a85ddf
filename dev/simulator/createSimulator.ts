import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Coordinate } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';

import { SIMULATOR_STORAGE_KEY } from './types';
import type { Simulator, SimulatorSettings, SimulatorState } from './types';

const WALK_INTERVAL_MS = 500;

const INITIAL_STATE: SimulatorState = {
  apiBaseUrl: null,
  permission: 'undetermined',
  hasLocationServices: true,
  position: { lat: 50.11045, lon: 8.68225 },
  accuracyM: 8,
  isOnline: true,
  fontScale: 1,
  hasBaseMap: true,
  isCallActive: false,
  isWalking: false,
  route: [],
  audio: null,
  playPrompt: null,
  externalPauseCount: 0,
  externalPlayCount: 0,
  spokenTexts: [],
  sharedTexts: [],
  settingsOpenCount: 0,
  hasBackgroundUpdates: false,
  map: null,
};

const selectSettings = (state: SimulatorState): SimulatorSettings => ({
  apiBaseUrl: state.apiBaseUrl,
  permission: state.permission,
  hasLocationServices: state.hasLocationServices,
  position: state.position,
  accuracyM: state.accuracyM,
  isOnline: state.isOnline,
  fontScale: state.fontScale,
  hasBaseMap: state.hasBaseMap,
});

/** Returns the part of `points` that remains after `distanceM`. */
function advanceAlong(points: Coordinate[], distanceM: number): Coordinate[] {
  const [start, next] = points;
  if (!start || !next) return points;
  const segmentM = calculateDistanceM(start, next);
  if (segmentM <= distanceM) return advanceAlong(points.slice(1), distanceM - segmentM);
  const fraction = distanceM / segmentM;
  const position = {
    lat: start.lat + (next.lat - start.lat) * fraction,
    lon: start.lon + (next.lon - start.lon) * fraction,
  };
  return [position, ...points.slice(1)];
}

export function createSimulator(): Simulator {
  const store = createStore<SimulatorState>()(
    persist(() => INITIAL_STATE, { name: SIMULATOR_STORAGE_KEY, partialize: selectSettings }),
  );
  let walkTimer: number | undefined;

  function stopWalking(): void {
    window.clearTimeout(walkTimer);
    store.setState({ isWalking: false });
  }

  function walkAlong(points: Coordinate[], speedMps: number): void {
    window.clearTimeout(walkTimer);
    store.setState({ position: points[0] ?? null, isWalking: points.length > 1 });
    if (points.length < 2) return;
    const remainingPoints = advanceAlong(points, (speedMps * WALK_INTERVAL_MS) / 1000);
    walkTimer = window.setTimeout(() => walkAlong(remainingPoints, speedMps), WALK_INTERVAL_MS);
  }

  return {
    ...store,
    walkAlong,
    stopWalking,
    pauseExternally: () =>
      store.setState((state) => ({ externalPauseCount: state.externalPauseCount + 1 })),
    playExternally: () =>
      store.setState((state) => ({ externalPlayCount: state.externalPlayCount + 1 })),
  };
}
