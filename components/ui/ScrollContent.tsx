import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/config/theme';
import { useContentStyle } from '@/hooks/ui/useContentStyle';

interface ScrollContentProps extends ScrollViewProps {
  hasFooter?: boolean;
}

export function ScrollContent({ hasFooter, contentContainerStyle, ...props }: ScrollContentProps) {
  const contentStyle = useContentStyle({ hasFooter });
  return (
    <ScrollView
      // Lets a keyboard scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.lg } });
