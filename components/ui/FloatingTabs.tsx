import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { applyOpacity } from '@/utils/color';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FloatingTabsProps extends PropsWithChildren<BottomTabBarProps> {
  /** Fades out content that scrolls behind the bar. */
  hasScrim: boolean;
}

/** The tab bar. `children` are drawn above it and count towards `useBottomInset`. */
export function FloatingTabs({
  state,
  descriptors,
  navigation,
  insets,
  hasScrim,
  children,
}: FloatingTabsProps) {
  const { adapters } = useServices();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isFocused: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isFocused || event.defaultPrevented) return;
    adapters.system.triggerHaptic('selection');
    navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      {hasScrim && (
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          locations={[0, 0.7]}
          style={styles.scrim}
        />
      )}
      {children}
      <View style={styles.bar}>
        <BlurView tint={scheme} intensity={40} style={[StyleSheet.absoluteFill, styles.blur]} />
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options;
            const isFocused = index === state.index;
            const color = isFocused ? 'text' : 'textSecondary';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isFocused}
                onPress={() => selectTab(route, isFocused)}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={options?.title}
                style={[styles.tab, fontScale <= 1 && styles.equalWidth]}
              >
                <View style={[styles.capsule, isFocused && styles.focusedCapsule]}>
                  {options?.tabBarIcon?.({ focused: isFocused, color: colors[color], size: 21 })}
                </View>
                <AppText
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {options?.title}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
  blur: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    // Nearly opaque, so that the labels stay legible where Android draws no blur.
    backgroundColor: applyOpacity(colors.surface, 0.94),
  },
  // With enlarged text, a long label takes the width that the short ones leave.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  equalWidth: { flexBasis: 0 },
  capsule: {
    width: 48,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedCapsule: { backgroundColor: colors.surfaceMuted },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
}));
