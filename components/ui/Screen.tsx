import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';

interface ScreenProps extends ViewProps {
  /** Lets a map or a picture extend under the status bar. */
  isFullBleed?: boolean;
}

export function Screen({ isFullBleed = false, style, ...viewProps }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = isFullBleed ? 0 : insets.top;
  return (
    <View
      style={[{ flex: 1, paddingTop, backgroundColor: colors.background }, style]}
      {...viewProps}
    />
  );
}
