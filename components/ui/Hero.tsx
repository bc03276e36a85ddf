import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_COLORS, RADIUS, SCREEN_PADDING, SPACING } from '@/config/theme';
import { DarkScope, useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Overline } from './Overline';
import { PictureScrim } from './PictureScrim';

interface HeroProps extends PropsWithChildren {
  overline: string;
  title: string;
  /** Drawn above the overline. */
  lead?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const HEADER_CLEARANCE = 96;
const LONG_TITLE_LENGTH = 44;

/** A title over `children`, which fill the background, and the rounded edge of the page below. */
export function Hero({ overline, title, lead, style, children }: HeroProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + HEADER_CLEARANCE }, style]}>
      <DarkScope>
        {children}
        <PictureScrim />
        <View style={styles.texts}>
          {lead}
          <Overline>{overline}</Overline>
          <AppText
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'screenTitle'}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
      </DarkScope>
      <View style={[styles.pageEdge, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 400, justifyContent: 'flex-end', backgroundColor: OVERLAY_COLORS.scrim },
  texts: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.lg,
    pointerEvents: 'none',
  },
  title: { color: OVERLAY_COLORS.text },
  pageEdge: {
    height: RADIUS.sheet,
    // Overlaps the page, so that pixel rounding leaves no line of the picture between them.
    marginBottom: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
