import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/config/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  text: 'accentText',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const variantStyles = useVariantStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, variantStyles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});

const useVariantStyles = createThemedStyles(({ colors }) => {
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider };
  return {
    primary: { backgroundColor: colors.accentFill },
    secondary: outlined,
    danger: outlined,
    text: { paddingHorizontal: SPACING.sm },
  };
});
