import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.row}>
      <ColorDot color={dotColor} />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
