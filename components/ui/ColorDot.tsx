import { StyleSheet, View } from 'react-native';

const DOT_SIZE = 8;

interface ColorDotProps {
  color: string;
  /** Centres the dot in a line of text of this height. */
  lineHeight?: number;
}

export function ColorDot({ color, lineHeight = DOT_SIZE }: ColorDotProps) {
  const marginVertical = (lineHeight - DOT_SIZE) / 2;
  return <View style={[styles.dot, { backgroundColor: color, marginVertical }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
