import { View } from 'react-native';

import { RADIUS } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. A native Switch inside it would be a second, smaller control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: {
    justifyContent: 'flex-end',
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder },
  thumbOn: { backgroundColor: colors.onAccent },
}));
