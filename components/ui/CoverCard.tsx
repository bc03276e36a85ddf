import { StyleSheet, View } from 'react-native';

import { OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { DarkScope, useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Overline } from './Overline';
import { RemoteImage } from './RemoteImage';
import { TextScrim, TopScrim } from './TextScrim';
import { TintedBackdrop } from './TintedBackdrop';
import { Touchable } from './Touchable';

interface CoverCardProps {
  imageUrl: string | null;
  /** The colour of the overline's dot, and of the card while it has no picture. */
  tintColor: string;
  overline: string;
  period?: string | null;
  title: string;
  description?: string;
  onPress: () => void;
}

export function CoverCard(props: CoverCardProps) {
  const { imageUrl, tintColor, overline, period, title, description, onPress } = props;
  const { colors } = useTheme();
  return (
    <DarkScope>
      <Touchable onPress={onPress} style={[styles.card, { borderColor: colors.divider }]}>
        <TintedBackdrop color={tintColor} />
        {imageUrl ? (
          <RemoteImage url={imageUrl} fallback={null} style={StyleSheet.absoluteFill} />
        ) : null}
        {imageUrl ? <TopScrim /> : null}
        <View style={styles.header}>
          <Overline dotColor={tintColor} style={styles.lightText}>
            {overline}
          </Overline>
        </View>
        <View style={styles.texts}>
          {imageUrl ? <TextScrim /> : null}
          {period ? (
            <AppText variant="display" maxFontSizeMultiplier={1.1} style={styles.lightText}>
              {period}
            </AppText>
          ) : null}
          <AppText variant="heading" numberOfLines={4} style={styles.lightText}>
            {title}
          </AppText>
          {description ? <AppText numberOfLines={2}>{description}</AppText> : null}
        </View>
        <View style={styles.frame} />
      </Touchable>
    </DarkScope>
  );
}

const CONTENT_PADDING = 26;

const styles = StyleSheet.create({
  card: {
    minHeight: 380,
    justifyContent: 'space-between',
    gap: 120,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  header: { padding: CONTENT_PADDING },
  texts: { gap: SPACING.xs, paddingHorizontal: CONTENT_PADDING, paddingBottom: CONTENT_PADDING },
  frame: {
    position: 'absolute',
    inset: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: OVERLAY_COLORS.frame,
  },
  lightText: { color: OVERLAY_COLORS.text },
});
