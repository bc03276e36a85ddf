import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

/** The `screenOptions` of every stack. Screens draw their own headers. */
export function useStackOptions() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
    // iOS 26 goes back on a swipe from anywhere, which competes with maps and sliders.
    fullScreenGestureEnabled: false,
  } as const;
}
