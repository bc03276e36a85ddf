import { Dimensions } from 'react-native';

import { useShareText } from '@/hooks/useShareText';

import { AppText, type AppTextProps } from './AppText';
import { hyphenateText } from './getTextScalingProps';

interface CopyableTextProps extends AppTextProps {
  children: string;
}

/**
 * Text that a long press copies. The system's selection would copy soft hyphens, so hyphenated text
 * goes to the share sheet instead, which offers Copy.
 */
export function CopyableText({ variant = 'body', children, ...textProps }: CopyableTextProps) {
  const shareText = useShareText();
  const isHyphenated = hyphenateText(variant, children, Dimensions.get('window')) !== children;
  // React Native announces pressable text without a role as a link.
  const copyProps: AppTextProps = isHyphenated
    ? { accessibilityRole: 'text', onLongPress: () => shareText(children) }
    : { selectable: true };
  return (
    <AppText variant={variant} {...copyProps} {...textProps}>
      {children}
    </AppText>
  );
}
