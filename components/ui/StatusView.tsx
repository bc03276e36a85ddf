import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { HasFooterContext } from './HasFooterContext';
import type { IconName } from './Icon';
import { RingedIcon } from './RingedIcon';

export type StatusAction = Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>;

export interface StatusViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: StatusAction;
  secondaryAction?: StatusAction;
}

/** An empty, error or permission state, centred in the space that its parent leaves. */
export function StatusView({ icon, title, message, action, secondaryAction }: StatusViewProps) {
  const actionVariant = use(HasFooterContext) ? 'secondary' : 'primary';
  return (
    <View style={styles.container}>
      <RingedIcon name={icon} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant={actionVariant} style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxxl,
  },
  title: { marginTop: SPACING.xs },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
});
