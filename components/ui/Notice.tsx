import { View } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/config/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { applyOpacity } from '@/utils/color';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

type NoticeTone = 'info' | 'success' | 'warning' | 'error';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
}

const TONES: Record<NoticeTone, { icon: IconName; color: ColorName }> = {
  info: { icon: 'information-circle-outline', color: 'textSecondary' },
  success: { icon: 'checkmark-circle-outline', color: 'success' },
  warning: { icon: 'warning-outline', color: 'accentText' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
};

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { color, icon: defaultIcon } = TONES[tone];
  const borderColor = tone === 'info' ? colors.divider : applyOpacity(colors[color], 0.5);
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, { borderColor }]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.texts}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText variant="secondary" color={tone === 'info' ? 'textSecondary' : 'text'}>
          {message}
        </AppText>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -SPACING.md,
  },
}));
