import type { MapPolyline } from '@/adapters/mapTypes';
import { useTheme } from '@/context/ThemeContext';

const ROUTE_COLORS = {
  light: { color: '#A67A12', outlineColor: '#FFFFFF' },
  dark: { color: '#D4A843', outlineColor: '#0B0D11' },
};

/** The returned object keeps its identity while the theme does. */
export function useRouteColors(): Pick<MapPolyline, 'color' | 'outlineColor'> {
  return ROUTE_COLORS[useTheme().scheme];
}
