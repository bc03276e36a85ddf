import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { RingedIcon } from '@/components/ui/RingedIcon';
import { SPACING } from '@/config/theme';

interface StepIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: StepIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <View style={styles.icon}>
        <RingedIcon name={icon} />
      </View>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  // Aligns the ring, rather than its halo, with the text.
  icon: { marginLeft: -SPACING.md },
});
