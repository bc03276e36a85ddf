import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';
import type { MapInsets } from '@/utils/mapViewport';

interface MapOverlaysProps {
  insets: MapInsets;
  buttons: ReactNode;
  card: ReactNode;
  onCardHeightChange(height: number): void;
}

/** Round buttons at the right edge, above a card that scrolls when large text outgrows the map. */
export function MapOverlays({ insets, buttons, card, onCardHeightChange }: MapOverlaysProps) {
  return (
    <View style={[styles.container, insets]}>
      <View style={styles.buttons}>{buttons}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={card ? styles.card : undefined}
        onLayout={({ nativeEvent }) => onCardHeightChange(nativeEvent.layout.height)}
      >
        {card}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  buttons: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginRight: SPACING.lg,
    marginBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  scroller: { flexGrow: 0 },
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
