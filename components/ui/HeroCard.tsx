import { StyleSheet, View } from 'react-native';

import { OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { DarkScope } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Overline } from './Overline';
import { PictureScrim } from './PictureScrim';
import { RemoteImage } from './RemoteImage';
import { TintedBackdrop } from './TintedBackdrop';
import { Touchable } from './Touchable';

interface HeroCardProps {
  imageUrl: string | null;
  /** The colour of the overline's dot, and of the card while it has no picture. */
  tintColor: string;
  overline: string;
  period?: string | null;
  title: string;
  description?: string;
  onPress: () => void;
}

export function HeroCard(props: HeroCardProps) {
  const { imageUrl, tintColor, overline, period, title, description, onPress } = props;
  return (
    <DarkScope>
      <Touchable onPress={onPress} style={styles.card}>
        <TintedBackdrop color={tintColor} />
        {imageUrl ? (
          <RemoteImage url={imageUrl} fallback={null} style={StyleSheet.absoluteFill} />
        ) : null}
        <PictureScrim />
        <View style={styles.frame}>
          <Overline dotColor={tintColor} style={styles.lightText}>
            {overline}
          </Overline>
          <View style={styles.texts}>
            {period ? (
              <View style={styles.periodRow}>
                <AppText variant="display" style={styles.lightText}>
                  {period}
                </AppText>
                <View style={styles.rule} />
              </View>
            ) : null}
            <AppText variant="heading" style={styles.lightText}>
              {title}
            </AppText>
            {description ? <AppText numberOfLines={2}>{description}</AppText> : null}
          </View>
        </View>
      </Touchable>
    </DarkScope>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 340, padding: SPACING.md, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  frame: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 96,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: OVERLAY_COLORS.frame,
  },
  texts: { gap: SPACING.xs },
  periodRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { width: 36, height: 1, marginTop: SPACING.sm, backgroundColor: OVERLAY_COLORS.frame },
  lightText: { color: OVERLAY_COLORS.text },
});
