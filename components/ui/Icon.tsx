import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value from data, such as a topic's. It takes precedence over `color`. */
  tintColor?: string;
}

/** Hidden from screen readers: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'text', tintColor }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tintColor ?? colors[color]} />;
}
