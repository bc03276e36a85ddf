import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_COLORS, RADIUS, SCREEN_PADDING, SPACING } from '@/config/theme';
import { useIsScreenHidden } from '@/context/ScreenHiddenContext';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { guardPress } from './guardPress';
import { IconButton } from './IconButton';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
}

interface SheetLayoutProps extends PropsWithChildren<SheetProps> {
  /** False when `children` is a list. The sheet then takes its maximum height. */
  isScrollable?: boolean;
  /** True while a request is under way that closing would not stop. */
  isLocked?: boolean;
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  isScrollable = true,
  isLocked = false,
  footer,
  children,
}: SheetLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isScreenHidden = useIsScreenHidden();
  const [contentHeight, setContentHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const hasHiddenContent = contentHeight > visibleHeight + SPACING.sm;
  const requestClose = () => isLocked || onClose();
  return (
    <AppModal
      aria-label={title}
      visible={isVisible && !isScreenHidden}
      onRequestClose={requestClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={guardPress(requestClose)}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            !isScrollable && styles.expanded,
            { marginTop: insets.top + SPACING.sm, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="cardTitle" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              disabled={isLocked}
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView
              // Lets a keyboard scroll content that has no controls.
              tabIndex={hasHiddenContent ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? (
            <View style={[styles.footer, hasHiddenContent && styles.dividedFooter]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: OVERLAY_COLORS.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  expanded: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.lg,
  },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
