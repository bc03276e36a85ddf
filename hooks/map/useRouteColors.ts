import type { MapPolyline } from '@/adapters/mapTypes';
import { getTheme } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

const ROUTE_COLORS = {
  light: { color: '#A67A12', outlineColor: '#FFFFFF' },
  dark: { color: '#D4A843', outlineColor: '#0B0D11' },
};

const REMEMBRANCE_ROUTE_COLORS = {
  light: { ...ROUTE_COLORS.light, color: getTheme('light').colors.remembrance },
  dark: { ...ROUTE_COLORS.dark, color: getTheme('dark').colors.remembrance },
};

/** The returned object keeps its identity while the theme does. */
export function useRouteColors(): Pick<MapPolyline, 'color' | 'outlineColor'> {
  const { scheme, isRemembrance } = useTheme();
  return (isRemembrance ? REMEMBRANCE_ROUTE_COLORS : ROUTE_COLORS)[scheme];
}
