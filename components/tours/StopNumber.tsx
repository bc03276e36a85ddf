import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, type ColorName } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import type { StopState } from '@/utils/tourRun/tourProgress';

const FILL_COLORS: Record<StopState, ColorName> = {
  default: 'text',
  current: 'accentFill',
  visited: 'success',
};

export function StopNumber({ number, state = 'default' }: { number: number; state?: StopState }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[FILL_COLORS[state]] }]}>
      {state === 'visited' ? (
        <Icon name="checkmark" size={16} color="background" />
      ) : (
        <AppText
          variant="secondaryStrong"
          color={state === 'current' ? 'onAccent' : 'background'}
          maxFontSizeMultiplier={1.3}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
