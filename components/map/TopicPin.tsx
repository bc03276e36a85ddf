import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { FLOATING_SHADOW, RADIUS } from '@/config/theme';
import { PIN_FOREGROUND_COLOR } from '@/config/topicStyles';
import type { PinIcon } from '@/types/admin';

interface TopicPinProps {
  color: string;
  icon: PinIcon;
  size: number;
}

/** The pin as the server draws it for the map. */
export function TopicPin({ color, icon, size }: TopicPinProps) {
  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} tintColor={PIN_FOREGROUND_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PIN_FOREGROUND_COLOR,
    boxShadow: FLOATING_SHADOW,
  },
});
