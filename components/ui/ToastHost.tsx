import { isValidElement, useEffect, useId, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster, type ToastProps } from 'sonner-native';
import { create } from 'zustand';

import { FLOATING_SHADOW, RADIUS, TYPOGRAPHY } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { STACK_HEADER_HEIGHT } from './StackHeader';

/** The hosts of the open modals, in the order of opening. Only the last one draws the toasts. */
const useModalHostIds = create<string[]>(() => []);

/** sonner-native marks a toast as a live region, which only Android announces. */
function AnnouncedToast({ children }: PropsWithChildren) {
  const title = isValidElement<ToastProps>(children) ? children.props.title : null;
  useAnnouncement(Platform.OS === 'ios' ? title : null);
  return children;
}

function ThemedToaster() {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={scheme}
      ToastWrapper={AnnouncedToast}
      position="top-center"
      offset={insets.top + STACK_HEADER_HEIGHT}
      icons={{
        success: <Icon name="checkmark-circle-outline" color="success" />,
        error: <Icon name="alert-circle-outline" color="danger" />,
        warning: <Icon name="warning-outline" color="accentText" />,
        info: <Icon name="information-circle-outline" color="accentText" />,
      }}
      toastOptions={{
        style: {
          borderRadius: RADIUS.card,
          borderWidth: 1,
          borderColor: colors.divider,
          backgroundColor: colors.surface,
          boxShadow: FLOATING_SHADOW,
        },
        titleStyle: { ...TYPOGRAPHY.label, color: colors.text },
        descriptionStyle: { ...TYPOGRAPHY.secondary, color: colors.textSecondary },
      }}
    />
  );
}

export function ToastHost() {
  const isCovered = useModalHostIds((ids) => ids.length > 0);
  return isCovered ? null : <ThemedToaster />;
}

export function ModalToastHost() {
  const hostId = useId();
  const isTopmost = useModalHostIds((ids) => ids.at(-1) === hostId);
  useEffect(() => {
    useModalHostIds.setState((ids) => [...ids, hostId], true);
    return () => useModalHostIds.setState((ids) => ids.filter((id) => id !== hostId), true);
  }, [hostId]);
  return isTopmost ? <ThemedToaster /> : null;
}
