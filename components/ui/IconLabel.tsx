import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/config/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconLabel({ icon, label, color = 'textSecondary' }: IconLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
