import type { ViewStyle } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/config/theme';

import { useBottomInset } from '../useBottomInset';

/** Padding for a scroll view's or list's content that clears the tabs or the home indicator. */
export function useContentStyle({ hasFooter = false } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.xxl + (hasFooter ? 0 : bottomInset),
  };
}
