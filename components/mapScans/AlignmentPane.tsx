import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

interface AlignmentPaneProps extends PropsWithChildren {
  name: string;
  /** Receives the number of doublings: 1 or -1. */
  onZoom(step: number): void;
}

/** One half of the alignment screen, with a cross at its centre. */
export function AlignmentPane({ name, onZoom, children }: AlignmentPaneProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={styles.pane}>
      {children}
      <View style={styles.center}>
        <Crosshair />
      </View>
      <View style={styles.name}>
        <AppText variant="secondaryStrong" color="text" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
      </View>
      <View style={styles.zoomButtons}>
        <IconButton
          isRepeatable
          variant="floating"
          icon="add"
          label={t('mapScans.align.zoomIn', { name })}
          onPress={() => onZoom(1)}
        />
        <IconButton
          isRepeatable
          variant="floating"
          icon="remove"
          label={t('mapScans.align.zoomOut', { name })}
          onPress={() => onZoom(-1)}
        />
      </View>
    </View>
  );
}

/** A dark outline under the gold keeps it visible on any engraving. */
function Crosshair() {
  const { colors } = useTheme();
  const strokes = [
    { stroke: OVERLAY_COLORS.scrim, strokeWidth: 4.5 },
    { stroke: colors.accentFill, strokeWidth: 2.5 },
  ];
  return (
    <Svg width={60} height={60} aria-hidden>
      {strokes.map((stroke) => (
        <G key={stroke.stroke} fill="none" strokeLinecap="round" {...stroke}>
          <Circle cx={30} cy={30} r={17} />
          <Path d="M30 3v21M30 36v21M3 30h21M36 30h21" />
        </G>
      ))}
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  name: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  zoomButtons: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.xs },
}));
