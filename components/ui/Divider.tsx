import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

export function Divider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.divider }} />;
}
