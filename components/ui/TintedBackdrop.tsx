import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { OVERLAY_COLORS } from '@/config/theme';
import { applyOpacity } from '@/utils/color';

/** Fills its parent with a dark gradient of `color`, in place of a picture. */
export function TintedBackdrop({ color }: { color: string }) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.9), applyOpacity(color, 0.25)]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.2, y: 1 }}
      style={[StyleSheet.absoluteFill, { backgroundColor: OVERLAY_COLORS.scrim }]}
    />
  );
}
