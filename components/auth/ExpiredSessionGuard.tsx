import { useNavigation } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { ScreenHiddenContext } from '@/context/ScreenHiddenContext';
import { useSession, useSignInAction } from '@/hooks/account/useSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';

function ExpiredSessionPrompt({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  const navigation = useNavigation();
  useAnnouncement(t('auth.expired.title'));
  useEffect(() => Keyboard.dismiss(), []);
  // The hidden screen may ask about unsaved text before it lets the user leave.
  useEffect(() => navigation.addListener('beforeRemove', onDismiss), [navigation, onDismiss]);

  return (
    <StackScreen fallbackHref="/account">
      <StatusView
        icon="time-outline"
        title={t('auth.expired.title')}
        message={t('auth.expired.message')}
        action={signInAction}
        secondaryAction={{ label: t('auth.expired.dismiss'), onPress: onDismiss }}
      />
    </StackScreen>
  );
}

/** Hides the screen instead of unmounting it, so that typed text survives the new sign-in. */
export function ExpiredSessionGuard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { isExpired } = useSession();
  const signInAction = useSignInAction();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed && !isExpired) setIsDismissed(false);
  const isPromptVisible = isExpired && !isDismissed;

  return (
    <>
      <View style={isPromptVisible ? styles.hidden : styles.expanded}>
        <ScreenHiddenContext value={isPromptVisible}>{children}</ScreenHiddenContext>
      </View>
      {isPromptVisible && <ExpiredSessionPrompt onDismiss={() => setIsDismissed(true)} />}
      {isExpired && isDismissed && (
        <ActionBar>
          <Button
            {...signInAction}
            variant="secondary"
            icon="time-outline"
            label={t('auth.expired.action')}
            style={styles.expanded}
          />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ expanded: { flex: 1 }, hidden: { display: 'none' } });
