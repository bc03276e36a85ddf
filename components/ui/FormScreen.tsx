import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/config/theme';
import { useContentStyle } from '@/hooks/ui/useContentStyle';

import { Screen } from './Screen';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface FormScreenProps extends PropsWithChildren<StackHeaderProps> {
  /** Stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
}

// Leaves room for the error line below the focused input.
const FOCUSED_INPUT_MARGIN = 48;

export function FormScreen({ footer, scrollRef, children, ...headerProps }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle({ hasFooter: Boolean(footer) });
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
});
