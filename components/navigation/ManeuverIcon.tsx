import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import type { RouteStep } from '@/types/api';

const STRAIGHT_PATH = 'M12 21V4M6 10l6-6 6 6';

/** Ionicons has no turn arrows. Drawn on a 24-point grid. */
const PATHS: Record<RouteStep['maneuver'], string> = {
  depart: STRAIGHT_PATH,
  straight: STRAIGHT_PATH,
  'slight-left': 'M15 21v-8L7 5M7 12V5h7',
  left: 'M18 21v-8a4 4 0 0 0-4-4H4M9 4 4 9l5 5',
  'sharp-left': 'M18 21V4L6 16M6 9v7h7',
  'slight-right': 'M9 21v-8l8-8M17 12V5h-7',
  right: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5',
  'sharp-right': 'M6 21V4l12 12M18 9v7h-7',
  'u-turn': 'M19 21V9a5 5 0 0 0-10 0v9M4 13l5 5 5-5',
  stairs: 'M3 20h5v-5h4v-5h4V5h5',
  arrive: 'M6 21V4h12l-3 4.5 3 4.5H6',
};

interface ManeuverIconProps {
  maneuver: RouteStep['maneuver'];
  size: number;
  color: ColorName;
}

export function ManeuverIcon({ maneuver, size, color }: ManeuverIconProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[maneuver]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
