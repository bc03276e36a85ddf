import type { SliderProps as NativeSliderProps } from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';

interface SliderProps extends Pick<
  NativeSliderProps,
  'step' | 'disabled' | 'onSlidingStart' | 'onValueChange' | 'onSlidingComplete'
> {
  /** `label` and `valueText` are read by screen readers. */
  label: string;
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  minimumLabel?: string;
  maximumLabel?: string;
}

export function Slider({ label, valueText, minimumLabel, maximumLabel, ...props }: SliderProps) {
  const { adapters } = useServices();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {minimumLabel ? <AppText variant="secondary">{minimumLabel}</AppText> : null}
      <adapters.Slider
        // The native slider is not a View, which is what translates the aria props on a phone.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        tapToSeek
        minimumTrackTintColor={colors.accentFill}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.accentText}
        style={styles.slider}
        {...props}
      />
      {maximumLabel ? <AppText variant="secondary">{maximumLabel}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
