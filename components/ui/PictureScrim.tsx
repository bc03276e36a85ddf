import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { OVERLAY_COLORS } from '@/config/theme';
import { applyOpacity } from '@/utils/color';

const GRADIENT_COLORS = [
  applyOpacity(OVERLAY_COLORS.scrim, 0.62),
  applyOpacity(OVERLAY_COLORS.scrim, 0.06),
  applyOpacity(OVERLAY_COLORS.scrim, 0.14),
  applyOpacity(OVERLAY_COLORS.scrim, 0.74),
  applyOpacity(OVERLAY_COLORS.scrim, 0.94),
] as const;

/** Darkens the top and the bottom of a picture, so that light text is legible there. */
export function PictureScrim() {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      locations={[0, 0.26, 0.38, 0.66, 1]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
