import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  onPress?: () => void;
  /** False lets pictures and rows reach the card's edge. */
  isPadded?: boolean;
  isFloating?: boolean;
}

export function Card({ onPress, isPadded = true, isFloating, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isPadded ? styles.padded : styles.clipped,
    isFloating && styles.floating,
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clipped: { overflow: 'hidden' },
  floating: { boxShadow: FLOATING_SHADOW },
}));
