import { View } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
  dotColor?: string;
  icon?: IconName;
  isFloating?: boolean;
}

export function Chip({ label, onPress, isSelected, dotColor, icon, isFloating }: ChipProps) {
  const styles = useStyles();
  const color = isSelected === false ? 'textSecondary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating ? styles.floating : isSelected && styles.selected]}>
        {dotColor ? <ColorDot color={dotColor} /> : null}
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </AppText>
        {isSelected && <Icon name="checkmark" size={15} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText },
  floating: { boxShadow: FLOATING_SHADOW },
  label: { flexShrink: 1 },
}));
