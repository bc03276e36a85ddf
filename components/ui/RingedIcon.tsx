import { View } from 'react-native';

import { RADIUS } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { applyOpacity } from '@/utils/color';

import { Icon, type IconName } from './Icon';

export function RingedIcon({ name }: { name: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.ring}>
        <Icon name={name} size={32} color="accentText" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    width: 100,
    height: 100,
    padding: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.accentFill, 0.08),
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accentText, 0.4),
    backgroundColor: applyOpacity(colors.accentFill, 0.06),
  },
}));
