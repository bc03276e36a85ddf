import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

const LIGHT_COLORS = {
  land: '#EDE6D7',
  water: '#B9D0DE',
  park: '#D3DEC0',
  building: '#E1D7C3',
  square: '#F8F5ED',
  road: '#FFFFFF',
  label: '#7A7162',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  land: '#14161B',
  water: '#13222F',
  park: '#17221B',
  building: '#1E212A',
  square: '#1A1D24',
  road: '#2D313C',
  label: '#8D919B',
};

function matchKind(kind: string, geometryType: string): ExpressionSpecification {
  return ['all', ['==', ['get', 'kind'], kind], ['==', ['geometry-type'], geometryType]];
}

function createAreaLayer(kind: string, color: string): LayerSpecification {
  return {
    id: `${kind}-area`,
    type: 'fill',
    source: 'base',
    filter: matchKind(kind, 'Polygon'),
    paint: { 'fill-color': color },
  };
}

function createLineLayer(kind: string, color: string, width: number): LayerSpecification {
  return {
    id: `${kind}-line`,
    type: 'line',
    source: 'base',
    filter: matchKind(kind, 'LineString'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.7], ['zoom'], 11, width / 8, 18, width * 4],
    },
  };
}

/** Without a `dataUrl`, the style has only the land's colour. */
export function createBaseMapStyle(dataUrl: string | null, isDark: boolean): StyleSpecification {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const landLayer: LayerSpecification = {
    id: 'land',
    type: 'background',
    paint: { 'background-color': colors.land },
  };
  if (dataUrl === null) return { version: 8, sources: {}, layers: [landLayer] };
  return {
    version: 8,
    sources: { base: { type: 'geojson', data: dataUrl, maxzoom: 16 } },
    layers: [
      landLayer,
      createAreaLayer('park', colors.park),
      createAreaLayer('water', colors.water),
      createLineLayer('water', colors.water, 4),
      createAreaLayer('square', colors.square),
      { ...createAreaLayer('building', colors.building), minzoom: 13 },
      { ...createLineLayer('path', colors.road, 1.6), minzoom: 14 },
      { ...createLineLayer('steps', colors.road, 1.6), minzoom: 14 },
      createLineLayer('road', colors.road, 5),
      createLineLayer('major-road', colors.road, 8),
      {
        id: 'street-names',
        type: 'symbol',
        source: 'base',
        minzoom: 15,
        filter: ['any', matchKind('road', 'LineString'), matchKind('major-road', 'LineString')],
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': 11,
        },
        paint: { 'text-color': colors.label, 'text-halo-color': colors.road, 'text-halo-width': 1 },
      },
    ],
  };
}
