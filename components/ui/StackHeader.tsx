import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import type { IconButtonVariant } from './IconButton';

export const STACK_HEADER_HEIGHT = SPACING.sm + MIN_TOUCH_SIZE + SPACING.md;

export interface StackHeaderProps {
  title?: string;
  backKind?: 'back' | 'close';
  backVariant?: IconButtonVariant;
  fallbackHref?: Href;
  onBack?: () => void;
  right?: ReactNode;
}

export function StackHeader({
  title,
  backKind,
  backVariant,
  fallbackHref,
  onBack,
  right,
}: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton
          kind={backKind}
          variant={backVariant}
          fallbackHref={fallbackHref}
          onPress={onBack}
        />
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="rowTitle"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.right]}>
        <View style={styles.actions}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  side: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  right: { justifyContent: 'flex-end' },
  // At least as wide as the back button, which keeps the title centred.
  actions: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  title: { flexShrink: 1 },
});
