import { use } from 'react';

import { FLOATING_SHADOW, OVERLAY_COLORS, RADIUS, type ColorName } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { IsOverPictureContext } from './IsOverPictureContext';
import { Touchable, type TouchableProps } from './Touchable';

export type IconButtonVariant = 'plain' | 'floating' | 'onPicture' | 'accent';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'text',
  size = 48,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const isOverPicture = use(IsOverPictureContext);
  const shownVariant = isOverPicture && variant === 'floating' ? 'onPicture' : variant;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[shownVariant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.46)}
        color={color}
        tintColor={shownVariant === 'onPicture' ? OVERLAY_COLORS.text : undefined}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  plain: {},
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: FLOATING_SHADOW,
  },
  onPicture: { backgroundColor: OVERLAY_COLORS.control },
  accent: { backgroundColor: colors.accentFill },
}));
