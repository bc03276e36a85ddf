import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapPolyline, MapViewProps } from '@/adapters/mapTypes';

import { createBaseMapStyle } from './baseMapStyle';

function toFeatureCollection(polylines: MapPolyline[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: polylines.map(({ points, color, outlineColor, isDashed = false }) => ({
      type: 'Feature',
      properties: { color, outlineColor, isDashed },
      geometry: { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
    })),
  };
}

function createRouteLayer(colorKey: string, width: number, isDashed: boolean): LayerSpecification {
  return {
    id: `route-${colorKey}-${isDashed ? 'dashed' : 'solid'}`,
    type: 'line',
    source: 'routes',
    filter: ['==', ['get', 'isDashed'], isDashed],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['get', colorKey],
      'line-width': width,
      ...(isDashed && { 'line-dasharray': [0.5, 2] }),
    },
  };
}

/** The whole style for the given props. MapLibre applies only the difference to the last one. */
export function createMapStyle(
  baseMapUrl: string | null,
  { isDark, tileOverlay, polylines }: Pick<MapViewProps, 'isDark' | 'tileOverlay' | 'polylines'>,
): StyleSpecification {
  const style = createBaseMapStyle(baseMapUrl, isDark);
  if (tileOverlay) {
    style.sources.overlay = {
      type: 'raster',
      tiles: [tileOverlay.urlTemplate],
      tileSize: 256,
      minzoom: tileOverlay.minZoom,
      maxzoom: tileOverlay.maxZoom,
    };
    style.layers.push({ id: 'overlay', type: 'raster', source: 'overlay' });
  }
  style.sources.routes = { type: 'geojson', data: toFeatureCollection(polylines) };
  style.layers.push(
    createRouteLayer('outlineColor', 8, false),
    createRouteLayer('color', 5, false),
    createRouteLayer('color', 4, true),
  );
  return style;
}
