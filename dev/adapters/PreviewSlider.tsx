import NativeSlider, { type SliderProps } from '@react-native-community/slider';

/** react-native-web ignores `accessibilityValue`, so a browser needs the aria props. */
export function PreviewSlider(props: SliderProps) {
  const { accessibilityValue, value = 0, minimumValue = 0, maximumValue = 1 } = props;
  return (
    <NativeSlider
      aria-valuetext={accessibilityValue?.text}
      aria-valuenow={Math.round(value)}
      aria-valuemin={Math.floor(minimumValue)}
      aria-valuemax={Math.ceil(maximumValue)}
      {...props}
    />
  );
}
