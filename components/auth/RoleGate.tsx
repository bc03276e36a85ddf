import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useSession } from '@/hooks/account/useSession';
import { useUserRefresh } from '@/hooks/account/useUserRefresh';
import type { Role } from '@/types/account';

import { SignInPrompt } from './SignInPrompt';

interface RoleGateProps extends PropsWithChildren {
  /** Every account is an educator. */
  requiredRole?: Role;
  /** Tells a visitor what signing in is for. */
  promptMessage?: string;
}

/** Wraps a whole screen, or a layout. The server enforces the role; this explains it. */
export function RoleGate({ requiredRole = 'educator', promptMessage, children }: RoleGateProps) {
  const { t } = useTranslation();
  const { user, isExpired, isSignedIn, hasRole } = useSession();
  const isAllowed = hasRole(requiredRole);
  useUserRefresh();

  useEffect(() => {
    if (isExpired) Keyboard.dismiss();
  }, [isExpired]);

  return (
    <>
      {isAllowed && (
        // An expired session only hides the screen, so that typed text survives the new sign-in.
        <View key={user?.id} style={isExpired ? styles.hidden : styles.visible}>
          {children}
        </View>
      )}
      {!isSignedIn && (
        <StackScreen fallbackHref="/account">
          <SignInPrompt message={promptMessage} />
        </StackScreen>
      )}
      {isSignedIn && !isAllowed && (
        <StackScreen fallbackHref="/account">
          <StatusView
            icon="lock-closed-outline"
            title={t(`auth.denied.${requiredRole === 'editor' ? 'editor' : 'contributor'}`)}
            message={t('auth.denied.message', { email: user?.email })}
          />
        </StackScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
