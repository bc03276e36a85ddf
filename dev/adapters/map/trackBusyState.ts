import type { Map as MapLibreMap } from 'maplibre-gl';

const POLL_INTERVAL_MS = 500;

/**
 * Sets the container's `aria-busy` while `map` loads or draws. The end-to-end tests wait for it to
 * clear before they read pixels. Returns a function that stops the tracking.
 */
export function trackBusyState(map: MapLibreMap): () => void {
  const container = map.getContainer();
  for (const eventName of ['movestart', 'render']) {
    map.on(eventName, () => container.setAttribute('aria-busy', 'true'));
  }
  map.on('idle', () => container.setAttribute('aria-busy', 'false'));

  // MapLibre fires `idle` only after a frame, and schedules none when the last tile answers 404.
  const interval = setInterval(() => {
    if (container.getAttribute('aria-busy') === 'true' && map.areTilesLoaded())
      map.triggerRepaint();
  }, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}
