import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/config/theme';

import { LanguageFallbackNotice } from './LanguageFallbackNotice';
import { Screen } from './Screen';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { ScrollContent } from './ScrollContent';

interface TabScreenProps extends PropsWithChildren<ScreenTitleProps> {
  /** False when `children` is a list, which then takes its padding from `useContentStyle`. */
  isScrollable?: boolean;
}

export function TabScreen({ isScrollable = true, children, ...titleProps }: TabScreenProps) {
  if (isScrollable) {
    return (
      <Screen>
        <ScrollContent>
          <ScreenTitle {...titleProps} />
          <LanguageFallbackNotice />
          {children}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.fixedTitle}>
        <ScreenTitle {...titleProps} />
        <LanguageFallbackNotice />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedTitle: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
