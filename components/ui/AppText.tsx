import { Dimensions, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

import { getTextScalingProps, hyphenateText } from './getTextScalingProps';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const windowSize = Dimensions.get('window');
  // The system would copy soft hyphens, and a screen reader may pause at them.
  const canHyphenate = typeof children === 'string' && !textProps.selectable;
  const content = canHyphenate ? hyphenateText(variant, children, windowSize) : children;
  return (
    <Text
      accessibilityLabel={canHyphenate && content !== children ? children : undefined}
      {...getTextScalingProps(variant, children, windowSize)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {content}
    </Text>
  );
}
