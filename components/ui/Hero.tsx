import type { PropsWithChildren, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_COLORS, RADIUS, SCREEN_PADDING, SPACING, TYPOGRAPHY } from '@/config/theme';
import { DarkScope, useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Overline } from './Overline';
import { TextScrim, TopScrim } from './TextScrim';
import { TintedBackdrop } from './TintedBackdrop';

interface HeroProps extends PropsWithChildren {
  overline: string;
  title: string;
  subtitle?: string;
  /** Fills the hero when there are no `children`. */
  tintColor?: string;
  /** Drawn above the overline. */
  lead?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const HEADER_CLEARANCE = 96;
const TITLE_CHARACTER_WIDTH_RATIO = 0.53;
const TITLE_SIZES = [
  { variant: 'screenTitle', maxLineCount: 2 },
  { variant: 'heading', maxLineCount: 4 },
] as const;

/** The largest size that keeps to its line count and breaks no long German word. */
function selectTitleVariant(title: string, width: number) {
  const words = title.split(/[\s-]/);
  const size = TITLE_SIZES.find(({ variant, maxLineCount }) => {
    const characterWidth = TYPOGRAPHY[variant].fontSize * TITLE_CHARACTER_WIDTH_RATIO;
    const lineLength = (width - 2 * SCREEN_PADDING) / characterWidth;
    return (
      title.length <= maxLineCount * lineLength && words.every((word) => word.length <= lineLength)
    );
  });
  return size?.variant ?? 'cardTitle';
}

/** A title over `children`, the pictures, and the rounded edge of the page below. */
export function Hero({ overline, title, subtitle, tintColor, lead, style, children }: HeroProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + HEADER_CLEARANCE }, style]}>
      <DarkScope>
        {!children && tintColor ? <TintedBackdrop color={tintColor} /> : null}
        {children}
        {children ? <TopScrim /> : null}
        <View style={styles.texts}>
          {children ? <TextScrim /> : null}
          {lead}
          <Overline>{overline}</Overline>
          <AppText role="heading" variant={selectTitleVariant(title, width)} style={styles.title}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="prose" style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </DarkScope>
      <View style={[styles.pageEdge, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 420, justifyContent: 'flex-end', backgroundColor: OVERLAY_COLORS.scrim },
  texts: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg + RADIUS.sheet,
    pointerEvents: 'none',
  },
  title: { color: OVERLAY_COLORS.text },
  subtitle: { color: OVERLAY_COLORS.text, lineHeight: 24 },
  pageEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: RADIUS.sheet,
    // Overlaps the page, so that pixel rounding leaves no line of the picture between them.
    bottom: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
