import { PixelRatio, StyleSheet, View } from 'react-native';

import { TYPOGRAPHY } from '@/config/theme';

import { AppText, type AppTextProps } from './AppText';
import { ColorDot } from './ColorDot';

interface OverlineProps extends Omit<AppTextProps, 'variant'> {
  dotColor?: string;
}

export function Overline({ dotColor, color, style, ...textProps }: OverlineProps) {
  if (!dotColor) {
    return (
      <AppText variant="overline" color={color ?? 'accentText'} style={style} {...textProps} />
    );
  }
  // The dot stays beside the first line of a wrapped label.
  const lineHeight = TYPOGRAPHY.overline.lineHeight * PixelRatio.getFontScale();
  return (
    <View style={styles.row}>
      <ColorDot color={dotColor} lineHeight={lineHeight} />
      <AppText
        variant="overline"
        color={color ?? 'textSecondary'}
        style={[styles.text, style]}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
