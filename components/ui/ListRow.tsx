import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron of a pressable row. Pass null to show nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  isDestructive = false,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  ...touchableProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const valueText = value ? (
    <AppText variant="secondaryStrong" color="textSecondary" style={!hasLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {icon && !hasLargeText && (
        <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />
      )}
      <View style={styles.texts}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
