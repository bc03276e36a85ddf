import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Polyline, Rect } from 'react-native-svg';

import { StopNumber } from '@/components/tours/StopNumber';
import { MIN_TOUCH_SIZE } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useLocationFix } from '@/hooks/location/useLocation';
import { useRouteColors } from '@/hooks/map/useRouteColors';
import type { Tour } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import {
  calculateFittedCamera,
  calculateViewport,
  type MapInsets,
  type Size,
} from '@/utils/mapViewport';
import { calculateDistanceToPolylineM } from '@/utils/polyline';
import { getStopState } from '@/utils/tourRun/tourProgress';

const MIN_MOVEMENT_M = 5;
/** Farther away, including the user's position would shrink the route to a dot. */
const MAX_USER_DISTANCE_M = 1000;
const USER_DOT_COLOR = '#2F7BF6';
const STOP_BADGE_RADIUS = 14;
const GRID_SPACING = 18;

export interface RouteDrawingProps {
  tour: Tour;
  currentStopId?: string;
  visitedStopIds?: string[];
  size: Size;
  insets: MapInsets;
}

export function RouteDrawing({
  tour,
  currentStopId,
  visitedStopIds,
  size,
  insets,
}: RouteDrawingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const routeColors = useRouteColors();
  const fix = useLocationFix(MIN_MOVEMENT_M);
  const routePoints = [...tour.polyline, ...tour.stops.map(({ place }) => place)];
  const isUserNear = fix && calculateDistanceToPolylineM(fix, routePoints) <= MAX_USER_DISTANCE_M;
  const camera = calculateFittedCamera(
    isUserNear ? [...routePoints, fix] : routePoints,
    // A sketch cannot be panned, so its stops stay clear of the buttons at both sides.
    { ...size, width: size.width - 2 * MIN_TOUCH_SIZE },
    insets,
  );
  if (!camera) return null;

  const [west, south, east, north] = calculateViewport(camera, size).bounds;
  const projectPoint = ({ lat, lon }: Coordinate) => ({
    x: ((lon - west) / (east - west)) * size.width,
    y: ((north - lat) / (north - south)) * size.height,
  });
  const user = isUserNear ? projectPoint(fix) : null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('downloads.sketchLabel', { count: tour.stops.length })}
      style={StyleSheet.absoluteFill}
    >
      <Svg {...size}>
        <Defs>
          <Pattern
            id="grid"
            width={GRID_SPACING}
            height={GRID_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={1} cy={1} r={1} fill={colors.inputBorder} opacity={0.35} />
          </Pattern>
        </Defs>
        <Rect {...size} fill="url(#grid)" />
        <Polyline
          points={tour.polyline
            .map(projectPoint)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={routeColors.color}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {tour.stops.map((stop, index) => {
        const { x, y } = projectPoint(stop.place);
        return (
          <View key={stop.id} style={[styles.stop, { left: x, top: y }]}>
            <StopNumber
              number={index + 1}
              state={getStopState(stop.id, currentStopId, visitedStopIds)}
            />
          </View>
        );
      })}
      {user && <View style={[styles.user, { left: user.x, top: user.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { position: 'absolute', margin: -STOP_BADGE_RADIUS },
  user: {
    position: 'absolute',
    width: 18,
    height: 18,
    margin: -9,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: 'white',
    backgroundColor: USER_DOT_COLOR,
  },
});
