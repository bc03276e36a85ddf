import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { OVERLAY_COLORS } from '@/config/theme';
import { applyOpacity } from '@/utils/color';

const toScrimColor = (opacity: number) => applyOpacity(OVERLAY_COLORS.scrim, opacity);

const FADE_HEIGHT = 88;
const FADE_COLORS = [
  toScrimColor(0),
  toScrimColor(0.1),
  toScrimColor(0.42),
  toScrimColor(0.78),
] as const;
// From an opacity of 0.78, gold text keeps a contrast of 4.5 even over a white picture.
const BASE_COLORS = [toScrimColor(0.78), toScrimColor(0.88), toScrimColor(0.94)] as const;
const TOP_COLORS = [
  toScrimColor(0.66),
  toScrimColor(0.46),
  toScrimColor(0.12),
  toScrimColor(0),
] as const;

/** Darkens the picture behind its parent and fades out above it, so it grows with the text. */
export function TextScrim() {
  return (
    <View style={styles.textScrim}>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      <LinearGradient colors={BASE_COLORS} style={styles.base} />
    </View>
  );
}

/** Darkens the top of a picture, behind the status bar or an overline. */
export function TopScrim() {
  return <LinearGradient colors={TOP_COLORS} style={styles.topScrim} />;
}

const overlay = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  textScrim: { ...overlay, top: -FADE_HEIGHT, bottom: 0 },
  fade: { height: FADE_HEIGHT },
  base: { flex: 1 },
  topScrim: { ...overlay, top: 0, height: 112 },
});
